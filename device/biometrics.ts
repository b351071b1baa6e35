/** "unavailable" means no sensor, no enrolled biometric, or no permission. */
export type BiometricResult =
  "success" | "failed" | "cancelled" | "locked_out" | "unavailable";

export interface BiometricPrompt {
  message: string;
  cancelLabel: string;
}

export interface Biometrics {
  isEnrolled(): Promise<boolean>;
  /** Shows the system prompt, which never accepts the device passcode. */
  authenticate(prompt: BiometricPrompt): Promise<BiometricResult>;
}
