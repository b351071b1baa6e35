import { create as createAxios } from "axios";

import type {
  Advance,
  AdvanceAssignRequest,
  AdvanceUpdateRequest,
  EmployeeSaveRequest,
  FinanceAdvance,
  FinanceExpense,
} from "@/api/generated/types.gen";

export type EmployeeInput = EmployeeSaveRequest & { employeeNo: string };

/** The calls that the company's back office makes. */
export type FinanceClient = {
  addEmployee: (employee: EmployeeInput) => Promise<void>;
  assignAdvance: (advance: AdvanceAssignRequest) => Promise<Advance>;
  getAdvance: (advanceId: string) => Promise<FinanceAdvance>;
  updateAdvance: (
    advanceId: string,
    changes: AdvanceUpdateRequest,
  ) => Promise<void>;
  settleAdvance: (advanceId: string) => Promise<void>;
  listPendingExpenses: () => Promise<FinanceExpense[]>;
  approveExpense: (expenseId: string) => Promise<void>;
  rejectExpense: (expenseId: string, reason: string) => Promise<void>;
};

export function createFinanceClient(
  apiUrl: string,
  financeKey: string,
): FinanceClient {
  const httpClient = createAxios({
    baseURL: `${apiUrl}/finance`,
    headers: { Authorization: `Bearer ${financeKey}` },
  });

  async function getSubmissionId(expenseId: string): Promise<string> {
    const { data } = await httpClient.get<FinanceExpense>(
      `/expenses/${expenseId}`,
    );
    return data.submissionId;
  }

  return {
    async addEmployee({ employeeNo, ...employee }) {
      await httpClient.put(`/employees/${employeeNo}`, employee);
    },
    async assignAdvance(advance) {
      return (await httpClient.post("/advances", advance)).data;
    },
    async getAdvance(advanceId) {
      return (await httpClient.get(`/advances/${advanceId}`)).data;
    },
    async updateAdvance(advanceId, changes) {
      await httpClient.patch(`/advances/${advanceId}`, changes);
    },
    async settleAdvance(advanceId) {
      await httpClient.post(`/advances/${advanceId}/settle`);
    },
    async listPendingExpenses() {
      const params = { status: "submitted", limit: 500 };
      return (await httpClient.get("/expenses", { params })).data.items;
    },
    async approveExpense(expenseId) {
      const submissionId = await getSubmissionId(expenseId);
      await httpClient.post(`/expenses/${expenseId}/approve`, { submissionId });
    },
    async rejectExpense(expenseId, reason) {
      const submissionId = await getSubmissionId(expenseId);
      await httpClient.post(`/expenses/${expenseId}/reject`, {
        submissionId,
        reason,
      });
    },
  };
}
