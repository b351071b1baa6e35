import { router } from "expo-router";

/** Returns to the queue if it is already in the stack, and otherwise replaces the current screen with it. */
export function openQueue(advanceId: string): void {
  router.dismissTo({ pathname: "/queue", params: { advanceId } });
}
