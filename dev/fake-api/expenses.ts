import type {
  Advance,
  Document,
  Expense,
  ExpenseSaveRequest,
  ExpenseSubmitRequest,
  Extraction,
  MimeType,
  SubmitResult,
} from "@/api/generated/types.gen";
import type { Clock } from "@/device/clock";
import { getExcessMinor } from "@/libs/balance";
import { toCalendarDate } from "@/libs/dates";
import {
  EMPTY_EXPENSE_FIELDS,
  getEditedFields,
  getPrefilledFields,
} from "@/libs/expense-fields";
import { validateExpense } from "@/libs/expense-validation";

import { getActiveAdvance } from "./advances";
import { buildExtraction, type FileResult } from "./canned-results";
import { FakeApiError, getRecord, recordChange, type Account } from "./store";

export type Upload = {
  documentId: string;
  expenseId: string;
  advanceId: string;
  name: string;
  bytes: ArrayBuffer;
};

function getUndeletedExpense(account: Account, expenseId: string): Expense {
  const expense = getRecord(account.expenses, expenseId);
  if (expense.deletedAt) throw new FakeApiError(410, "expense_deleted");
  return expense;
}

function checkUnlocked({ status }: Expense): void {
  if (status === "submitted" || status === "approved")
    throw new FakeApiError(409, "expense_locked");
}

function mergeRequest(
  expense: Expense,
  advance: Advance,
  request: ExpenseSaveRequest,
): Expense {
  const merged = { ...expense, ...EMPTY_EXPENSE_FIELDS, ...request };
  const prefilledFields = getPrefilledFields(expense.extraction, advance);
  return { ...merged, editedFields: getEditedFields(merged, prefilledFields) };
}

export function uploadDocument(
  clock: Clock,
  account: Account,
  upload: Upload,
  result: FileResult,
): Document {
  const { documentId, expenseId, advanceId, name, bytes } = upload;
  if (account.expenses.has(expenseId)) {
    const { document } = getUndeletedExpense(account, expenseId);
    const storedBytes = getRecord(account.uploadsByExpenseId, expenseId).bytes;
    if (
      document.id === documentId &&
      Buffer.from(bytes).equals(Buffer.from(storedBytes))
    )
      return document;
    throw new FakeApiError(409, "document_conflict");
  }
  if (result.uploadError) throw new FakeApiError(422, result.uploadError);
  if (!getRecord(account.advances, advanceId).acceptedAt)
    throw new FakeApiError(409, "advance_not_active");

  const mimeType: MimeType = name.endsWith(".pdf")
    ? "application/pdf"
    : "image/jpeg";
  const document = {
    id: documentId,
    expenseId,
    mimeType,
    sizeBytes: bytes.byteLength,
    storageKey: documentId,
    pages: result.pageCount ?? 1,
  };
  const createdAt = recordChange(clock, account);
  account.uploadsByExpenseId.set(expenseId, { name, bytes });
  account.expenses.set(expenseId, {
    ...EMPTY_EXPENSE_FIELDS,
    id: expenseId,
    advanceId,
    status: "draft",
    documentId,
    document,
    editedFields: [],
    extraction: null,
    extractionError: null,
    submissionId: null,
    rejectionReason: null,
    submittedAt: null,
    decidedAt: null,
    createdAt,
    updatedAt: createdAt,
    deletedAt: null,
  });
  return document;
}

export function runExtraction(
  clock: Clock,
  account: Account,
  expense: Expense,
  result: FileResult,
): void {
  expense.extractionError = result.extractionError ?? null;
  expense.extraction = result.extractionError
    ? null
    : buildExtraction(clock, expense.id, result.extraction);
  expense.updatedAt = recordChange(clock, account);
}

export function extractExpense(
  clock: Clock,
  account: Account,
  expenseId: string,
  result: FileResult,
): Extraction {
  const expense = getUndeletedExpense(account, expenseId);
  if (!expense.extraction) runExtraction(clock, account, expense, result);
  if (expense.extraction) return expense.extraction;
  throw new FakeApiError(422, expense.extractionError ?? "extraction_failed");
}

export function saveExpense(
  clock: Clock,
  account: Account,
  expenseId: string,
  request: ExpenseSaveRequest,
): Expense {
  const expense = getUndeletedExpense(account, expenseId);
  checkUnlocked(expense);
  const advance = getActiveAdvance(account, request.advanceId);
  Object.assign(expense, mergeRequest(expense, advance, request));
  expense.updatedAt = recordChange(clock, account);
  return expense;
}

export function submitExpense(
  clock: Clock,
  account: Account,
  expenseId: string,
  request: ExpenseSubmitRequest,
): SubmitResult {
  const expense = getUndeletedExpense(account, expenseId);
  if (account.submissionIds.has(request.submissionId)) {
    return { expense, advance: getRecord(account.advances, expense.advanceId) };
  }
  checkUnlocked(expense);
  const advance = getActiveAdvance(account, request.advanceId);

  const submitted = mergeRequest(expense, advance, request);
  const fields = validateExpense(
    submitted,
    submitted.editedFields,
    toCalendarDate(clock.now()),
  );
  if (Object.keys(fields).length > 0)
    throw new FakeApiError(422, "validation_failed", { fields });
  const totalMinor = submitted.totalMinor ?? 0;
  const excessMinor = getExcessMinor(advance, totalMinor);
  if (excessMinor > 0)
    throw new FakeApiError(409, "exceeds_available", { excessMinor });

  const updatedAt = recordChange(clock, account);
  account.submissionIds.add(request.submissionId);
  Object.assign(expense, submitted, {
    status: "submitted",
    rejectionReason: null,
    decidedAt: null,
    submittedAt: updatedAt,
    updatedAt,
  });
  advance.pendingMinor += totalMinor;
  advance.updatedAt = updatedAt;
  return { expense, advance };
}

export function deleteExpense(
  clock: Clock,
  account: Account,
  expenseId: string,
): void {
  const expense = getRecord(account.expenses, expenseId);
  if (expense.deletedAt) return;
  checkUnlocked(expense);
  expense.updatedAt = recordChange(clock, account);
  expense.deletedAt = expense.updatedAt;
}
