import { atom, useAtomValue } from "jotai";

import type { SessionState } from "@/sync/context";
import { SIGNED_OUT_SESSION, type SessionActions } from "@/sync/session";

import { useSyncEngine } from "./use-sync-engine";

export const sessionAtom = atom(SIGNED_OUT_SESSION);

export function useSession(): SessionState {
  return useAtomValue(sessionAtom);
}

export function useSessionActions(): SessionActions {
  return useSyncEngine().session;
}
