/**
 * iOS reports "inactive" in the app switcher and under a system prompt.
 * Android reports "background" under a picker or a permission prompt too.
 */
export type AppStatus = "active" | "inactive" | "background";

export interface AppState {
  getStatus(): AppStatus;
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: (status: AppStatus) => void): () => void;
}
