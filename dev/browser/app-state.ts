import { createFakeAppState } from "@/dev/fakes/app-state";
import { systemClock, type Clock } from "@/device/clock";

let clockOffsetMs = 0;

export const appState = createFakeAppState();
export const clock: Clock = {
  ...systemClock,
  now: () => Date.now() + clockOffsetMs,
};

document.addEventListener("visibilitychange", () => {
  appState.setStatus(document.hidden ? "background" : "active");
});

export function simulateBackground(durationMs: number): void {
  // Backdating the first event keeps the clock equal to the server's afterwards.
  clockOffsetMs = -durationMs;
  appState.setStatus("background");
  clockOffsetMs = 0;
  appState.setStatus("active");
}
