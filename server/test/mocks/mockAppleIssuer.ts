import { createHash, randomUUID } from "node:crypto";

import type { JWTPayload } from "jose";

import { createAppleSignIn } from "../../src/auth/appleSignIn";
import type { Clock } from "../../src/clock";
import { startMockService } from "./mockService";
import { createTokenIssuer, generateEcKeys } from "./tokenIssuer";

const ISSUER = "https://appleid.apple.com";
const SERVICES_ID = "com.earshape.sign-in";
const REDIRECT_URI = "https://api.earshape.test/auth/apple/callback";
const CLIENT_SECRET_FIELDS = { alg: "ES256", kid: "KEY123", iss: "TEAM123", sub: SERVICES_ID, aud: ISSUER };

/** Serves Apple's key, token and revocation endpoints. `createClient` points the production client at them. */
export async function startMockAppleIssuer(clock: Clock) {
  const { app, url, beginOutage, requireToken } = await startMockService(clock);
  const issuer = createTokenIssuer(clock);
  const { publicKey, privateKey } = generateEcKeys();
  const subjectsByCode = new Map<unknown, string | undefined>();
  const revokedTokens: unknown[] = [];

  app.get("/auth/keys", (context) => context.json(issuer.keySet));

  app.post("/auth/*", async (context, next) => {
    const form = await context.req.parseBody();
    await requireToken(form.client_secret, publicKey, CLIENT_SECRET_FIELDS);
    return form.client_id === SERVICES_ID ? next() : context.json({ error: "invalid_client" }, 400);
  });

  app.post("/auth/token", async (context) => {
    const form = await context.req.parseBody();
    const sub = subjectsByCode.get(form.code);
    subjectsByCode.delete(form.code);
    if (!sub || form.grant_type !== "authorization_code" || form.redirect_uri !== REDIRECT_URI) {
      return context.json({ error: "invalid_grant" }, 400);
    }
    return context.json({ id_token: await issuer.signToken({ sub }), refresh_token: `refresh-token-${sub}` });
  });

  app.post("/auth/revoke", async (context) => {
    revokedTokens.push((await context.req.parseBody()).token);
    return context.body(null, 200);
  });

  /** Returns what the app holds after Apple's flow. `claims` override those of the identity token. */
  async function issueCredential(claims: JWTPayload = {}, signer = issuer) {
    const [rawNonce, authorizationCode] = [randomUUID(), randomUUID()];
    const nonce = createHash("sha256").update(rawNonce).digest("hex");
    const payload = { iss: ISSUER, aud: SERVICES_ID, sub: randomUUID(), nonce, ...claims };
    subjectsByCode.set(authorizationCode, payload.sub);
    return { identityToken: await signer.signToken(payload), authorizationCode, rawNonce };
  }

  const config = {
    teamId: "TEAM123",
    keyId: "KEY123",
    servicesId: SERVICES_ID,
    redirectUri: REDIRECT_URI,
    privateKey,
  };
  return {
    createClient: () => createAppleSignIn(config, clock, url),
    issueCredential,
    revokedTokens,
    beginOutage,
  };
}
