import type { Direction, LayoutDirection } from "@/device/layout-direction";

export interface FakeLayoutDirection extends LayoutDirection {
  current: Direction;
  /** Counts the reloads that a phone would do. The fake remounts nothing. */
  reloadCount: number;
}

export function createFakeLayoutDirection(): FakeLayoutDirection {
  const layoutDirection: FakeLayoutDirection = {
    current: "ltr",
    reloadCount: 0,
    getCurrent: () => layoutDirection.current,
    async apply(direction) {
      if (direction !== layoutDirection.current) {
        layoutDirection.current = direction;
        layoutDirection.reloadCount += 1;
      }
    },
  };
  return layoutDirection;
}
