import type { EmployeeApi } from "@/api/employee-api";
import type { Employee } from "@/api/generated/types.gen";
import type { Database } from "@/db/database";
import type { Settings } from "@/db/key-values";
import type { Services } from "@/device/services";

export type SyncServices = Pick<
  Services,
  | "appState"
  | "clock"
  | "createSocket"
  | "createUuid"
  | "files"
  | "httpClient"
  | "network"
  | "secureStore"
  | "sqlConnection"
>;

export type SessionState = {
  /** `expired` keeps the employee's data until the next sign-in. */
  status: "signed_out" | "signed_in" | "expired";
  employee: Employee | null;
  expiresAt: string | null;
  isRenewalDue: boolean;
};

export type SyncStatus = {
  isOnline: boolean;
  lastSyncAt: number | null;
  /** The last pull failed, or the current one is slow. */
  isStale: boolean;
};

/** The server kept its own version of an expense, and an unsent change was dropped. */
export type Notice = { code: "expense_locked"; expenseId: string };

export interface SyncCallbacks {
  /** A committed transaction changed an advance or an expense. */
  onDataChange(): void;
  onSessionChange(session: SessionState): void;
  onSettingsChange(settings: Settings): void;
  onStatusChange(changes: Partial<SyncStatus>): void;
  /** `fraction` is null once the upload has ended. */
  onUploadProgress(expenseId: string, fraction: number | null): void;
  onNotice(notice: Notice): void;
  /** Background work failed for a reason other than the network. */
  onError(error: unknown): void;
}

export type SyncContext = SyncServices & {
  database: Database;
  callbacks: SyncCallbacks;
};

/** The context of one session. `signal` aborts when the session or the engine ends. */
export type SessionContext = SyncContext & {
  api: EmployeeApi;
  signal: AbortSignal;
  isOnline: () => boolean;
};
