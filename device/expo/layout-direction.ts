import { reloadAppAsync } from "expo";
import { Storage } from "expo-sqlite/kv-store";
import { I18nManager } from "react-native";

import type { LayoutDirection } from "../layout-direction";

const LAST_RELOAD_KEY = "directionOfLastReload";

export const layoutDirection: LayoutDirection = {
  getCurrent: () => (I18nManager.isRTL ? "rtl" : "ltr"),
  async apply(direction) {
    // Without `allowRTL(false)`, English on an Arabic phone stays right-to-left.
    I18nManager.allowRTL(direction === "rtl");
    I18nManager.forceRTL(direction === "rtl");

    if (direction === layoutDirection.getCurrent()) {
      await Storage.removeItemAsync(LAST_RELOAD_KEY);
      return;
    }
    // Expo Go resets both flags on every load, so reloading again would never end.
    if ((await Storage.getItemAsync(LAST_RELOAD_KEY)) !== direction) {
      await Storage.setItemAsync(LAST_RELOAD_KEY, direction);
      await reloadAppAsync("Layout direction changed");
    }
  },
};
