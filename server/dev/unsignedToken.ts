import { z } from "zod";

import { ApiError, type ErrorCode } from "../src/api/errors";

export const identifierSchema = z.string().regex(/^[\w.:-]{1,200}$/);

/** The app's stand-ins send plain JSON where Apple and Google send a token. */
export function parseUnsignedToken<Payload>(token: string, schema: z.ZodType<Payload>, errorCode: ErrorCode) {
  try {
    return schema.parse(JSON.parse(token));
  } catch (cause) {
    throw new ApiError(errorCode, "The token is not the JSON of a development stand-in", { cause });
  }
}
