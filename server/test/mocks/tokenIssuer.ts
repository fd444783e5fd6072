import { generateKeyPairSync } from "node:crypto";

import { SignJWT, type JWTPayload } from "jose";

import type { Clock } from "../../src/clock";

const KEY_ID = "test-key";
const TOKEN_LIFETIME_SECONDS = 600;

export function generateEcKeys() {
  return generateKeyPairSync("ec", { namedCurve: "P-256" });
}

export function generateRsaKeys() {
  return generateKeyPairSync("rsa", { modulusLength: 2048 });
}

/** Signs OpenID Connect tokens. Every issuer uses the same key id, as a forger would. */
export function createTokenIssuer(clock: Clock) {
  const { publicKey, privateKey } = generateRsaKeys();
  return {
    keySet: { keys: [{ ...publicKey.export({ format: "jwk" }), kid: KEY_ID, alg: "RS256", use: "sig" }] },
    signToken(claims: JWTPayload) {
      const iat = Math.floor(clock.getTimeMs() / 1000);
      return new SignJWT({ iat, exp: iat + TOKEN_LIFETIME_SECONDS, ...claims })
        .setProtectedHeader({ alg: "RS256", kid: KEY_ID })
        .sign(privateKey);
    },
  };
}
