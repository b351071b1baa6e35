import type { Employee } from "@/api/generated/types.gen";
import type { PickedFile } from "@/device/files";

import type { Executor } from "./database";
import { keyValues } from "./schema";

/** Preferences of this installation. */
export type Settings = {
  language: Employee["locale"];
  isBiometricEnabled: boolean;
  wasBiometricOffered: boolean;
  biometricFailureCount: number;
};

export type StoredSession = { employee: Employee; expiresAt: string };

/** The highest `updatedAt` that each list has returned. */
export type PullCursors = { expenseCursor?: string; advanceCursor?: string };

/** A picked file that is not imported yet, and so has no expense. */
export type PendingCapture = {
  expenseId: string;
  documentId: string;
  advanceId: string;
  file: PickedFile;
  createdAt: number;
  /** An import is resumed once, so a file that crashes the app cannot crash every launch. */
  isResumed: boolean;
};

type StoredValues = {
  pendingCaptures: PendingCapture[];
  settings: Partial<Settings>;
  session: StoredSession;
  lastPull: PullCursors & { completedAt: number };
};

export async function readStoredValues(
  executor: Executor,
): Promise<Partial<StoredValues>> {
  const rows = await executor.select().from(keyValues);
  return Object.fromEntries(rows.map(({ key, value }) => [key, value]));
}

export async function writeStoredValue<Key extends keyof StoredValues>(
  executor: Executor,
  key: Key,
  value: StoredValues[Key],
): Promise<void> {
  await executor
    .insert(keyValues)
    .values({ key, value })
    .onConflictDoUpdate({ target: keyValues.key, set: { value } });
}
