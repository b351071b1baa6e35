import type { Direction, LayoutDirection } from "@/device/layout-direction";

const DIRECTION_STORAGE_KEY = "raseed.direction";

/** Mirrors the page. As on a phone, a change takes effect after a reload. */
export function createBrowserLayoutDirection(): LayoutDirection {
  const currentDirection: Direction =
    localStorage.getItem(DIRECTION_STORAGE_KEY) === "rtl" ? "rtl" : "ltr";
  document.documentElement.dir = currentDirection;

  return {
    getCurrent: () => currentDirection,
    async apply(direction) {
      localStorage.setItem(DIRECTION_STORAGE_KEY, direction);
      if (direction !== currentDirection) {
        location.reload();
      }
    },
  };
}
