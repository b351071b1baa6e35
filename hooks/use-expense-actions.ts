import type { ExpenseActions } from "@/sync/expense-actions";

import { useSyncEngine } from "./use-sync-engine";

export function useExpenseActions(): ExpenseActions {
  return useSyncEngine().expenses;
}
