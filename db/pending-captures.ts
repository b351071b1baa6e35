import type { Executor } from "./database";
import {
  readStoredValues,
  writeStoredValue,
  type PendingCapture,
} from "./key-values";

/** Returns the captures in the order in which they were made. */
export async function listPendingCaptures(
  executor: Executor,
): Promise<PendingCapture[]> {
  const { pendingCaptures = [] } = await readStoredValues(executor);
  return pendingCaptures.sort(
    (first, second) => first.createdAt - second.createdAt,
  );
}

async function listOtherCaptures(
  executor: Executor,
  { expenseId }: PendingCapture,
): Promise<PendingCapture[]> {
  const captures = await listPendingCaptures(executor);
  return captures.filter((capture) => capture.expenseId !== expenseId);
}

export async function upsertPendingCapture(
  executor: Executor,
  capture: PendingCapture,
): Promise<void> {
  const otherCaptures = await listOtherCaptures(executor, capture);
  await writeStoredValue(executor, "pendingCaptures", [
    ...otherCaptures,
    capture,
  ]);
}

export async function deletePendingCapture(
  executor: Executor,
  capture: PendingCapture,
): Promise<void> {
  const otherCaptures = await listOtherCaptures(executor, capture);
  await writeStoredValue(executor, "pendingCaptures", otherCaptures);
}
