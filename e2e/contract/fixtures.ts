import { randomUUID } from "node:crypto";

import { create as createAxios } from "axios";
import { WebSocket } from "ws";

import { createFakeApi } from "@/dev/fake-api/fake-api";
import { getPrintedFields, SAMPLE_RECEIPTS } from "@/dev/samples/receipts";
import { renderReceipt } from "@/dev/samples/render-receipt";
import { systemClock } from "@/device/clock";
import { createSocketFactory } from "@/device/socket";

import { renderLetter, renderLongPdf } from "../support/documents";
import { createUniqueId, serverTest } from "../support/server-fixture";

// Node 20 has no global WebSocket.
globalThis.WebSocket ??= WebSocket;

const PRINTED_FIELDS = getPrintedFields(SAMPLE_RECEIPTS.transport);
/** A receipt of 747.50, as the employee submits it unchanged. */
const VALID_FIELDS = { ...PRINTED_FIELDS, category: "transport" };

function connectRealServer({ apiUrl, finance, messageSink }) {
  return {
    httpClient: createAxios({ baseURL: apiUrl }),
    createSocket: createSocketFactory(apiUrl),
    getSignInCode: messageSink.getSignInCode,
    finance,
  };
}

function connectFakeApi() {
  const fakeApi = createFakeApi({ clock: systemClock });
  const { vendorName, vendorTaxNo, invoiceNo, invoiceDate } = PRINTED_FIELDS;
  const amounts = { subtotal: "650.00", tax: "97.50", total: "747.50" };
  fakeApi.setFileResult(`receipt-${invoiceNo}.pdf`, {
    extraction: { vendorName, vendorTaxNo, invoiceNo, invoiceDate, ...amounts },
  });
  return fakeApi;
}

export const test = serverTest.extend<any, any>({
  implementation: ["real server", { option: true }],

  files: [
    async ({ browser }, provide) => {
      await provide({
        receipt: await renderReceipt(browser, SAMPLE_RECEIPTS.transport),
        letter: await renderLetter(browser),
        longPdf: await renderLongPdf(browser),
      });
    },
    { scope: "worker" },
  ],

  api: async ({ implementation, server }, provide) => {
    const api =
      implementation === "fake API"
        ? connectFakeApi()
        : connectRealServer(server);
    api.httpClient.defaults.validateStatus = null;
    await provide(api);
  },

  employee: async ({ api }, provide) => {
    const employeeNo = createUniqueId();
    const employee = {
      employeeNo,
      fullName: "Sara Nasser",
      email: `${employeeNo}@example.com`,
    };
    await api.finance.addEmployee(employee);
    await provide(employee);
  },

  token: async ({ api, employee: { email: identifier } }, provide) => {
    await api.httpClient.post("/auth/code", { identifier });
    const code = api.getSignInCode(identifier);
    const { data } = await api.httpClient.post("/auth/verify", {
      identifier,
      code,
    });
    await provide(data.token);
  },

  client: async ({ api, token }, provide) => {
    api.httpClient.defaults.headers.Authorization = `Bearer ${token}`;
    await provide(api.httpClient);
  },

  assignedAdvance: async ({ api, employee }, provide) => {
    await provide(
      await api.finance.assignAdvance({
        reference: createUniqueId(),
        employeeNo: employee.employeeNo,
        projectName: "Ring Road",
        budgetMinor: 100_000,
        currency: "SAR",
        termsText: "Keep every receipt.",
      }),
    );
  },

  advanceId: async ({ client, assignedAdvance }, provide) => {
    await client.post(`/advances/${assignedAdvance.id}/accept`, {
      termsVersion: 1,
    });
    await provide(assignedAdvance.id);
  },

  /** The requests on one expense of an active advance. Nothing is uploaded yet. */
  expense: async ({ client, advanceId, files }, provide) => {
    const [id, documentId, submissionId] = [
      randomUUID(),
      randomUUID(),
      randomUUID(),
    ];
    await provide({
      id,
      documentId,
      upload: ({ name, buffer } = files.receipt) =>
        client.post(
          "/documents",
          buildUploadForm({
            documentId,
            expenseId: id,
            advanceId,
            file: new File([buffer], name),
          }),
        ),
      extract: () => client.post(`/expenses/${id}/extract`),
      save: (fields) => client.put(`/expenses/${id}`, { advanceId, ...fields }),
      submit: (fields) =>
        client.post(`/expenses/${id}/submit`, {
          advanceId,
          submissionId,
          ...VALID_FIELDS,
          ...fields,
        }),
      delete: () => client.delete(`/expenses/${id}`),
    });
  },
});

function buildUploadForm(parts) {
  const form = new FormData();
  for (const name in parts) form.append(name, parts[name]);
  return form;
}

/** Declares the same tests once for the fake API and once for the real server. */
export function describeContract(declareTests) {
  for (const implementation of ["fake API", "real server"]) {
    test.describe(implementation, () => {
      test.use({ implementation });
      declareTests();
    });
  }
}

/** Reduces a response to its status and body, so that a failure prints only those. */
export async function getResult(request) {
  const { status, data } = await request;
  return [status, data];
}
