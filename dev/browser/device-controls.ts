import { simulateBackground } from "./app-state";
import { customImageUrl } from "./camera";
import type { DeviceControls } from "./device-api";
import { setSwitches } from "./switches";

export const deviceControls: DeviceControls = {
  setSwitches(changes) {
    setSwitches(changes);
    if ("isCameraDenied" in changes || "isPhotoAccessDenied" in changes) {
      // On a phone, a permission changes while the app is in the background.
      simulateBackground(0);
    }
  },
  simulateBackground,
  setCameraImage: customImageUrl.setValue,
};
