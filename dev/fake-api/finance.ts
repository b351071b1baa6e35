import { randomUUID } from "node:crypto";

import type { Advance, Employee, Expense } from "@/api/generated/types.gen";

import { createSignInState } from "./auth";
import {
  FakeApiError,
  getRecord,
  recordChange,
  type Account,
  type Store,
} from "./store";

type AdvanceChanges = Partial<
  Pick<Advance, "projectName" | "budgetMinor" | "termsText">
>;

/** The back office's actions. They take effect at once and notify open sockets. */
export type FakeFinance = {
  addEmployee: (overrides?: Partial<Employee>) => Employee;
  /** Assigns to the first employee unless `employeeNo` is given. Pass `status: "active"` to skip acceptance. */
  assignAdvance: (
    overrides?: Partial<Advance> & { employeeNo?: string },
  ) => Advance;
  updateAdvance: (advanceId: string, changes: AdvanceChanges) => void;
  settleAdvance: (advanceId: string) => void;
  approveExpense: (expenseId: string) => void;
  rejectExpense: (expenseId: string, reason: string) => void;
};

/** Returns the account that owns the advance or expense `recordId`. */
export function getOwner(store: Store, recordId: string): Account {
  const owner = store.accounts.find(
    ({ advances, expenses }) =>
      advances.has(recordId) || expenses.has(recordId),
  );
  if (!owner) throw new FakeApiError(404, "not_found");
  return owner;
}

function getCurrencyExponent(currency: string): number {
  const format = new Intl.NumberFormat("en", { style: "currency", currency });
  return format.resolvedOptions().maximumFractionDigits ?? 2;
}

export function createFakeFinance(store: Store): FakeFinance {
  const { clock, accounts } = store;

  function decideExpense(
    expenseId: string,
    decision: Pick<Expense, "status" | "rejectionReason">,
  ): void {
    const account = getOwner(store, expenseId);
    const expense = getRecord(account.expenses, expenseId);
    if (expense.status !== "submitted")
      throw new FakeApiError(409, "already_decided");
    const advance = getRecord(account.advances, expense.advanceId);
    const totalMinor = expense.totalMinor ?? 0;
    const updatedAt = recordChange(clock, account);
    Object.assign(expense, decision, { decidedAt: updatedAt, updatedAt });
    advance.pendingMinor -= totalMinor;
    if (decision.status === "approved") advance.approvedMinor += totalMinor;
    advance.updatedAt = updatedAt;
  }

  return {
    addEmployee(overrides) {
      const employee: Employee = {
        id: randomUUID(),
        employeeNo: String(1001 + accounts.length),
        fullName: "Khalid Al-Otaibi",
        email: "khalid@example.com",
        phone: null,
        locale: "system",
        biometricEnabled: false,
        ...overrides,
      };
      accounts.push({
        employee,
        advances: new Map(),
        expenses: new Map(),
        uploadsByExpenseId: new Map(),
        submissionIds: new Set(),
        lastChangeMs: 0,
        signIn: createSignInState(),
        changeListeners: new Set(),
      });
      return { ...employee };
    },
    assignAdvance({ employeeNo, currency = "SAR", ...overrides } = {}) {
      const account = accounts.find(
        ({ employee }) => !employeeNo || employee.employeeNo === employeeNo,
      );
      if (!account) throw new FakeApiError(404, "not_found");
      const assignedAt = recordChange(clock, account);
      const advance: Advance = {
        id: randomUUID(),
        reference: `ADV-${1001 + account.advances.size}`,
        projectName: "Al Narjis School Complex",
        budgetMinor: 500_000,
        currency,
        currencyExponent: getCurrencyExponent(currency),
        status: "pending_acceptance",
        termsText: "Spend this advance on its project only.",
        termsVersion: 1,
        approvedMinor: 0,
        pendingMinor: 0,
        refundDueMinor: null,
        assignedAt,
        acceptedAt: overrides.status === "active" ? assignedAt : null,
        settledAt: null,
        updatedAt: assignedAt,
        ...overrides,
      };
      account.advances.set(advance.id, advance);
      return { ...advance };
    },
    updateAdvance(advanceId, changes) {
      const account = getOwner(store, advanceId);
      const advance = getRecord(account.advances, advanceId);
      const changed = { ...advance, ...changes };
      const hasNewTerms = changed.termsText !== advance.termsText;
      if (advance.status === "settled")
        throw new FakeApiError(409, "advance_not_active");
      if (advance.acceptedAt && hasNewTerms)
        throw new FakeApiError(409, "terms_accepted");
      if (changed.budgetMinor < advance.approvedMinor + advance.pendingMinor) {
        throw new FakeApiError(409, "budget_below_spend");
      }
      if (
        !advance.acceptedAt &&
        (hasNewTerms || changed.budgetMinor !== advance.budgetMinor)
      ) {
        changed.termsVersion += 1;
      }
      Object.assign(advance, changed, {
        updatedAt: recordChange(clock, account),
      });
    },
    settleAdvance(advanceId) {
      const account = getOwner(store, advanceId);
      const advance = getRecord(account.advances, advanceId);
      if (advance.pendingMinor > 0)
        throw new FakeApiError(409, "pending_expenses");
      advance.status = "settled";
      advance.refundDueMinor = advance.acceptedAt
        ? advance.budgetMinor - advance.approvedMinor
        : null;
      advance.updatedAt = recordChange(clock, account);
      advance.settledAt ??= advance.updatedAt;
    },
    approveExpense: (expenseId) =>
      decideExpense(expenseId, { status: "approved", rejectionReason: null }),
    rejectExpense: (expenseId, rejectionReason) =>
      decideExpense(expenseId, { status: "rejected", rejectionReason }),
  };
}
