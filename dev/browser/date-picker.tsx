import type { ReactElement } from "react";

import type { DatePickerProps } from "@/device/date-picker";

export function DatePicker({
  value,
  minimumDate,
  maximumDate,
  confirmLabel,
  cancelLabel,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  return (
    <dialog
      ref={(dialog) => dialog?.showModal()}
      className="alert"
      onCancel={onDismiss}
    >
      <form action={(formData) => onSelect(String(formData.get("date")))}>
        <input
          data-testid="date-picker"
          type="date"
          name="date"
          defaultValue={value}
          min={minimumDate}
          max={maximumDate}
          required
        />
        <footer>
          <button type="button" onClick={onDismiss}>
            {cancelLabel}
          </button>
          <button type="submit">{confirmLabel}</button>
        </footer>
      </form>
    </dialog>
  );
}
