import type { z } from "@hono/zod-openapi";

import { errorResponseSchema, getErrorStatus, type ErrorCode } from "./errors";

/** `createApp` authenticates every route that declares this. */
export const SESSION_SECURITY = [{ session: [] }];

const COMMON_ERROR_CODES: ErrorCode[] = ["invalid_request", "rate_limited", "unavailable"];

export function defineJsonBody<Schema extends z.ZodType>(schema: Schema) {
  return { required: true, content: { "application/json": { schema } } } as const;
}

export function defineJsonResponse<Schema extends z.ZodType>(description: string, schema: Schema) {
  return { description, content: { "application/json": { schema } } };
}

export function defineErrorResponse(...codes: ErrorCode[]) {
  const labels = [...codes, ...COMMON_ERROR_CODES].map((code) => `${getErrorStatus(code)} ${code}`);
  return defineJsonResponse(labels.sort().join(", "), errorResponseSchema);
}
