import type { SystemSettings } from "@/device/system-settings";

export interface FakeSystemSettings extends SystemSettings {
  openCount: number;
}

export function createFakeSystemSettings(): FakeSystemSettings {
  const systemSettings: FakeSystemSettings = {
    openCount: 0,
    async open() {
      systemSettings.openCount += 1;
    },
  };
  return systemSettings;
}
