import type { KeyObject } from "node:crypto";

import { z } from "zod";

import { MINUTE_MS, SECOND_MS } from "../../../../domain/time";
import type { Clock } from "../../clock";
import { fetchUpstream, parseUpstreamBody, signRequestToken } from "../../upstream";

export type ServiceAccount = { email: string; privateKey: KeyObject };

const SCOPE = "https://www.googleapis.com/auth/androidpublisher";
const EXPIRY_MARGIN_MS = MINUTE_MS;

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

/** Returns a function that gets a cached OAuth access token, using the JWT bearer grant of RFC 7523. */
export function createAccessTokenSource(account: ServiceAccount, clock: Clock, tokenUrl: string) {
  let cached: { accessToken: string; expiresAtMs: number } | undefined;

  return async function getAccessToken(): Promise<string> {
    const nowMs = clock.getTimeMs();
    if (cached && nowMs < cached.expiresAtMs - EXPIRY_MARGIN_MS) return cached.accessToken;

    const header = { alg: "RS256", typ: "JWT" };
    const claims = { iss: account.email, aud: tokenUrl, scope: SCOPE };
    const assertion = await signRequestToken({ header, claims }, account.privateKey, nowMs);
    const body = new URLSearchParams({
      grant_type: "urn:ietf:params:oauth:grant-type:jwt-bearer",
      assertion,
    });
    const token = parseUpstreamBody(
      await fetchUpstream(tokenUrl, { method: "POST", body }),
      tokenResponseSchema,
    );

    cached = { accessToken: token.access_token, expiresAtMs: nowMs + token.expires_in * SECOND_MS };
    return cached.accessToken;
  };
}
