import { createObservable } from "@/dev/fakes/observable";

import { SWITCHES_STORAGE_KEY, type DeviceSwitches } from "./device-api";

export const switches = createObservable<DeviceSwitches>({
  isOffline: false,
  isCameraDenied: false,
  isPhotoAccessDenied: false,
  isBiometricFailing: false,
  isStorageFull: false,
  isPanelHidden: false,
  ...JSON.parse(localStorage.getItem(SWITCHES_STORAGE_KEY) ?? "{}"),
});

export function setSwitches(changes: Partial<DeviceSwitches>): void {
  const values = { ...switches.getValue(), ...changes };
  localStorage.setItem(SWITCHES_STORAGE_KEY, JSON.stringify(values));
  switches.setValue(values);
}
