import type { MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import { routePath } from "hono/route";
import type { Logger } from "pino";

import { ApiError, createUnauthorizedError } from "../api/errors";
import { exceedsDepth } from "../api/jsonChecks";
import type { SessionVerifier } from "../auth/sessions";
import { MAX_BODY_BYTES, MAX_JSON_DEPTH } from "../limits";
import type { AppEnvironment } from "./appTypes";
import { getClientKey } from "./clientKey";
import type { RateLimiters } from "./rateLimiters";

type Middleware = MiddlewareHandler<AppEnvironment>;

/** Logs the matched route and never the URL, which the client controls. */
export function logRequests(logger: Logger): Middleware {
  return async (context, next) => {
    const startMs = performance.now();
    await next();
    const fields = {
      method: context.req.method,
      route: routePath(context, -1),
      status: context.res.status,
      errorCode: context.get("errorCode"),
      userId: context.get("userId"),
      durationMs: Math.round(performance.now() - startMs),
    };
    logger.info(fields, "Request completed");
  };
}

export const setResponseHeaders: Middleware = (context, next) => {
  context.header("Cache-Control", "no-store");
  context.header("X-Content-Type-Options", "nosniff");
  return next();
};

export function limitClientRate(limiters: RateLimiters, trustedProxyCount: number): Middleware {
  return async (context, next) => {
    const clientKey = getClientKey(context, trustedProxyCount);
    context.set("clientKey", clientKey);
    await limiters.requestsPerClient.countRequest(clientKey);
    await next();
  };
}

export function requireSession(verifySession: SessionVerifier, limiters: RateLimiters): Middleware {
  return async (context, next) => {
    const token = parseBearerToken(context.req.header("authorization"));
    const userId = token && (await verifySession(token));
    if (!userId) throw createUnauthorizedError();

    context.set("userId", userId);
    context.set("sessionToken", token);
    await limiters.requestsPerUser.countRequest(userId);
    await next();
  };
}

export function parseBearerToken(authorization = ""): string | undefined {
  return /^Bearer +(\S+)$/i.exec(authorization)?.[1];
}

const enforceBodyLimit: Middleware = bodyLimit({
  maxSize: MAX_BODY_BYTES,
  onError() {
    throw new ApiError("payload_too_large", `The request body must be at most ${MAX_BODY_BYTES} bytes`);
  },
});

/** Node enforces a declared length, so such a body skips `bodyLimit`, which wraps it in a costly web stream. */
export const limitBodySize: Middleware = async (context, next) => {
  if (Number(context.req.header("content-length")) <= MAX_BODY_BYTES) return next();
  try {
    // Hono handles the errors of later middleware inside `next`, so only reading the body can throw here.
    return await enforceBodyLimit(context, next);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError("invalid_request", "The request body ended early");
  }
};

export const limitJsonDepth: Middleware = async (context, next) => {
  if (/json/i.test(context.req.header("content-type") ?? "")) {
    // The route's validator reports malformed JSON.
    const body: unknown = await context.req.json().catch(() => null);
    if (exceedsDepth(body, MAX_JSON_DEPTH)) {
      throw new ApiError("invalid_request", `JSON must be nested at most ${MAX_JSON_DEPTH} levels deep`);
    }
  }
  await next();
};
