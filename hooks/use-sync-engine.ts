import { createContext, useContext } from "react";

import type { SyncEngine } from "@/sync/engine";

export const SyncEngineContext = createContext<SyncEngine | null>(null);

export function useSyncEngine(): SyncEngine {
  const engine = useContext(SyncEngineContext);
  if (!engine)
    throw new Error("useSyncEngine requires a SyncEngineContext provider");
  return engine;
}
