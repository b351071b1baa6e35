import { atom, useAtomValue } from "jotai";

import type { Settings } from "@/db/key-values";
import { DEFAULT_SETTINGS } from "@/sync/settings";

import { useSyncEngine } from "./use-sync-engine";

export const settingsAtom = atom(DEFAULT_SETTINGS);

export function useSettings(): Settings {
  return useAtomValue(settingsAtom);
}

export function useUpdateSettings(): (
  changes: Partial<Settings>,
) => Promise<void> {
  return useSyncEngine().updateSettings;
}
