import { AxiosError, isAxiosError } from "axios";

import type { components } from "./apiTypes.generated";

type ErrorResponse = components["schemas"]["ErrorResponse"];

/** The server's codes, plus three for a request that got no usable response. */
export type ApiErrorCode = ErrorResponse["error"]["code"] | "offline" | "timeout" | "invalid_response";

type ResponseDetails = { status?: number; retryAfterSeconds?: number };

/** Holds no reference to the request, so reporting it cannot leak a token or an email address. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly status?: number;
  readonly retryAfterSeconds?: number;

  constructor(code: ApiErrorCode, message: string, details: ResponseDetails = {}) {
    super(message);
    this.name = "ApiError";
    this.code = code;
    this.status = details.status;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, "offline", "timeout");
}

/** A lost connection and an ended session are normal on a phone, so they are not worth a crash report. */
export function isReportableError(error: unknown): boolean {
  return !isConnectionError(error) && !hasErrorCode(error, "unauthorized");
}

/** A proxy in front of the server can send these statuses without the server's error body. */
const CODES_BY_STATUS: Record<number, ApiErrorCode> = {
  401: "unauthorized",
  408: "timeout",
  413: "payload_too_large",
  429: "rate_limited",
};

/** Converts an axios error to an `ApiError`, and returns any other error as it is. */
export function convertRequestError(error: unknown): unknown {
  if (!isAxiosError<Partial<ErrorResponse> | null>(error)) return error;

  const route = `${error.config?.method?.toUpperCase()} ${error.config?.url}`;
  if (!error.response) {
    const isTimeout = error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT;
    return new ApiError(isTimeout ? "timeout" : "offline", `${route} got no response (${error.code})`);
  }

  const { status, data } = error.response;
  const code = data?.error?.code ?? CODES_BY_STATUS[status] ?? "invalid_response";
  const retryAfterSeconds = data?.error?.retryAfterSeconds;
  return new ApiError(code, `${route} failed with status ${status} (${code})`, { status, retryAfterSeconds });
}
