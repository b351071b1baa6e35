import type {
  Advance,
  Employee,
  ErrorCode,
  ErrorResponse,
  Expense,
} from "@/api/generated/types.gen";
import type { Clock } from "@/device/clock";

export type FakeResponse = {
  status: number;
  data?: unknown;
  contentType?: string;
};

export class FakeApiError extends Error {
  readonly response: FakeResponse;

  constructor(
    status: number,
    code: ErrorCode,
    details: Partial<ErrorResponse> = {},
  ) {
    super(code);
    this.response = { status, data: { code, message: code, ...details } };
  }
}

/** One employee's records. */
export type Account = {
  employee: Employee;
  advances: Map<string, Advance>;
  expenses: Map<string, Expense>;
  uploadsByExpenseId: Map<string, { name: string; bytes: ArrayBuffer }>;
  submissionIds: Set<string>;
  lastChangeMs: number;
  signIn: {
    code: string | null;
    resendAtMs: number;
    failureCount: number;
    unlockAtMs: number;
  };
  changeListeners: Set<() => void>;
};

export type Store = {
  clock: Clock;
  accounts: Account[];
  sessionsByToken: Map<string, { account: Account; expiresAtMs: number }>;
};

export function getRecord<T>(records: Map<string, T>, id: string): T {
  const record = records.get(id);
  if (!record) throw new FakeApiError(404, "not_found");
  return record;
}

/** Returns a timestamp after the account's previous one, and notifies its sockets. */
export function recordChange(clock: Clock, account: Account): string {
  account.lastChangeMs = Math.max(clock.now(), account.lastChangeMs + 1);
  account.changeListeners.forEach((listener) => listener());
  return new Date(account.lastChangeMs).toISOString();
}

export function listChangedRecords<T extends { updatedAt: string }>(
  records: Map<string, T>,
  since: string | null | undefined,
): T[] {
  // Every timestamp comes from `toISOString`, so text order is time order.
  return [...records.values()]
    .filter(({ updatedAt }) => updatedAt > (since ?? ""))
    .sort((first, second) => (first.updatedAt < second.updatedAt ? -1 : 1));
}
