import "react-native-gesture-handler/jestSetup";

import { configure } from "@testing-library/react-native";

configure({ asyncUtilTimeout: 20_000 });

jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/src/mock"),
);
// Reanimated's mock, which expo-router's test library also installs, lacks a
// hook that sonner-native calls.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => true,
}));
jest.mock("react-native-reanimated", () =>
  jest.requireMock("react-native-reanimated/mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// FlashList renders no row without measurements. Its own jestSetup.js mocks this
// module too, but in 2.0.2 it also replaces FlashList with a missing export.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual(
    "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
  ),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2400 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2400 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

// `renderRouter` enables fake timers and never restores the real ones.
beforeEach(() => {
  jest.useRealTimers();
});
