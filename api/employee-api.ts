import type {
  Advance,
  Document,
  Employee,
  Expense,
  ExpenseSaveRequest,
  ExpenseSubmitRequest,
  Extraction,
  SubmitResult,
} from "@/api/generated/types.gen";

import { ApiError } from "./errors";
import {
  expectProperty,
  sendRequest,
  type ApiRequest,
  type Transport,
} from "./request";

export const EXPENSE_PAGE_SIZE = 500;

type DocumentUpload = {
  documentId: string;
  expenseId: string;
  advanceId: string;
  file: Blob;
};

export interface EmployeeApi {
  updateProfile(
    changes: Partial<Pick<Employee, "locale" | "biometricEnabled">>,
  ): Promise<Employee>;
  listAdvances(since?: string): Promise<Advance[]>;
  acceptTerms(advanceId: string, termsVersion: number): Promise<Advance>;
  listExpenses(since?: string): Promise<Expense[]>;
  uploadDocument(
    upload: DocumentUpload,
    options: Pick<ApiRequest, "signal" | "onProgress">,
  ): Promise<Document>;
  /** Downloads the image of a PDF page, or without `pageNumber` the uploaded photo. */
  downloadImage(documentId: string, pageNumber?: number): Promise<ArrayBuffer>;
  /** Rejects with `timeout` if the job is still running. */
  extractExpense(expenseId: string, signal: AbortSignal): Promise<Extraction>;
  saveExpense(expenseId: string, body: ExpenseSaveRequest): Promise<Expense>;
  submitExpense(
    expenseId: string,
    body: ExpenseSubmitRequest,
  ): Promise<SubmitResult>;
  deleteExpense(expenseId: string): Promise<void>;
}

type Credentials = {
  token: string;
  /** Aborts the requests that have no signal of their own. */
  signal: AbortSignal;
  onUnauthorized: () => void;
};

function createUploadForm({ file, ...identifiers }: DocumentUpload): FormData {
  const form = new FormData();
  Object.entries(identifiers).forEach(([name, value]) =>
    form.append(name, value),
  );
  form.append("file", file);
  return form;
}

const isList: ApiRequest["isExpectedResponse"] = ({ data }) =>
  Array.isArray(data);

export function createEmployeeApi(
  transport: Transport,
  credentials: Credentials,
): EmployeeApi {
  async function callRoute<Body>(request: ApiRequest): Promise<Body> {
    try {
      const response = await sendRequest<Body>(transport, {
        signal: credentials.signal,
        ...request,
        headers: { Authorization: `Bearer ${credentials.token}` },
      });
      if (response.status === 202) throw new ApiError("timeout");
      return response.data;
    } catch (error) {
      if (error instanceof ApiError && error.status === 401)
        credentials.onUnauthorized();
      throw error;
    }
  }

  return {
    updateProfile: (data) =>
      callRoute({
        method: "PATCH",
        url: "/me",
        data,
        isExpectedResponse: expectProperty<Employee>("employeeNo"),
      }),
    listAdvances: (since) =>
      callRoute({
        url: "/advances",
        params: { since },
        isExpectedResponse: isList,
      }),
    acceptTerms: (advanceId, termsVersion) =>
      callRoute({
        method: "POST",
        url: `/advances/${advanceId}/accept`,
        data: { termsVersion },
        isExpectedResponse: expectProperty<Advance>("termsVersion"),
      }),
    listExpenses: (since) =>
      callRoute({
        url: "/expenses",
        params: { since },
        isExpectedResponse: isList,
      }),
    uploadDocument: (upload, options) =>
      callRoute({
        ...options,
        method: "POST",
        url: "/documents",
        data: createUploadForm(upload),
        isExpectedResponse: expectProperty<Document>("pages"),
      }),
    downloadImage: (documentId, pageNumber) =>
      callRoute({
        url: `/documents/${documentId}/${pageNumber ? `pages/${pageNumber}` : "file"}`,
        responseType: "arraybuffer",
        isExpectedResponse: ({ headers }) =>
          String(headers["content-type"]).startsWith("image/"),
      }),
    extractExpense: (expenseId, signal) =>
      callRoute({
        method: "POST",
        url: `/expenses/${expenseId}/extract`,
        signal,
        isExpectedResponse: (response) =>
          response.status === 202 ||
          expectProperty<Extraction>("confidence")(response),
      }),
    saveExpense: (expenseId, data) =>
      callRoute({
        method: "PUT",
        url: `/expenses/${expenseId}`,
        data,
        isExpectedResponse: expectProperty<Expense>("advanceId"),
      }),
    submitExpense: (expenseId, data) =>
      callRoute({
        method: "POST",
        url: `/expenses/${expenseId}/submit`,
        data,
        isExpectedResponse: expectProperty<SubmitResult>("expense"),
      }),
    deleteExpense: (expenseId) =>
      callRoute({
        method: "DELETE",
        url: `/expenses/${expenseId}`,
        isExpectedResponse: ({ status }) => status === 204,
      }),
  };
}
