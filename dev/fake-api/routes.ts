import type { Clock } from "@/device/clock";

import { acceptAdvance } from "./advances";
import { findSessionAccount, requestCode, verifyCode } from "./auth";
import type { FileResult } from "./canned-results";
import {
  deleteExpense,
  extractExpense,
  saveExpense,
  submitExpense,
  uploadDocument,
} from "./expenses";
import {
  FakeApiError,
  getRecord,
  listChangedRecords,
  type Account,
  type FakeResponse,
  type Store,
} from "./store";

const EXPENSE_PAGE_SIZE = 500;

export type Route =
  | "POST /auth/code"
  | "POST /auth/verify"
  | "POST /auth/logout"
  | "GET /me"
  | "PATCH /me"
  | "GET /advances"
  | "POST /advances/:id/accept"
  | "GET /expenses"
  | "PUT /expenses/:id"
  | "DELETE /expenses/:id"
  | "POST /expenses/:id/extract"
  | "POST /expenses/:id/submit"
  | "POST /documents"
  | "GET /documents/:id/file"
  | "GET /documents/:id/pages/:pageNumber";

export type FakeRequest = {
  route: Route;
  /** The `:id` segment of the path. */
  id: string;
  token: string;
  since?: string;
  /** The parsed JSON body, or the `Upload` of a multipart body. */
  body: ReturnType<typeof JSON.parse>;
};

function getDocumentResponse(
  account: Account,
  { route, id }: FakeRequest,
): FakeResponse {
  const expense = [...account.expenses.values()].find(
    ({ documentId }) => documentId === id,
  );
  if (!expense || expense.deletedAt) throw new FakeApiError(404, "not_found");
  return {
    status: 200,
    data: getRecord(account.uploadsByExpenseId, expense.id).bytes,
    contentType:
      route === "GET /documents/:id/file"
        ? expense.document.mimeType
        : "image/jpeg",
  };
}

function handleEmployeeRequest(
  clock: Clock,
  account: Account,
  request: FakeRequest,
  getFileResult: (fileName: string) => FileResult,
): FakeResponse | null {
  const { id, body, since } = request;
  switch (request.route) {
    case "GET /me":
    case "PATCH /me":
      return { status: 200, data: Object.assign(account.employee, body) };
    case "GET /advances":
      return { status: 200, data: listChangedRecords(account.advances, since) };
    case "POST /advances/:id/accept":
      return {
        status: 200,
        data: acceptAdvance(clock, account, id, body.termsVersion),
      };
    case "GET /expenses":
      return {
        status: 200,
        data: listChangedRecords(account.expenses, since).slice(
          0,
          EXPENSE_PAGE_SIZE,
        ),
      };
    case "PUT /expenses/:id":
      return { status: 200, data: saveExpense(clock, account, id, body) };
    case "DELETE /expenses/:id":
      deleteExpense(clock, account, id);
      return { status: 204 };
    case "POST /expenses/:id/extract": {
      const result = getFileResult(
        getRecord(account.uploadsByExpenseId, id).name,
      );
      if (result.isExtractionTimingOut) return null;
      return { status: 200, data: extractExpense(clock, account, id, result) };
    }
    case "POST /expenses/:id/submit":
      return { status: 200, data: submitExpense(clock, account, id, body) };
    case "POST /documents":
      return {
        status: 201,
        data: uploadDocument(clock, account, body, getFileResult(body.name)),
      };
    case "GET /documents/:id/file":
    case "GET /documents/:id/pages/:pageNumber":
      return getDocumentResponse(account, request);
    default:
      throw new FakeApiError(404, "not_found");
  }
}

/** Returns the response, or null for a request that is never answered. */
export function handleRequest(
  store: Store,
  request: FakeRequest,
  getFileResult: (fileName: string) => FileResult,
): FakeResponse | null {
  try {
    if (request.route === "POST /auth/code")
      return { status: 200, data: requestCode(store, request.body.identifier) };
    if (request.route === "POST /auth/verify")
      return { status: 200, data: verifyCode(store, request.body) };

    const account = findSessionAccount(store, request.token);
    if (!account) throw new FakeApiError(401, "unauthorized");
    if (request.route === "POST /auth/logout") {
      store.sessionsByToken.delete(request.token);
      return { status: 204 };
    }
    return handleEmployeeRequest(store.clock, account, request, getFileResult);
  } catch (error) {
    if (error instanceof FakeApiError) return error.response;
    throw error;
  }
}
