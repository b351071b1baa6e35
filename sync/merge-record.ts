import type { Expense } from "@/api/generated/types.gen";
import { isRecordLocked } from "@/db/expense-view";
import { findItem } from "@/db/outbox";
import type { ExpenseState } from "@/db/schema";

import { addItem, removeItems } from "./outbox-items";

type CreateUuid = () => string;

function needsExtraction({ record, extractResponse }: ExpenseState): boolean {
  if (extractResponse) return false;
  return (
    !record ||
    (record.status === "draft" &&
      !record.extraction &&
      record.extractionError !== "no_invoice")
  );
}

/** The server has the document, so extraction is next. */
export function completeUpload(
  state: ExpenseState,
  createUuid: CreateUuid,
): ExpenseState {
  const uploadedState = removeItems(state, "upload");
  return needsExtraction(state)
    ? addItem(uploadedState, { id: createUuid(), kind: "extract" })
    : uploadedState;
}

/** Creates the state of an expense that another installation captured. */
export function restoreExpense(
  record: Expense,
  createUuid: CreateUuid,
): ExpenseState {
  const state: ExpenseState = {
    id: record.id,
    advanceId: record.advanceId,
    createdAt: Date.parse(record.createdAt),
    isDeleted: record.deletedAt !== null,
    record,
    extractResponse: null,
    document: null,
    items: [],
  };
  if (state.isDeleted || !needsExtraction(state)) return state;

  // Only a phone's request starts extraction, and the capturing phone may be gone.
  const failure = record.extractionError && {
    status: "refused" as const,
    lastError: { code: record.extractionError },
  };
  return addItem(state, { id: createUuid(), kind: "extract", ...failure });
}

/** Stores `record` and removes the items that it shows done. Returns `state` itself for an older record. */
export function mergeRecord(
  state: ExpenseState,
  record: Expense,
  createUuid: CreateUuid,
): ExpenseState {
  if (
    state.record &&
    Date.parse(record.updatedAt) <= Date.parse(state.record.updatedAt)
  )
    return state;

  let next: ExpenseState = {
    ...state,
    record,
    extractResponse: record.extraction ? null : state.extractResponse,
  };
  if (record.deletedAt !== null) return { ...next, isDeleted: true, items: [] };
  if (next.isDeleted) {
    // An upload that timed out can reach the server after the delete was answered with 404.
    return findItem(next, "delete")
      ? next
      : addItem(next, { id: createUuid(), kind: "delete" });
  }

  if (isRecordLocked(record)) next = { ...next, items: [] };
  if (findItem(next, "submit")?.id === record.submissionId)
    next = removeItems(next, "submit");
  if (findItem(next, "upload")) next = completeUpload(next, createUuid);
  if (!needsExtraction(next)) next = removeItems(next, "extract");
  return adoptRecordAdvance(next);
}

/** Without an unsent save or submit, the record decides the advance of the expense. */
export function adoptRecordAdvance(state: ExpenseState): ExpenseState {
  return state.record && !findItem(state, "save", "submit")
    ? { ...state, advanceId: state.record.advanceId }
    : state;
}

/** Whether a submit from another phone made the unsent values in `previous` obsolete. */
export function hasDroppedChanges(
  previous: ExpenseState,
  next: ExpenseState,
): boolean {
  const item = findItem(previous, "save", "submit");
  return (
    item !== undefined &&
    isRecordLocked(next.record) &&
    item.id !== next.record?.submissionId
  );
}
