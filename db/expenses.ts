import { eq, inArray } from "drizzle-orm";

import { readAdvanceContexts } from "./advances";
import { splitIntoBatches, upsertRows } from "./batches";
import type { Executor } from "./database";
import { getExpenseSummary } from "./expense-summary";
import { getExpenseView, type ExpenseView } from "./expense-view";
import {
  documents,
  expenses,
  expenseSummaries,
  outboxItems,
  type ExpenseState,
} from "./schema";

export async function readExpenseStates(
  executor: Executor,
  expenseIds: string[],
): Promise<Map<string, ExpenseState>> {
  const states = new Map<string, ExpenseState>();
  for (const batch of splitIntoBatches(expenseIds)) {
    const rows = await executor
      .select({ expense: expenses, document: documents, item: outboxItems })
      .from(expenses)
      .leftJoin(documents, eq(documents.expenseId, expenses.id))
      .leftJoin(outboxItems, eq(outboxItems.expenseId, expenses.id))
      .where(inArray(expenses.id, batch));
    for (const { expense, document, item } of rows) {
      const state = states.get(expense.id) ?? {
        ...expense,
        document,
        items: [],
      };
      states.set(
        expense.id,
        item ? { ...state, items: [...state.items, item] } : state,
      );
    }
  }
  return states;
}

export async function readExpenseState(
  executor: Executor,
  expenseId: string,
): Promise<ExpenseState | undefined> {
  return (await readExpenseStates(executor, [expenseId])).get(expenseId);
}

async function writeSummaries(
  executor: Executor,
  states: ExpenseState[],
): Promise<void> {
  const getAdvance = await readAdvanceContexts(
    executor,
    states.map((state) => state.advanceId),
  );
  const summaries = states
    .filter((state) => !state.isDeleted)
    .map((state) => getExpenseSummary(state, getAdvance(state.advanceId)));
  await executor.delete(expenseSummaries).where(
    inArray(
      expenseSummaries.id,
      states.map((state) => state.id),
    ),
  );
  if (summaries.length > 0)
    await executor.insert(expenseSummaries).values(summaries);
}

async function writeItems(
  executor: Executor,
  states: ExpenseState[],
): Promise<void> {
  const items = states.flatMap((state) => state.items);
  await executor.delete(outboxItems).where(
    inArray(
      outboxItems.expenseId,
      states.map((state) => state.id),
    ),
  );
  if (items.length > 0) await executor.insert(outboxItems).values(items);
}

/** The only writer of expenses and outbox items, which keeps the summaries equal to them. */
export async function writeExpenseStates(
  executor: Executor,
  states: ExpenseState[],
): Promise<void> {
  for (const batch of splitIntoBatches(states)) {
    await upsertRows(
      executor,
      expenses,
      batch.map(({ document, items, ...row }) => row),
    );
    await upsertRows(
      executor,
      documents,
      batch.flatMap((state) => state.document ?? []),
    );
    await writeItems(executor, batch);
    await writeSummaries(executor, batch);
  }
}

/** Returns the views in the order of `expenseIds`, without unknown or deleted expenses. */
export async function readExpenseViews(
  executor: Executor,
  expenseIds: string[],
): Promise<ExpenseView[]> {
  if (expenseIds.length === 0) return [];

  const statesById = await readExpenseStates(executor, expenseIds);
  const states = expenseIds
    .flatMap((id) => statesById.get(id) ?? [])
    .filter((state) => !state.isDeleted);
  const getAdvance = await readAdvanceContexts(
    executor,
    states.map((state) => state.advanceId),
  );
  return states.map((state) =>
    getExpenseView(state, getAdvance(state.advanceId)),
  );
}

export async function findExpense(
  executor: Executor,
  expenseId: string,
): Promise<ExpenseView | null> {
  const [view] = await readExpenseViews(executor, [expenseId]);
  return view ?? null;
}
