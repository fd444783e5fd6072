import type { components } from "@/src/services/api/apiTypes.generated";

type ErrorResponse = components["schemas"]["ErrorResponse"];

/** Thrown by a fake route to answer with the server's error body. */
export class HttpError extends Error {
  readonly status: number;
  readonly body: ErrorResponse;

  constructor(status: number, code: ErrorResponse["error"]["code"], retryAfterSeconds?: number) {
    super(code);
    this.status = status;
    this.body = { error: { code, message: code, retryAfterSeconds } };
  }
}
