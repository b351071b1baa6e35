import type { ConfirmationRequest, Dialogs } from "@/device/dialogs";

export interface FakeDialogs extends Dialogs {
  /** The answer to every confirmation: true confirms, false cancels. */
  answer: boolean;
  requests: ConfirmationRequest[];
}

export function createFakeDialogs(): FakeDialogs {
  const dialogs: FakeDialogs = {
    answer: true,
    requests: [],
    async confirm(request) {
      dialogs.requests.push(request);
      return dialogs.answer;
    },
  };
  return dialogs;
}
