import type { KeyObject } from "node:crypto";

import {
  createRemoteJWKSet,
  errors,
  SignJWT,
  type JWTHeaderParameters,
  type JWTPayload,
  type JWTVerifyGetKey,
} from "jose";
import type { z } from "zod";

import { MINUTE_MS } from "../../domain/time";
import { ApiError } from "./api/errors";
import { UPSTREAM_TIMEOUT_MS } from "./limits";

const REQUEST_TOKEN_LIFETIME_MS = 5 * MINUTE_MS;

/** `body` is undefined when the response is not JSON. */
export type UpstreamResponse = { host: string; status: number; body: unknown };

/** Calls Apple or Google. The caller interprets the status. */
export async function fetchUpstream(url: string, init: RequestInit): Promise<UpstreamResponse> {
  const { host } = new URL(url);
  try {
    const response = await fetch(url, { ...init, signal: AbortSignal.timeout(UPSTREAM_TIMEOUT_MS) });
    return { host, status: response.status, body: await response.json().catch(() => undefined) };
  } catch (cause) {
    throw new ApiError("unavailable", `The request to ${host} failed`, { cause });
  }
}

export function parseUpstreamBody<Body>(
  { host, status, body }: UpstreamResponse,
  schema: z.ZodType<Body>,
): Body {
  if (status !== 200) throw new ApiError("unavailable", `${host} responded with status ${status}`);

  const result = schema.safeParse(body);
  if (!result.success) throw new ApiError("unavailable", `${host} responded with an unexpected body`);
  return result.data;
}

/** Signs the short-lived JWT with which this server authenticates itself. */
export function signRequestToken(
  token: { header: JWTHeaderParameters; claims: JWTPayload },
  privateKey: KeyObject,
  nowMs: number,
): Promise<string> {
  return new SignJWT(token.claims)
    .setProtectedHeader(token.header)
    .setIssuedAt(new Date(nowMs))
    .setExpirationTime(new Date(nowMs + REQUEST_TOKEN_LIFETIME_MS))
    .sign(privateKey);
}

/** Reports a failed download as `unavailable`, so that an outage is not mistaken for an invalid token. */
export function createKeyResolver(keySetUrl: string): JWTVerifyGetKey {
  const url = new URL(keySetUrl);
  const resolveKey = createRemoteJWKSet(url, { timeoutDuration: UPSTREAM_TIMEOUT_MS });

  return (header, token) =>
    resolveKey(header, token).catch((cause: unknown) => {
      const isTokenError =
        cause instanceof errors.JWKSNoMatchingKey || cause instanceof errors.JWKSMultipleMatchingKeys;
      if (isTokenError) throw cause;
      throw new ApiError("unavailable", `The key set of ${url.host} could not be loaded`, { cause });
    });
}
