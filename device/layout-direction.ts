export type Direction = "ltr" | "rtl";

export interface LayoutDirection {
  /** Returns the direction that this launch started with. */
  getCurrent(): Direction;
  /**
   * Persists `direction`, and reloads the app if it is not the current one.
   * Safe to call on every launch: it reloads at most once per change.
   */
  apply(direction: Direction): Promise<void>;
}
