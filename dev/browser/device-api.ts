export interface DeviceSwitches {
  isOffline: boolean;
  isCameraDenied: boolean;
  isPhotoAccessDenied: boolean;
  isBiometricFailing: boolean;
  isStorageFull: boolean;
  isPanelHidden: boolean;
}

/** What the device panel and Playwright can do to the simulated phone. */
export interface DeviceControls {
  /** Applies `changes` at once, and keeps them across reloads. */
  setSwitches(changes: Partial<DeviceSwitches>): void;
  /** Returns to the foreground as if `durationMs` had passed in the background. */
  simulateBackground(durationMs: number): void;
  /** Shows the image at `url` to the camera, for one picture. */
  setCameraImage(url: string): void;
}

/** The `localStorage` key of a JSON `Partial<DeviceSwitches>`. */
export const SWITCHES_STORAGE_KEY = "raseed.switches";
/** The `localStorage` key of an address that overrides `EXPO_PUBLIC_API_URL`. */
export const API_URL_STORAGE_KEY = "raseed.apiUrl";

declare global {
  interface Window {
    raseedDevice: DeviceControls;
  }
}
