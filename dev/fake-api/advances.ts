import type { Advance } from "@/api/generated/types.gen";
import type { Clock } from "@/device/clock";

import { FakeApiError, getRecord, recordChange, type Account } from "./store";

export function acceptAdvance(
  clock: Clock,
  account: Account,
  advanceId: string,
  termsVersion: number,
): Advance {
  const advance = getRecord(account.advances, advanceId);
  if (advance.status === "settled")
    throw new FakeApiError(409, "advance_not_active");
  if (advance.termsVersion !== termsVersion)
    throw new FakeApiError(409, "stale_terms");
  if (advance.status === "pending_acceptance") {
    advance.status = "active";
    advance.updatedAt = recordChange(clock, account);
    advance.acceptedAt = advance.updatedAt;
  }
  return advance;
}

export function getActiveAdvance(account: Account, advanceId: string): Advance {
  const advance = getRecord(account.advances, advanceId);
  if (advance.status !== "active")
    throw new FakeApiError(409, "advance_not_active");
  return advance;
}
