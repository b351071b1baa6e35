import { randomUUID } from "node:crypto";

import type { Browser } from "@playwright/test";
import type { AxiosInstance } from "axios";

import type {
  Advance,
  AdvanceStatus,
  Category,
  ExpenseStatus,
} from "@/api/generated/types.gen";
import { getEditedFields, getPrefilledFields } from "@/libs/expense-fields";

import { getPrintedFields, type Receipt } from "../samples/receipts";
import { renderReceipt } from "../samples/render-receipt";
import {
  createEmployeeClient,
  uploadReceipt,
  waitForExtraction,
} from "../stack/employee-client";
import type { EmployeeInput, FinanceClient } from "../stack/finance-client";
import type { MessageSink } from "../stack/message-sink";

const REJECTION_REASON = "State which delivery this trip was for.";

export type ExpenseSeed = {
  status: ExpenseStatus;
  category: Category;
  receipt: Receipt;
};

export type AdvanceSeed = Pick<
  Advance,
  "reference" | "projectName" | "budgetMinor" | "termsText"
> & {
  status: AdvanceStatus;
  currency?: string;
  expenses?: ExpenseSeed[];
};

export type EmployeeSeed = { employee: EmployeeInput; advances: AdvanceSeed[] };

export type SeedContext = {
  apiUrl: string;
  browser: Browser;
  finance: FinanceClient;
  messageSink: MessageSink;
};

type EmployeeContext = SeedContext & {
  employeeNo: string;
  httpClient: AxiosInstance;
};

export type SeededAdvance = { advanceId: string; expenseIds: string[] };

async function seedExpense(
  { browser, finance, httpClient }: EmployeeContext,
  advance: Advance,
  { status, category, receipt }: ExpenseSeed,
): Promise<string> {
  const file = await renderReceipt(browser, receipt);
  const expenseId = await uploadReceipt(httpClient, advance.id, file);
  const extraction = await waitForExtraction(httpClient, expenseId);
  if (status === "draft") return expenseId;

  const fields = getPrintedFields(receipt);
  const editedFields = getEditedFields(
    fields,
    getPrefilledFields(extraction, advance),
  );
  await httpClient.post(`/expenses/${expenseId}/submit`, {
    ...fields,
    category,
    correctionNote:
      editedFields.length > 0 ? "Corrected from the paper receipt" : null,
    advanceId: advance.id,
    submissionId: randomUUID(),
  });
  if (status === "approved") await finance.approveExpense(expenseId);
  if (status === "rejected")
    await finance.rejectExpense(expenseId, REJECTION_REASON);
  return expenseId;
}

async function seedAdvance(
  context: EmployeeContext,
  { status, currency = "SAR", expenses = [], ...fields }: AdvanceSeed,
): Promise<SeededAdvance> {
  const { employeeNo, finance, httpClient } = context;
  const advance = await finance.assignAdvance({
    ...fields,
    currency,
    employeeNo,
  });
  if (status !== "pending_acceptance") {
    await httpClient.post(`/advances/${advance.id}/accept`, {
      termsVersion: advance.termsVersion,
    });
  }
  const expenseIds: string[] = [];
  for (const expense of expenses) {
    expenseIds.push(await seedExpense(context, advance, expense));
  }
  if (status === "settled") await finance.settleAdvance(advance.id);
  return { advanceId: advance.id, expenseIds };
}

/** Creates an employee and their history through the HTTP API, as the app and the back office would. */
export async function seedEmployee(
  context: SeedContext,
  { employee, advances }: EmployeeSeed,
): Promise<SeededAdvance[]> {
  await context.finance.addEmployee(employee);
  const httpClient = await createEmployeeClient(context, employee.email);
  const employeeContext = {
    ...context,
    httpClient,
    employeeNo: employee.employeeNo,
  };
  const seededAdvances: SeededAdvance[] = [];
  for (const advance of advances) {
    seededAdvances.push(await seedAdvance(employeeContext, advance));
  }
  return seededAdvances;
}
