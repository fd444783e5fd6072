import type { ErrorHandler } from "hono";
import { HTTPException } from "hono/http-exception";
import type { Logger } from "pino";

import { ApiError, createUnauthorizedError, getErrorStatus } from "../api/errors";
import { isDatabaseUnavailable, isForeignKeyViolation } from "../database/database";
import type { AppEnvironment } from "./appTypes";

function convertToApiError(cause: Error): ApiError {
  if (cause instanceof ApiError) return cause;
  if (cause instanceof HTTPException && cause.status === 415) {
    return new ApiError("unsupported_media_type", "Content-Type must be the one that the route declares");
  }
  if (cause instanceof HTTPException && cause.status === 400) {
    return new ApiError("invalid_request", "The request body is malformed");
  }
  // Every foreign key references `users`, so the account was deleted during this request.
  if (isForeignKeyViolation(cause)) return createUnauthorizedError();
  if (isDatabaseUnavailable(cause))
    return new ApiError("unavailable", "PostgreSQL is unavailable", { cause });
  return new ApiError("internal_error", "Unexpected error", { cause });
}

export function createErrorHandler(logger: Logger): ErrorHandler<AppEnvironment> {
  return (cause, context) => {
    const error = convertToApiError(cause);
    const { code, message, retryAfterSeconds } = error;
    const status = getErrorStatus(code);

    if (status >= 500) logger.error({ error }, "Request failed");
    context.set("errorCode", code);
    if (retryAfterSeconds) context.header("Retry-After", String(retryAfterSeconds));
    if (code === "unauthorized") context.header("WWW-Authenticate", "Bearer");
    return context.json({ error: { code, message, retryAfterSeconds } }, status);
  };
}
