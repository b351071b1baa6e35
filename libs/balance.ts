import type { Advance } from "@/api/generated/types.gen";

type AdvanceAmounts = Pick<
  Advance,
  "budgetMinor" | "approvedMinor" | "pendingMinor"
>;

type Balance = {
  remainingMinor: number;
  availableMinor: number;
  /** Approved spend as a fraction of the budget, from 0 to 1. */
  progress: number;
};

export function getBalance({
  budgetMinor,
  approvedMinor,
  pendingMinor,
}: AdvanceAmounts): Balance {
  const remainingMinor = budgetMinor - approvedMinor;
  return {
    remainingMinor,
    availableMinor: remainingMinor - pendingMinor,
    progress: budgetMinor > 0 ? Math.min(approvedMinor / budgetMinor, 1) : 0,
  };
}

/** Returns by how much `totalMinor` exceeds the available amount, or 0 if it fits. */
export function getExcessMinor(
  advance: AdvanceAmounts,
  totalMinor: number,
): number {
  return Math.max(totalMinor - getBalance(advance).availableMinor, 0);
}
