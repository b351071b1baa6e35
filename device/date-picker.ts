/**
 * Mount the picker under its field to open it, and unmount it on either
 * callback. iOS shows an inline calendar and Android a dialog. Dates are
 * Gregorian calendar dates in the form YYYY-MM-DD.
 */
export interface DatePickerProps {
  value: string;
  minimumDate: string;
  maximumDate: string;
  language: "ar" | "en";
  accentColor: string;
  confirmLabel: string;
  cancelLabel: string;
  onSelect: (date: string) => void;
  onDismiss: () => void;
}
