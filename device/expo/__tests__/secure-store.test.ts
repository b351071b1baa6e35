import { setItemAsync } from "expo-secure-store";

import { secureStore } from "../secure-store";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlockThisDeviceOnly",
  setItemAsync: jest.fn(),
}));

test("a stored value cannot be restored to another phone", async () => {
  await secureStore.setItem("token", "value");

  expect(setItemAsync).toHaveBeenCalledWith("token", "value", {
    keychainAccessible: "afterFirstUnlockThisDeviceOnly",
  });
});
