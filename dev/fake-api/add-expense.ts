import { randomUUID } from "node:crypto";

import type { Expense, ExpenseStatus } from "@/api/generated/types.gen";
import {
  getEditedFields,
  getPrefilledFields,
  type ExpenseFields,
} from "@/libs/expense-fields";

import type { FileResult } from "./canned-results";
import {
  runExtraction,
  saveExpense,
  submitExpense,
  uploadDocument,
} from "./expenses";
import { createFakeFinance, getOwner } from "./finance";
import { getRecord, type Store } from "./store";

export type ExpenseOptions = Pick<
  FileResult,
  "extraction" | "extractionError" | "pageCount"
> & {
  advanceId: string;
  /** Default: "draft", which is ready for review unless `fields` is given. */
  status?: ExpenseStatus;
  /** What the employee typed over the prefilled values. */
  fields?: Partial<ExpenseFields>;
  fileName?: string;
  rejectionReason?: string;
};

/** Takes an expense through the steps up to `status`, as another phone and the back office would. */
export function addExpense(store: Store, options: ExpenseOptions): Expense {
  const { advanceId, status = "draft", fileName = "receipt.jpg" } = options;
  const { clock } = store;
  const account = getOwner(store, advanceId);
  const expenseId = randomUUID();
  const bytes = Uint8Array.from(Buffer.from(fileName)).buffer;
  uploadDocument(
    clock,
    account,
    { documentId: randomUUID(), expenseId, advanceId, name: fileName, bytes },
    options,
  );
  const expense = getRecord(account.expenses, expenseId);
  runExtraction(clock, account, expense, options);

  const prefilledFields = getPrefilledFields(
    expense.extraction,
    getRecord(account.advances, advanceId),
  );
  const fields = { ...prefilledFields, ...options.fields };
  const isEdited = getEditedFields(fields, prefilledFields).length > 0;
  const request = {
    advanceId,
    category: "materials" as const,
    correctionNote: isEdited ? "Corrected from the paper receipt" : null,
    ...fields,
  };
  if (status !== "draft") {
    submitExpense(clock, account, expenseId, {
      ...request,
      submissionId: randomUUID(),
    });
  } else if (options.fields) {
    saveExpense(clock, account, expenseId, request);
  }

  const finance = createFakeFinance(store);
  if (status === "approved") finance.approveExpense(expenseId);
  if (status === "rejected")
    finance.rejectExpense(
      expenseId,
      options.rejectionReason ?? "The total is not legible",
    );
  return { ...expense };
}
