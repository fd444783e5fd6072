import { z } from "@hono/zod-openapi";

const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  wrong_code: 400,
  expired_code: 400,
  invalid_apple_credential: 400,
  invalid_notification: 400,
  // The app clears its token on a 401, so no other failure has this status.
  unauthorized: 401,
  not_found: 404,
  guest_already_linked: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  invalid_receipt: 422,
  rate_limited: 429,
  internal_error: 500,
  apple_not_configured: 503,
  store_not_configured: 503,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

const ERROR_CODES = Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[];

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: z.enum(ERROR_CODES).openapi("ErrorCode"),
      message: z.string().describe("For programmers. The app chooses its own text by `code`."),
      retryAfterSeconds: z.int().optional().describe("Present when `code` is `rate_limited`."),
    }),
  })
  .openapi("ErrorResponse");

export function getErrorStatus(code: ErrorCode) {
  return STATUS_BY_ERROR_CODE[code];
}

/** A failure with a defined response. `message` is sent and logged, so it never contains request data. */
export class ApiError extends Error {
  readonly retryAfterSeconds?: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    options: { cause?: unknown; retryAfterSeconds?: number } = {},
  ) {
    super(message, options);
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

export function createUnauthorizedError(): ApiError {
  return new ApiError("unauthorized", "The Bearer token is missing, expired or revoked");
}

/** Describes the first issue, as "path: message". */
export function describeValidationError({ issues: [issue] }: z.ZodError): string {
  return [issue?.path.join("."), issue?.message].filter(Boolean).join(": ");
}
