import type { Network } from "@/device/network";

import { createObservable } from "./observable";

export interface FakeNetwork extends Network {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const isOnline = createObservable(true);
  return {
    isOnline: async () => isOnline.getValue(),
    setOnline: isOnline.setValue,
    subscribe: isOnline.subscribe,
  };
}
