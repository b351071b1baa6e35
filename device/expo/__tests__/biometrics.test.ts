import { authenticateAsync, isEnrolledAsync } from "expo-local-authentication";

import { biometrics } from "../biometrics";

jest.mock("expo-local-authentication");

const PROMPT = { message: "Unlock", cancelLabel: "Cancel" };

test("a phone without an enrolled biometric is not enrolled", async () => {
  isEnrolledAsync.mockResolvedValue(false);

  expect(await biometrics.isEnrolled()).toBe(false);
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
  ["missing_usage_description", "unavailable"],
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
