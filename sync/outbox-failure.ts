import type { ApiError } from "@/api/errors";
import type { ExpenseState, OutboxItem } from "@/db/schema";

import { adoptRecordAdvance } from "./merge-record";
import { removeItems, updateItem } from "./outbox-items";

export const MAX_RETRY_DELAY_MS = 600_000;
const RETRY_DELAYS_MS = [5_000, 30_000, 120_000, MAX_RETRY_DELAY_MS];

function getRetryState(
  item: OutboxItem,
  error: ApiError,
  now: number,
): Partial<OutboxItem> {
  const delayMs = error.isTransient
    ? RETRY_DELAYS_MS.at(item.attempts)
    : undefined;
  if (delayMs !== undefined) return { nextAttemptAt: now + delayMs };
  // No screen shows a deleted expense, so nobody could retry its delete.
  if (item.kind === "delete")
    return { nextAttemptAt: now + MAX_RETRY_DELAY_MS };
  return { status: error.isTransient ? "exhausted" : "refused" };
}

/** Returns the state after the request of `item` failed with `error`. */
export function applyFailure(
  state: ExpenseState,
  item: OutboxItem,
  error: ApiError,
  now: number,
): ExpenseState {
  if (
    error.status === 410 ||
    (error.status === 404 && item.kind === "delete")
  ) {
    return { ...state, isDeleted: true, items: [] };
  }
  if (error.code === "expense_locked") {
    return adoptRecordAdvance({ ...state, isDeleted: false, items: [] });
  }
  if (error.code === "no_invoice") {
    return { ...removeItems(state, "extract"), extractResponse: "no_invoice" };
  }

  const { excessMinor, fields } = error.details;
  return updateItem(state, item.id, {
    attempts: item.attempts + 1,
    lastError: { code: error.code, excessMinor, fields },
    ...getRetryState(item, error, now),
  });
}
