import {
  AxiosError,
  CanceledError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from "axios";

import type { FakeRequest, Route } from "./routes";
import type { FakeResponse } from "./store";

/** A response; null for none, until the caller aborts; or a dropped connection. */
export type Outcome = FakeResponse | null | "network_error";

async function parseBody(
  data: FormData | string | undefined,
): Promise<unknown> {
  if (!data) return undefined;
  if (typeof data === "string") return JSON.parse(data);
  const [file] = data.getAll("file") as File[];
  const [documentId, expenseId, advanceId] = [
    "documentId",
    "expenseId",
    "advanceId",
  ].flatMap((name) => data.getAll(name));
  return {
    documentId,
    expenseId,
    advanceId,
    name: file.name,
    bytes: await file.arrayBuffer(),
  };
}

async function parseRequest(
  config: InternalAxiosRequestConfig,
): Promise<FakeRequest> {
  const path = config.url ?? "";
  const id =
    path.match(/^\/(?:advances|expenses|documents)\/([^/]+)/)?.[1] ?? "";
  const pathTemplate = id
    ? path.replace(`/${id}`, "/:id").replace(/\d+$/, ":pageNumber")
    : path;
  return {
    route: `${config.method?.toUpperCase()} ${pathTemplate}` as Route,
    id,
    token: String(config.headers.get("Authorization") ?? "").replace(
      "Bearer ",
      "",
    ),
    since: config.params?.since,
    body: await parseBody(config.data),
  };
}

function waitForAbort({ signal }: InternalAxiosRequestConfig): Promise<never> {
  return new Promise((_resolve, reject) => {
    if (signal?.aborted) reject(new CanceledError());
    signal?.addEventListener?.("abort", () => reject(new CanceledError()));
  });
}

export function createAdapter(
  getOutcome: (request: FakeRequest) => Promise<Outcome>,
): AxiosAdapter {
  return async (config) => {
    const request = await parseRequest(config);
    const abortEvent = waitForAbort(config);
    const outcome = await Promise.race([getOutcome(request), abortEvent]);
    if (outcome === null) return abortEvent;
    if (outcome === "network_error")
      throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);

    const { status, data = "", contentType } = outcome;
    const headers = contentType ? { "content-type": contentType } : {};
    const response: AxiosResponse = {
      status,
      statusText: "",
      headers,
      config,
      data,
    };
    if (config.validateStatus?.(status) === false) {
      throw new AxiosError(
        `Request failed with status ${status}`,
        undefined,
        config,
        null,
        response,
      );
    }
    return response;
  };
}

/** Encodes a JSON body at once, so that later changes to a record do not alter the response. */
export function serializeResponse(response: FakeResponse): FakeResponse {
  return response.contentType || response.data === undefined
    ? response
    : {
        ...response,
        contentType: "application/json",
        data: JSON.stringify(response.data),
      };
}
