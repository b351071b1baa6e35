import { atom } from "jotai";

import type { AdvanceStatus } from "@/api/generated/types.gen";

export const ADVANCE_STATUSES: AdvanceStatus[] = [
  "pending_acceptance",
  "active",
  "settled",
];

const DEFAULT_STATUS_ORDER: AdvanceStatus[] = [
  "active",
  "pending_acceptance",
  "settled",
];

/** The segment that the employee chose, or null to use `getDefaultStatus`. */
export const advanceFilterAtom = atom<AdvanceStatus | null>(null);

/** Returns the most useful status that has an advance. */
export function getDefaultStatus(
  counts: Record<AdvanceStatus, number>,
): AdvanceStatus {
  return DEFAULT_STATUS_ORDER.find((status) => counts[status] > 0) ?? "active";
}
