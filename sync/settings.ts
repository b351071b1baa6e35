import { writeStoredValue, type Settings } from "@/db/key-values";

import type { SyncContext } from "./context";

export const DEFAULT_SETTINGS: Settings = {
  language: "system",
  isBiometricEnabled: false,
  wasBiometricOffered: false,
  biometricFailureCount: 0,
};

export interface SettingsStore {
  getSettings(): Settings;
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export function createSettingsStore(
  { database, callbacks }: SyncContext,
  storedSettings?: Partial<Settings>,
): SettingsStore {
  let settings = { ...DEFAULT_SETTINGS, ...storedSettings };
  callbacks.onSettingsChange(settings);

  return {
    getSettings: () => settings,
    async updateSettings(changes) {
      await database.write(async (executor) => {
        await writeStoredValue(executor, "settings", {
          ...settings,
          ...changes,
        });
        settings = { ...settings, ...changes };
      });
      // Reported after the commit, because a change of language reloads the app.
      callbacks.onSettingsChange(settings);
    },
  };
}
