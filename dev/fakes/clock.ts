import type { Clock } from "@/device/clock";

export interface FakeClock extends Clock {
  /** Moves the time forward, and runs the timers that become due, in order. */
  advanceBy(durationMs: number): void;
  /** Sets the wall-clock time only: timers are monotonic, as on a phone. */
  setTime(timeMs: number): void;
}

interface Timer {
  callback: () => void;
  dueAtElapsedMs: number;
}

/** Creates a clock that stands still until a test moves it. */
export function createFakeClock(initialTimeMs: number = Date.now()): FakeClock {
  const timers = new Set<Timer>();
  let originMs = initialTimeMs;
  let elapsedMs = 0;

  function findNextTimer(endElapsedMs: number): Timer | undefined {
    return [...timers]
      .filter((timer) => timer.dueAtElapsedMs <= endElapsedMs)
      .sort((first, second) => first.dueAtElapsedMs - second.dueAtElapsedMs)[0];
  }

  return {
    now: () => originMs + elapsedMs,
    startTimer(callback, delayMs) {
      const timer = {
        callback,
        dueAtElapsedMs: elapsedMs + Math.max(delayMs, 0),
      };
      timers.add(timer);
      return () => {
        timers.delete(timer);
      };
    },
    advanceBy(durationMs) {
      const endElapsedMs = elapsedMs + durationMs;
      for (
        let timer = findNextTimer(endElapsedMs);
        timer;
        timer = findNextTimer(endElapsedMs)
      ) {
        timers.delete(timer);
        elapsedMs = timer.dueAtElapsedMs;
        timer.callback();
      }
      elapsedMs = endElapsedMs;
    },
    setTime(timeMs) {
      originMs = timeMs - elapsedMs;
    },
  };
}
