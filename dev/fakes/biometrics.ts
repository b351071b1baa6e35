import type { BiometricResult, Biometrics } from "@/device/biometrics";

export interface FakeBiometrics extends Biometrics {
  hasEnrollment: boolean;
  /** The results of the next prompts, in order. */
  nextResults: BiometricResult[];
  /** The result once `nextResults` is empty. */
  defaultResult: BiometricResult;
  promptCount: number;
}

export function createFakeBiometrics(): FakeBiometrics {
  const biometrics: FakeBiometrics = {
    hasEnrollment: true,
    nextResults: [],
    defaultResult: "success",
    promptCount: 0,
    isEnrolled: async () => biometrics.hasEnrollment,
    async authenticate() {
      if (!biometrics.hasEnrollment) {
        return "unavailable";
      }
      biometrics.promptCount += 1;
      return biometrics.nextResults.shift() ?? biometrics.defaultResult;
    },
  };
  return biometrics;
}
