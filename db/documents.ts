import { and, eq, isNotNull, isNull, or } from "drizzle-orm";

import type { Executor } from "./database";
import type { ExpenseView } from "./expense-view";
import { readExpenseViews } from "./expenses";
import { advances, documents, expenses, type LocalDocument } from "./schema";
import { bindIds, defineStatement, matchIds } from "./statements";

const selectWithoutThumbnail = defineStatement((executor) =>
  executor
    .select({ expenseId: documents.expenseId })
    .from(documents)
    .where(isNull(documents.thumbnailPath)),
);
const selectReleasable = defineStatement((executor) =>
  executor
    .select({ id: documents.id, path: documents.path })
    .from(documents)
    // SQLite keeps the order of a cross join, so it scans documents, the smaller table.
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
    ),
);
const deleteByIds = defineStatement((executor) =>
  executor.delete(documents).where(matchIds(documents.id)),
);

/** Returns the expenses whose PDF was captured on this phone and has no page image here. */
export async function listExpensesWithoutThumbnail(
  executor: Executor,
): Promise<ExpenseView[]> {
  const rows = await selectWithoutThumbnail(executor).all();
  return readExpenseViews(
    executor,
    rows.map((row) => row.expenseId),
  );
}

/** Returns the documents of deleted expenses, and those of settled advances that the server has. */
export function listReleasableDocuments(
  executor: Executor,
): Promise<Pick<LocalDocument, "id" | "path">[]> {
  return selectReleasable(executor).all();
}

export async function deleteDocumentRows(
  executor: Executor,
  documentIds: string[],
): Promise<void> {
  await deleteByIds(executor).run(bindIds(documentIds));
}
