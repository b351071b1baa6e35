import {
  authenticateAsync,
  AuthenticationType,
  isEnrolledAsync,
  supportedAuthenticationTypesAsync,
} from "expo-local-authentication";

import { biometrics } from "../biometrics";

jest.mock("expo-local-authentication");

const { FACIAL_RECOGNITION, FINGERPRINT } = AuthenticationType;
const PROMPT = { message: "Unlock", cancelLabel: "Cancel" };

test.each([
  ["a face sensor", "face", [FACIAL_RECOGNITION]],
  ["a fingerprint sensor", "fingerprint", [FINGERPRINT]],
  ["both sensors", "fingerprint", [FACIAL_RECOGNITION, FINGERPRINT]],
])(
  "the kind on a phone with %s is %s",
  async (_name, expectedKind, sensors) => {
    isEnrolledAsync.mockResolvedValue(true);
    supportedAuthenticationTypesAsync.mockResolvedValue(sensors);

    expect(await biometrics.getEnrolledKind()).toBe(expectedKind);
  },
);

test("the kind is null when the sensor has no enrolled biometric", async () => {
  isEnrolledAsync.mockResolvedValue(false);
  supportedAuthenticationTypesAsync.mockResolvedValue([FINGERPRINT]);

  expect(await biometrics.getEnrolledKind()).toBeNull();
});

test("a recognized biometric is a success", async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  expect(await biometrics.authenticate(PROMPT)).toBe("success");
});

test.each([
  ["authentication_failed", "failed"],
  ["lockout", "locked_out"],
  ["not_enrolled", "unavailable"],
  ["not_available", "unavailable"],
  ["passcode_not_set", "unavailable"],
  ["user_cancel", "cancelled"],
  ["system_cancel", "cancelled"],
  ["app_cancel", "cancelled"],
  ["timeout", "cancelled"],
  ["unknown: -1004, User interaction required.", "cancelled"],
])("the error %s is reported as %s", async (error, expectedResult) => {
  authenticateAsync.mockResolvedValue({ success: false, error });

  expect(await biometrics.authenticate(PROMPT)).toBe(expectedResult);
});

test("the prompt does not offer the device passcode", async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  await biometrics.authenticate(PROMPT);

  expect(authenticateAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ disableDeviceFallback: true, fallbackLabel: "" }),
  );
});
