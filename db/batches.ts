import { getTableColumns, sql, type SQL } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";

import type { Executor } from "./database";

// SQLite allows 32,766 parameters in a statement.
const ROWS_PER_STATEMENT = 500;

export function splitIntoBatches<Row>(rows: Row[]): Row[][] {
  return Array.from(
    { length: Math.ceil(rows.length / ROWS_PER_STATEMENT) },
    (_, index) =>
      rows.slice(index * ROWS_PER_STATEMENT, (index + 1) * ROWS_PER_STATEMENT),
  );
}

/** Inserts `rows`, replacing those that exist and meet `condition`. Returns the count of written rows. */
export async function upsertRows<
  Table extends SQLiteTable & { id: SQLiteColumn },
>(
  executor: Executor,
  table: Table,
  rows: Table["$inferInsert"][],
  condition?: SQL,
): Promise<number> {
  let writtenCount = 0;
  for (const batch of splitIntoBatches(rows)) {
    const assignments = Object.entries(getTableColumns(table))
      .filter(([, column]) => !column.primary)
      .map(([key, column]) => [key, sql.raw(`excluded.${column.name}`)]);
    const writtenRows = await executor
      .insert(table)
      .values(batch)
      .onConflictDoUpdate({
        target: table.id,
        set: Object.fromEntries(assignments),
        setWhere: condition,
      })
      .returning({ id: table.id });
    writtenCount += writtenRows.length;
  }
  return writtenCount;
}
