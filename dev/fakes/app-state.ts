import type { AppState, AppStatus } from "@/device/app-state";

import { createObservable } from "./observable";

export interface FakeAppState extends AppState {
  setStatus(status: AppStatus): void;
}

export function createFakeAppState(): FakeAppState {
  const status = createObservable<AppStatus>("active");
  return {
    getStatus: status.getValue,
    setStatus: status.setValue,
    subscribe: status.subscribe,
  };
}
