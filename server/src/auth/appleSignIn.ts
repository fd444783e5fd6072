import { createHash, type KeyObject } from "node:crypto";

import { decodeJwt, jwtVerify } from "jose";
import { z } from "zod";

import { normalizeEmail } from "../../../domain/account/credentials";
import type { AppleCredential } from "../api/authRoutes";
import { ApiError } from "../api/errors";
import type { Clock } from "../clock";
import {
  createKeyResolver,
  fetchUpstream,
  parseUpstreamBody,
  signRequestToken,
  type UpstreamResponse,
} from "../upstream";

const APPLE_ISSUER = "https://appleid.apple.com";

export type AppleSignInConfig = {
  teamId: string;
  servicesId: string;
  keyId: string;
  privateKey: KeyObject;
  /** The callback URL that the app passes to Apple. */
  redirectUri: string;
};
export type AppleIdentity = { subject: string; verifiedEmail: string | null; refreshToken: string };

export interface AppleSignIn {
  /** Uses up the authorization code. Throws `invalid_apple_credential` or `unavailable`. */
  verifyCredential(credential: AppleCredential): Promise<AppleIdentity>;
  revokeRefreshToken(refreshToken: string): Promise<void>;
}

const claimsSchema = z.object({
  sub: z.string(),
  exp: z.number(),
  nonce: z.string(),
  email: z.string().optional(),
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
});
const tokenResponseSchema = z.object({ id_token: z.string(), refresh_token: z.string() });
const invalidGrantSchema = z.object({ error: z.literal("invalid_grant") });

/** Apple's answer to a code or token that is unknown, expired or already used. */
function isInvalidGrant(response: UpstreamResponse): boolean {
  return invalidGrantSchema.safeParse(response.body).success;
}

export function createAppleSignIn(
  config: AppleSignInConfig,
  clock: Clock,
  baseUrl = APPLE_ISSUER,
): AppleSignIn {
  const resolveKey = createKeyResolver(`${baseUrl}/auth/keys`);

  async function verifyIdentityToken(identityToken: string) {
    try {
      const { payload } = await jwtVerify(identityToken, resolveKey, {
        algorithms: ["RS256"],
        issuer: APPLE_ISSUER,
        audience: config.servicesId,
        currentDate: new Date(clock.getTimeMs()),
      });
      return claimsSchema.parse(payload);
    } catch (cause) {
      if (cause instanceof ApiError) throw cause;
      throw new ApiError("invalid_apple_credential", "identityToken failed verification", { cause });
    }
  }

  async function postForm(path: string, fields: Record<string, string>) {
    const header = { alg: "ES256", kid: config.keyId };
    const claims = { iss: config.teamId, sub: config.servicesId, aud: APPLE_ISSUER };
    const clientSecret = await signRequestToken({ header, claims }, config.privateKey, clock.getTimeMs());
    const body = new URLSearchParams({
      ...fields,
      client_id: config.servicesId,
      client_secret: clientSecret,
    });
    return fetchUpstream(baseUrl + path, { method: "POST", body });
  }

  async function exchangeAuthorizationCode(code: string) {
    const fields = { grant_type: "authorization_code", code, redirect_uri: config.redirectUri };
    const response = await postForm("/auth/token", fields);
    if (isInvalidGrant(response)) {
      throw new ApiError("invalid_apple_credential", "authorizationCode is unknown, expired or already used");
    }
    return parseUpstreamBody(response, tokenResponseSchema);
  }

  return {
    async verifyCredential({ identityToken, authorizationCode, rawNonce }) {
      const claims = await verifyIdentityToken(identityToken);
      if (claims.nonce !== createHash("sha256").update(rawNonce).digest("hex")) {
        throw new ApiError("invalid_apple_credential", "rawNonce does not match the nonce of identityToken");
      }

      const tokens = await exchangeAuthorizationCode(authorizationCode);
      // This token came from Apple over TLS, so its signature needs no check.
      if (decodeJwt(tokens.id_token).sub !== claims.sub) {
        throw new ApiError("invalid_apple_credential", "authorizationCode belongs to another Apple user");
      }

      const verifiedEmail = claims.email && claims.email_verified ? normalizeEmail(claims.email) : null;
      return { subject: claims.sub, verifiedEmail, refreshToken: tokens.refresh_token };
    },

    async revokeRefreshToken(token) {
      const response = await postForm("/auth/revoke", { token, token_type_hint: "refresh_token" });
      if (!isInvalidGrant(response)) parseUpstreamBody(response, z.unknown());
    },
  };
}
