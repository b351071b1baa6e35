import { randomUUID } from "node:crypto";

import { create as createAxios, type AxiosInstance } from "axios";

import type { Extraction, Session } from "@/api/generated/types.gen";

import type { ReceiptFile } from "../samples/render-receipt";
import type { MessageSink } from "./message-sink";

/** Signs in with the code that reaches `messageSink`. */
export async function createEmployeeClient(
  { apiUrl, messageSink }: { apiUrl: string; messageSink: MessageSink },
  identifier: string,
): Promise<AxiosInstance> {
  const httpClient = createAxios({ baseURL: apiUrl });
  await httpClient.post("/auth/code", { identifier });
  const code = messageSink.getSignInCode(identifier);
  const { data: session } = await httpClient.post<Session>("/auth/verify", {
    identifier,
    code,
  });
  httpClient.defaults.headers.Authorization = `Bearer ${session.token}`;
  return httpClient;
}

/** Returns the ID of the new expense. */
export async function uploadReceipt(
  httpClient: AxiosInstance,
  advanceId: string,
  { name, buffer }: ReceiptFile,
): Promise<string> {
  const expenseId = randomUUID();
  const form = new FormData();
  form.append("documentId", randomUUID());
  form.append("expenseId", expenseId);
  form.append("advanceId", advanceId);
  form.append("file", new File([Uint8Array.from(buffer)], name));
  await httpClient.post("/documents", form);
  return expenseId;
}

export async function waitForExtraction(
  httpClient: AxiosInstance,
  expenseId: string,
): Promise<Extraction> {
  const { status, data } = await httpClient.post(
    `/expenses/${expenseId}/extract`,
  );
  return status === 202 ? waitForExtraction(httpClient, expenseId) : data;
}
