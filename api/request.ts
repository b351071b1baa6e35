import {
  isAxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from "axios";

import type { ErrorResponse } from "@/api/generated/types.gen";
import type { Clock } from "@/device/clock";

import { ApiError } from "./errors";

/** The limit on time without progress. The total is unlimited, so a large file can finish on a slow link. */
const STALL_TIMEOUT_MS = 30_000;

export type Transport = { httpClient: AxiosInstance; clock: Clock };

export type ApiRequest = Pick<
  AxiosRequestConfig,
  "method" | "url" | "params" | "data" | "headers" | "responseType"
> & {
  signal?: AbortSignal;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Tells the API's 2xx response from that of a captive portal. */
  isExpectedResponse: (response: AxiosResponse) => boolean;
};

function readErrorBody({
  data,
  headers,
  config,
}: AxiosResponse): ErrorResponse | null {
  const isEncodedJson =
    config.responseType === "arraybuffer" &&
    data?.byteLength > 0 &&
    headers["content-type"] === "application/json";
  const body = isEncodedJson
    ? JSON.parse(new TextDecoder().decode(data))
    : data;
  return typeof body?.code === "string" && typeof body.message === "string"
    ? body
    : null;
}

function convertErrorResponse(response: AxiosResponse): ApiError {
  const body = readErrorBody(response);
  if (body) {
    const { code, message, ...details } = body;
    return new ApiError(code, response.status, details);
  }
  // A reverse proxy enforces its own size limit and reports an outage without our JSON.
  if (response.status === 413) return new ApiError("request_too_large", 413);
  return new ApiError(
    response.status >= 500 ? "server_error" : "invalid_response",
  );
}

/** Resolves only to the API's own success response. Any other outcome is an `ApiError`. */
export async function sendRequest<Body>(
  { httpClient, clock }: Transport,
  { signal, onProgress, isExpectedResponse, ...config }: ApiRequest,
): Promise<AxiosResponse<Body>> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let isSettled = false;
  let cancelTimeout = clock.startTimer(abortRequest, STALL_TIMEOUT_MS);

  function handleProgress(uploadedFraction?: number): void {
    // axios throttles progress events, so the last one can follow the response.
    if (isSettled) return;
    cancelTimeout();
    cancelTimeout = clock.startTimer(abortRequest, STALL_TIMEOUT_MS);
    if (uploadedFraction !== undefined) onProgress?.(uploadedFraction);
  }

  if (signal?.aborted) abortRequest();
  signal?.addEventListener("abort", abortRequest);
  try {
    const response = await httpClient.request<Body>({
      ...config,
      signal: controller.signal,
      validateStatus: null,
      onUploadProgress: (event) => handleProgress(event.progress),
      onDownloadProgress: () => handleProgress(),
    });
    if (response.status >= 300) throw convertErrorResponse(response);
    if (!isExpectedResponse(response)) throw new ApiError("invalid_response");
    return response;
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    throw new ApiError(controller.signal.aborted ? "timeout" : "offline");
  } finally {
    isSettled = true;
    cancelTimeout();
    signal?.removeEventListener("abort", abortRequest);
  }
}

/** Returns a response check for a JSON object that has `propertyName`. */
export function expectProperty<Body>(
  propertyName: keyof Body,
): ApiRequest["isExpectedResponse"] {
  return ({ data }) =>
    typeof data === "object" && data !== null && propertyName in data;
}
