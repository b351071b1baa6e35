import type { Employee } from "@/api/generated/types.gen";
import type { Settings } from "@/db/key-values";
import { createSyncEngine } from "@/sync/engine";

import type { FakeServices } from "./fake-services";

/** Leaves `services` as after a launch that signed `employee` in and pulled their data. */
export async function signIn(
  services: FakeServices,
  employee: Employee,
  settings: Partial<Settings> = {},
): Promise<void> {
  const engine = await createSyncEngine(services, {});
  await engine.session.requestCode(employee.email, "en");
  await engine.session.signIn({
    identifier: employee.email,
    code: services.api.getSignInCode(employee.email),
    confirmDiscard: async () => true,
  });
  await engine.updateSettings({ wasBiometricOffered: true, ...settings });
  await engine.pull();
  engine.stop();
}
