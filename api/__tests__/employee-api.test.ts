import {
  AxiosError,
  CanceledError,
  create,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from "axios";

import { createFakeClock } from "@/dev/fakes/clock";
import { EMPTY_EXPENSE_FIELDS } from "@/libs/expense-fields";

import { createEmployeeApi, type EmployeeApi } from "../employee-api";

const BODY = {
  ...EMPTY_EXPENSE_FIELDS,
  advanceId: "advance",
  submissionId: "submission",
};
const UPLOAD = {
  documentId: "document",
  expenseId: "expense",
  advanceId: "advance",
  file: new Blob(["photo"]),
};
const PORTAL_PAGE = {
  data: "<html>Sign in to the Wi-Fi</html>",
  headers: { "content-type": "text/html" },
};
const { signal } = new AbortController();

const ROUTES: Record<string, (api: EmployeeApi) => Promise<unknown>> = {
  listAdvances: (api) => api.listAdvances(),
  listExpenses: (api) => api.listExpenses(),
  acceptTerms: (api) => api.acceptTerms("advance", 1),
  uploadDocument: (api) => api.uploadDocument(UPLOAD, {}),
  downloadImage: (api) => api.downloadImage("document"),
  extractExpense: (api) => api.extractExpense("expense", signal),
  saveExpense: (api) => api.saveExpense("expense", BODY),
  submitExpense: (api) => api.submitExpense("expense", BODY),
  deleteExpense: (api) => api.deleteExpense("expense"),
};

/** Starts `callRoute`, and returns the controls of its request once that is in flight. */
async function startRequest(callRoute: (api: EmployeeApi) => Promise<unknown>) {
  const clock = createFakeClock();
  const onUnauthorized = jest.fn();
  let result!: Promise<unknown>;
  const request = await new Promise<{
    config: InternalAxiosRequestConfig;
    sendResponse: (response: Partial<AxiosResponse>) => void;
    dropConnection: () => void;
  }>((resolveRequest) => {
    const httpClient = create({
      adapter: (config) =>
        new Promise((resolve, reject) => {
          config.signal!.addEventListener!("abort", () =>
            reject(new CanceledError()),
          );
          resolveRequest({
            config,
            sendResponse: (response) =>
              resolve({
                status: 200,
                statusText: "",
                data: "",
                headers: {},
                config,
                ...response,
              }),
            dropConnection: () =>
              reject(new AxiosError("Network Error", AxiosError.ERR_NETWORK)),
          });
        }),
    });
    result = callRoute(
      createEmployeeApi(
        { httpClient, clock },
        { token: "secret", signal, onUnauthorized },
      ),
    );
  });
  const reportProgress = (progress: number) =>
    request.config.onUploadProgress!({
      progress,
      loaded: 1,
      bytes: 1,
      lengthComputable: true,
    });
  return { ...request, result, clock, onUnauthorized, reportProgress };
}

test("a request carries the token as a bearer header", async () => {
  const { config } = await startRequest(ROUTES.listAdvances);
  expect(config.headers.Authorization).toBe("Bearer secret");
});

test("an error response gives its code, status and details", async () => {
  const { result, sendResponse } = await startRequest(ROUTES.submitExpense);
  sendResponse({
    status: 409,
    data: {
      code: "exceeds_available",
      message: "Over budget",
      excessMinor: 100,
    },
  });
  await expect(result).rejects.toMatchObject({
    code: "exceeds_available",
    status: 409,
    details: { excessMinor: 100 },
  });
});

test.each([
  [408, true],
  [429, true],
  [500, true],
  [400, false],
  [422, false],
])(
  "an error with status %i has isTransient %s",
  async (status, isTransient) => {
    const { result, sendResponse } = await startRequest(ROUTES.saveExpense);
    sendResponse({ status, data: { code: "any_code", message: "Failed" } });
    await expect(result).rejects.toHaveProperty("isTransient", isTransient);
  },
);

test("a dropped connection is an offline error", async () => {
  const { result, dropConnection } = await startRequest(ROUTES.listAdvances);
  dropConnection();
  await expect(result).rejects.toMatchObject({ code: "offline" });
});

test("a 401 on a download is decoded from its bytes and reported", async () => {
  const { result, sendResponse, onUnauthorized } = await startRequest(
    ROUTES.downloadImage,
  );
  const data = new TextEncoder().encode(
    '{"code":"unauthorized","message":"Expired"}',
  ).buffer;
  sendResponse({
    status: 401,
    data,
    headers: { "content-type": "application/json" },
  });
  await expect(result).rejects.toMatchObject({ code: "unauthorized" });
  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

describe("a captive portal or proxy", () => {
  test.each(Object.keys(ROUTES))(
    "that answers %s with 200 and HTML fails the request",
    async (name) => {
      const { result, sendResponse } = await startRequest(ROUTES[name]);
      sendResponse({ status: 200, ...PORTAL_PAGE });
      await expect(result).rejects.toMatchObject({ code: "invalid_response" });
    },
  );

  test.each(Object.keys(ROUTES))(
    "that answers %s with its own JSON fails the request",
    async (name) => {
      const { result, sendResponse } = await startRequest(ROUTES[name]);
      sendResponse({
        status: 200,
        data: { captive: true },
        headers: { "content-type": "application/json" },
      });
      await expect(result).rejects.toMatchObject({ code: "invalid_response" });
    },
  );

  test.each([401, 404, 410])(
    "cannot pass its %i for the API's",
    async (status) => {
      const { result, sendResponse, onUnauthorized } = await startRequest(
        ROUTES.deleteExpense,
      );
      sendResponse({ status, ...PORTAL_PAGE });
      await expect(result).rejects.toMatchObject({
        code: "invalid_response",
        status: null,
      });
      expect(onUnauthorized).not.toHaveBeenCalled();
    },
  );

  test.each([
    [413, "request_too_large"],
    [502, "server_error"],
  ])("that answers %i gives the code %s", async (status, code) => {
    const { result, sendResponse } = await startRequest(ROUTES.uploadDocument);
    sendResponse({ status, ...PORTAL_PAGE });
    await expect(result).rejects.toMatchObject({ code });
  });
});

describe("an upload", () => {
  test("times out after 30 s without progress", async () => {
    const { result, clock, reportProgress } = await startRequest(
      ROUTES.uploadDocument,
    );
    reportProgress(0.5);
    clock.advanceBy(30_000);
    await expect(result).rejects.toMatchObject({ code: "timeout" });
  });

  test("can take five minutes while it makes progress", async () => {
    const { result, clock, reportProgress, sendResponse } = await startRequest(
      ROUTES.uploadDocument,
    );
    for (let step = 1; step <= 10; step++) {
      clock.advanceBy(29_999);
      reportProgress(step / 10);
    }
    sendResponse({ status: 201, data: { pages: 1 } });
    await expect(result).resolves.toEqual({ pages: 1 });
  });

  test("reports no progress after its response", async () => {
    const onProgress = jest.fn();
    const { result, reportProgress, sendResponse } = await startRequest((api) =>
      api.uploadDocument(UPLOAD, { onProgress }),
    );
    reportProgress(0.5);
    sendResponse({ status: 201, data: { pages: 1 } });
    await result;
    reportProgress(1);
    expect(onProgress.mock.calls).toEqual([[0.5]]);
  });
});
