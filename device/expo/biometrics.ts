import {
  authenticateAsync,
  AuthenticationType,
  isEnrolledAsync,
  supportedAuthenticationTypesAsync,
  type LocalAuthenticationError,
} from "expo-local-authentication";

import type { BiometricResult, Biometrics } from "../biometrics";

// Every other error ends the prompt without a verdict on the biometric.
const RESULT_BY_ERROR: Partial<
  Record<LocalAuthenticationError, BiometricResult>
> = {
  authentication_failed: "failed",
  lockout: "locked_out",
  not_available: "unavailable",
  not_enrolled: "unavailable",
  passcode_not_set: "unavailable",
};

export const biometrics: Biometrics = {
  async getEnrolledKind() {
    if (!(await isEnrolledAsync())) {
      return null;
    }
    // Android lists its sensors, but not which of them is enrolled.
    const sensors = await supportedAuthenticationTypesAsync();
    return sensors.includes(AuthenticationType.FINGERPRINT)
      ? "fingerprint"
      : "face";
  },
  async authenticate({ message, cancelLabel }) {
    const result = await authenticateAsync({
      promptMessage: message,
      cancelLabel,
      disableDeviceFallback: true,
      // An empty label hides the "Enter Password" button on iOS.
      fallbackLabel: "",
      requireConfirmation: false,
    });
    return result.success
      ? "success"
      : (RESULT_BY_ERROR[result.error] ?? "cancelled");
  },
};
