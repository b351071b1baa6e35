import { useSyncExternalStore, type ReactElement } from "react";

import { createObservable } from "@/dev/fakes/observable";
import type { ConfirmationRequest, Dialogs } from "@/device/dialogs";

interface OpenConfirmation extends ConfirmationRequest {
  resolve: (isConfirmed: boolean) => void;
}

const openConfirmation = createObservable<OpenConfirmation | null>(null);

function closeConfirmation(isConfirmed: boolean): void {
  openConfirmation.getValue()?.resolve(isConfirmed);
  openConfirmation.setValue(null);
}

export const dialogs: Dialogs = {
  confirm(request) {
    closeConfirmation(false);
    return new Promise((resolve) =>
      openConfirmation.setValue({ ...request, resolve }),
    );
  },
};

/** Draws the open confirmation like a phone's alert. */
export function ConfirmationAlert(): ReactElement | null {
  const confirmation = useSyncExternalStore(
    openConfirmation.subscribe,
    openConfirmation.getValue,
  );
  if (!confirmation) {
    return null;
  }

  return (
    <dialog
      ref={(dialog) => dialog?.showModal()}
      className="alert"
      role="alertdialog"
      aria-label={confirmation.title}
      onCancel={() => closeConfirmation(false)}
    >
      <h2>{confirmation.title}</h2>
      <p>{confirmation.message}</p>
      <footer>
        <button onClick={() => closeConfirmation(false)}>
          {confirmation.cancelLabel}
        </button>
        <button
          data-destructive={confirmation.isDestructive}
          onClick={() => closeConfirmation(true)}
        >
          {confirmation.confirmLabel}
        </button>
      </footer>
    </dialog>
  );
}
