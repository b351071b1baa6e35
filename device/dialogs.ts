export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  /** Resolves to false when the alert is cancelled or dismissed. */
  confirm(request: ConfirmationRequest): Promise<boolean>;
}
