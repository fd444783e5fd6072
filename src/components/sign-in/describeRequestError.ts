import { MINUTE_MS, SECOND_MS } from "@/domain/time";
import { formatDuration } from "@/src/components/ui/formatting";
import { ApiError, type ApiErrorCode } from "@/src/services/api/apiError";

const MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  offline: "We can't reach Earshape. Check your connection and try again.",
  timeout: "That took too long. Check your connection and try again.",
  wrong_code: "That code isn't right. Check it and try again.",
  expired_code: "That code has expired. Send yourself a new one.",
};

/** Tells the learner why an account request failed, and what to do next. */
export function describeRequestError(
  error: unknown,
  defaultMessage = "Something went wrong on our side. Try again in a moment.",
): string {
  if (!(error instanceof ApiError)) return defaultMessage;
  if (error.code !== "rate_limited") return MESSAGES[error.code] ?? defaultMessage;

  const retryAfterMs = error.retryAfterSeconds ? error.retryAfterSeconds * SECOND_MS : MINUTE_MS;
  return `That's too many tries for now. Try again in ${formatDuration(retryAfterMs)}.`;
}
