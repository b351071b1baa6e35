import { reloadAppAsync } from "expo";
import { I18nManager } from "react-native";

import { layoutDirection } from "../layout-direction";

const mockStorage = new Map();

jest.mock("expo", () => ({ reloadAppAsync: jest.fn() }));
jest.mock("expo-sqlite/kv-store", () => ({
  Storage: {
    getItemAsync: async (key) => mockStorage.get(key) ?? null,
    setItemAsync: async (key, value) => mockStorage.set(key, value),
    removeItemAsync: async (key) => mockStorage.delete(key),
  },
}));

/** Models React Native's rule: `isRTL` is computed from both flags at launch. */
function createPhone({ isDeviceRtl, persistsFlags = true }) {
  const flags = { isAllowed: true, isForced: false };
  I18nManager.allowRTL = (value) => persistsFlags && (flags.isAllowed = value);
  I18nManager.forceRTL = (value) => persistsFlags && (flags.isForced = value);

  return {
    async launchApp(chosenDirection) {
      I18nManager.isRTL = flags.isForced || (flags.isAllowed && isDeviceRtl);
      await layoutDirection.apply(chosenDirection);
    },
  };
}

beforeEach(() => {
  mockStorage.clear();
  reloadAppAsync.mockClear();
});

test.each([
  ["Arabic on an English phone", false, "rtl"],
  ["English on an Arabic phone", true, "ltr"],
])(
  "%s takes effect after one reload and survives a restart",
  async (_name, isDeviceRtl, direction) => {
    const phone = createPhone({ isDeviceRtl });

    await phone.launchApp(direction);
    await phone.launchApp(direction);
    await phone.launchApp(direction);

    expect(layoutDirection.getCurrent()).toBe(direction);
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  },
);

test("does not reload when the direction is already current", async () => {
  await createPhone({ isDeviceRtl: true }).launchApp("rtl");

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test("reloads only once when the flags have no effect", async () => {
  const phone = createPhone({ isDeviceRtl: false, persistsFlags: false });

  await phone.launchApp("rtl");
  await phone.launchApp("rtl");

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test("reloads for each later change", async () => {
  const phone = createPhone({ isDeviceRtl: false });

  for (const direction of ["rtl", "rtl", "ltr", "ltr", "rtl"]) {
    await phone.launchApp(direction);
  }

  expect(reloadAppAsync).toHaveBeenCalledTimes(3);
});
