import type {
  BiometricKind,
  BiometricResult,
  Biometrics,
} from "@/device/biometrics";

export interface FakeBiometrics extends Biometrics {
  enrolledKind: BiometricKind | null;
  /** The results of the next prompts, in order. */
  nextResults: BiometricResult[];
  /** The result once `nextResults` is empty. */
  defaultResult: BiometricResult;
  promptCount: number;
}

export function createFakeBiometrics(): FakeBiometrics {
  const biometrics: FakeBiometrics = {
    enrolledKind: "fingerprint",
    nextResults: [],
    defaultResult: "success",
    promptCount: 0,
    getEnrolledKind: async () => biometrics.enrolledKind,
    async authenticate() {
      if (biometrics.enrolledKind === null) {
        return "unavailable";
      }
      biometrics.promptCount += 1;
      return biometrics.nextResults.shift() ?? biometrics.defaultResult;
    },
  };
  return biometrics;
}
