import { and, eq, inArray, isNotNull, isNull, or } from "drizzle-orm";

import { splitIntoBatches } from "./batches";
import type { Executor } from "./database";
import type { ExpenseView } from "./expense-view";
import { readExpenseViews } from "./expenses";
import { advances, documents, expenses, type LocalDocument } from "./schema";

/** Returns the expenses whose PDF was captured on this phone and has no page image here. */
export async function listExpensesWithoutThumbnail(
  executor: Executor,
): Promise<ExpenseView[]> {
  const rows = await executor
    .select({ expenseId: documents.expenseId })
    .from(documents)
    .where(isNull(documents.thumbnailPath));
  return readExpenseViews(
    executor,
    rows.map((row) => row.expenseId),
  );
}

/** Returns the documents of deleted expenses, and those of settled advances that the server has. */
export async function listReleasableDocuments(
  executor: Executor,
): Promise<LocalDocument[]> {
  const rows = await executor
    .select({ document: documents })
    .from(documents)
    // SQLite keeps the order of a cross join, so it scans documents, the smallest table.
    .crossJoin(expenses)
    .leftJoin(advances, eq(advances.id, expenses.advanceId))
    .where(
      and(
        eq(expenses.id, documents.expenseId),
        or(
          eq(expenses.isDeleted, true),
          and(eq(advances.status, "settled"), isNotNull(expenses.record)),
        ),
      ),
    );
  return rows.map((row) => row.document);
}

export async function deleteDocumentRows(
  executor: Executor,
  documentIds: string[],
): Promise<void> {
  for (const batch of splitIntoBatches(documentIds)) {
    await executor.delete(documents).where(inArray(documents.id, batch));
  }
}
