import {
  useSyncExternalStore,
  type ChangeEvent,
  type ReactElement,
} from "react";

import { deviceControls } from "./device-controls";
import { switches } from "./switches";

const PANEL_ELEMENT_ID = "device-panel";
const BACKGROUND_DURATION_MS = 5 * 60_000;
const SWITCH_LABELS = [
  ["isOffline", "Offline"],
  ["isStorageFull", "Storage full"],
  ["isCameraDenied", "Camera denied"],
  ["isPhotoAccessDenied", "Photos denied"],
  ["isBiometricFailing", "Biometric fails"],
] as const;

export function openDevicePanel(): void {
  document.getElementById(PANEL_ELEMENT_ID)?.setAttribute("open", "");
}

function handleCameraImageChange({
  target,
}: ChangeEvent<HTMLInputElement>): void {
  const file = target.files?.[0];
  if (file) {
    deviceControls.setCameraImage(URL.createObjectURL(file));
  }
}

export function DevicePanel(): ReactElement | null {
  const values = useSyncExternalStore(switches.subscribe, switches.getValue);
  if (values.isPanelHidden) {
    return null;
  }

  return (
    <details
      id={PANEL_ELEMENT_ID}
      dir="ltr"
      lang="en"
      open={matchMedia("(min-width: 760px)").matches}
    >
      <summary>
        Simulated phone
        {SWITCH_LABELS.filter(([name]) => values[name]).map(([name, label]) => (
          <mark key={name}>{label}</mark>
        ))}
      </summary>
      <div className="controls">
        {SWITCH_LABELS.map(([name, label]) => (
          <label key={name}>
            <input
              type="checkbox"
              checked={values[name]}
              onChange={({ target }) =>
                deviceControls.setSwitches({ [name]: target.checked })
              }
            />
            {label}
          </label>
        ))}
        <button
          className="wide"
          onClick={() =>
            deviceControls.simulateBackground(BACKGROUND_DURATION_MS)
          }
        >
          Background for 5 minutes
        </button>
        <label className="wide">
          Show your own image to the camera
          <input
            type="file"
            accept="image/*"
            onChange={handleCameraImageChange}
          />
        </label>
        <small className="wide">
          The camera shows sample receipts. To pick them as files, look in
          dev/public/samples.
        </small>
      </div>
    </details>
  );
}
