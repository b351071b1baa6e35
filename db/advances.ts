import { and, count, desc, eq, inArray, sql, type SQL } from "drizzle-orm";

import type { Advance, AdvanceStatus } from "@/api/generated/types.gen";

import { upsertRows } from "./batches";
import type { Executor } from "./database";
import { advances, expenseSummaries } from "./schema";

/** The part of an advance on which the view of its expenses depends. */
export type AdvanceContext = Pick<
  Advance,
  "status" | "currency" | "currencyExponent"
>;

const NO_LIMIT = -1;

/** Stores the records that are newer than the stored ones. Returns their count. */
export function storeAdvances(
  executor: Executor,
  records: Advance[],
): Promise<number> {
  const rows = records.map((record) => ({
    id: record.id,
    status: record.status,
    currency: record.currency,
    currencyExponent: record.currencyExponent,
    assignedAt: Date.parse(record.assignedAt),
    updatedAt: Date.parse(record.updatedAt),
    record,
  }));
  return upsertRows(
    executor,
    advances,
    rows,
    sql`excluded.updated_at > ${advances.updatedAt}`,
  );
}

/** Adds the queued submits of each advance to its `pendingMinor`. */
async function selectAdvances(
  executor: Executor,
  condition: SQL,
  limit: number,
): Promise<Advance[]> {
  const queuedTotal = executor
    .select({
      totalMinor: sql`coalesce(sum(${expenseSummaries.totalMinor}), 0)`,
    })
    .from(expenseSummaries)
    .where(
      and(
        eq(expenseSummaries.isInQueue, true),
        eq(expenseSummaries.advanceId, advances.id),
        eq(expenseSummaries.hasQueuedSubmit, true),
      ),
    );
  const rows = await executor
    .select({
      record: advances.record,
      queuedMinor: sql<number>`${queuedTotal}`,
    })
    .from(advances)
    .where(condition)
    .orderBy(desc(advances.assignedAt), desc(advances.id))
    .limit(limit);
  return rows.map(({ record, queuedMinor }) => ({
    ...record,
    pendingMinor: record.pendingMinor + queuedMinor,
  }));
}

export function listAdvances(
  executor: Executor,
  status: AdvanceStatus,
  limit = NO_LIMIT,
): Promise<Advance[]> {
  return selectAdvances(executor, eq(advances.status, status), limit);
}

export async function findAdvance(
  executor: Executor,
  advanceId: string,
): Promise<Advance | null> {
  const [advance] = await selectAdvances(
    executor,
    eq(advances.id, advanceId),
    1,
  );
  return advance ?? null;
}

export async function countAdvances(
  executor: Executor,
): Promise<Record<AdvanceStatus, number>> {
  const counts = { pending_acceptance: 0, active: 0, settled: 0 };
  const rows = await executor
    .select({ status: advances.status, rowCount: count() })
    .from(advances)
    .groupBy(advances.status);
  for (const { status, rowCount } of rows) counts[status] = rowCount;
  return counts;
}

/** Returns a look-up by ID for `advanceIds`. It throws for an advance that is not stored. */
export async function readAdvanceContexts(
  executor: Executor,
  advanceIds: string[],
): Promise<(advanceId: string) => AdvanceContext> {
  const rows = await executor
    .select({
      id: advances.id,
      status: advances.status,
      currency: advances.currency,
      currencyExponent: advances.currencyExponent,
    })
    .from(advances)
    .where(inArray(advances.id, [...new Set(advanceIds)]));
  const contexts = new Map(rows.map((row) => [row.id, row]));

  return (advanceId) => {
    const context = contexts.get(advanceId);
    if (!context) throw new Error(`No advance is stored with ID ${advanceId}`);
    return context;
  };
}
