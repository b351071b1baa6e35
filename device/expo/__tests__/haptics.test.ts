import { notificationAsync, performAndroidHapticsAsync } from "expo-haptics";
import { Platform } from "react-native";

import { haptics } from "../haptics";

jest.mock("expo-haptics");

test("plays the platform's own success effect", () => {
  const [playEffect, expectedEffect] = Platform.select({
    ios: [notificationAsync, "success"],
    android: [performAndroidHapticsAsync, "confirm"],
  });
  playEffect.mockResolvedValue();

  haptics.play("success");

  expect(playEffect).toHaveBeenCalledWith(expectedEffect);
});
