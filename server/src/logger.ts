import { pino, type DestinationStream, type LevelWithSilent, type Logger } from "pino";

import { ApiError } from "./api/errors";

/** Omits every message except `ApiError`'s, because libraries put query parameters and recipients in theirs. */
function serializeError(error: unknown): object | undefined {
  if (!(error instanceof Error)) return undefined;
  const { code, status } = error as { code?: unknown; status?: unknown };
  return {
    type: error.constructor.name,
    code,
    status,
    message: error instanceof ApiError ? error.message : undefined,
    stack: error.stack?.replace(error.message, "").match(/(?<=^ +at ).+/gm),
    cause: serializeError(error.cause),
  };
}

/** Log a failure as `logger.error({ error }, "...")`, so that it passes through `serializeError`. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
