import { act, fireEvent, screen } from "@testing-library/react-native";

import { createPickedFile } from "@/dev/fakes/files";
import { createSyncEngine } from "@/sync/engine";

import type { FakeServices } from "./fake-services";

/** Waits until the button is shown and enabled, then presses it. */
export async function pressButton(
  name: string | RegExp,
  role = "button",
): Promise<void> {
  const button = await screen.findByRole(role, { name, disabled: false });
  await act(async () => {
    fireEvent.press(button);
  });
}

/** Leaves signed-in `services` as after an offline launch that added `receiptCount` receipts. */
export async function captureOffline(
  services: FakeServices,
  advanceId: string,
  receiptCount: number,
): Promise<void> {
  services.network.setOnline(false);
  const engine = await createSyncEngine(services, {});
  for (let index = 0; index < receiptCount; index += 1) {
    await engine.expenses.captureReceipt(advanceId, createPickedFile());
  }
  engine.stop();
}
