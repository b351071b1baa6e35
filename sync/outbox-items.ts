import type { ExpenseState, OutboxItem, OutboxKind } from "@/db/schema";

type NewItem = Pick<OutboxItem, "id" | "kind"> & Partial<OutboxItem>;

export const INITIAL_RETRY_STATE = {
  status: "pending",
  attempts: 0,
  nextAttemptAt: 0,
  lastError: null,
} as const;

export function addItem(state: ExpenseState, newItem: NewItem): ExpenseState {
  const item = {
    ...INITIAL_RETRY_STATE,
    expenseId: state.id,
    isStarted: false,
    payload: null,
    ...newItem,
  };
  return { ...state, items: [...state.items, item] };
}

export function removeItems(
  state: ExpenseState,
  ...kinds: OutboxKind[]
): ExpenseState {
  return {
    ...state,
    items: state.items.filter((item) => !kinds.includes(item.kind)),
  };
}

export function updateItem(
  state: ExpenseState,
  itemId: string,
  changes: Partial<OutboxItem>,
): ExpenseState {
  return {
    ...state,
    items: state.items.map((item) =>
      item.id === itemId ? { ...item, ...changes } : item,
    ),
  };
}
