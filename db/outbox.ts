import { asc, eq, getTableColumns } from "drizzle-orm";

import type { Executor } from "./database";
import {
  expenses,
  outboxItems,
  type ExpenseState,
  type OutboxItem,
  type OutboxKind,
} from "./schema";
import { defineStatement } from "./statements";

const selectItems = defineStatement((executor) =>
  executor
    .select(getTableColumns(outboxItems))
    .from(outboxItems)
    .leftJoin(expenses, eq(expenses.id, outboxItems.expenseId))
    .orderBy(asc(expenses.createdAt)),
);

/** Returns every item, in the capture order of the expenses. */
export function listOutboxItems(executor: Executor): Promise<OutboxItem[]> {
  return selectItems(executor).all();
}

export function findItem(
  state: ExpenseState,
  ...kinds: OutboxKind[]
): OutboxItem | undefined {
  return state.items.find((item) => kinds.includes(item.kind));
}
