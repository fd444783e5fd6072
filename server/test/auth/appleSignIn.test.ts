import { decodeJwt, UnsecuredJWT, type JWTPayload } from "jose";
import { describe, expect, it } from "vitest";

import { createKeyring } from "../../src/auth/keyring";
import { startMockAppleIssuer } from "../mocks/mockAppleIssuer";
import { createTokenIssuer } from "../mocks/tokenIssuer";
import { dumpDatabase, runOverlappingSignIns } from "../support/databaseProbes";
import { setUpServer } from "../support/fixtures";
import { createBearerClient, getOutcome } from "../support/httpClient";
import { TestClock, YESTERDAY } from "../support/TestClock";
import { createEmail } from "../support/testServer";

const clock = new TestClock();
const apple = await startMockAppleIssuer(clock);
const server = await setUpServer({ clock, appleSignIn: apple.createClient() });

async function submitCredential(credential: object) {
  return getOutcome(await server.post("/auth/apple", credential));
}

async function signInWithApple(claims: JWTPayload = {}) {
  return (await server.post("/auth/apple", await apple.issueCredential(claims))).body;
}

describe("verification", () => {
  it("accepts a credential that Apple issued", async () => {
    expect(await submitCredential(await apple.issueCredential())).toBe("200");
  });

  it.each([
    ["another issuer", { iss: "https://issuer.example.com" }],
    ["another app's audience", { aud: "com.example.other" }],
    ["a past expiry", { exp: Date.parse(YESTERDAY) / 1000 }],
    ["no expiry", { exp: undefined }],
    ["another nonce", { nonce: "0".repeat(64) }],
    ["no nonce", { nonce: undefined }],
  ])("refuses a token with %s", async (_description, claims) => {
    expect(await submitCredential(await apple.issueCredential(claims))).toBe("400 invalid_apple_credential");
  });

  it("refuses a token that another key signed", async () => {
    const credential = await apple.issueCredential({}, createTokenIssuer(clock));

    expect(await submitCredential(credential)).toBe("400 invalid_apple_credential");
  });

  it("refuses an unsigned token", async () => {
    const credential = await apple.issueCredential();
    const identityToken = new UnsecuredJWT(decodeJwt(credential.identityToken)).encode();

    expect(await submitCredential({ ...credential, identityToken })).toBe("400 invalid_apple_credential");
  });

  it("refuses the token's own nonce in place of the raw nonce", async () => {
    const credential = await apple.issueCredential();
    const rawNonce = decodeJwt(credential.identityToken).nonce;

    expect(await submitCredential({ ...credential, rawNonce })).toBe("400 invalid_apple_credential");
  });

  it("refuses a replayed credential", async () => {
    const credential = await apple.issueCredential();
    await submitCredential(credential);

    expect(await submitCredential(credential)).toBe("400 invalid_apple_credential");
  });

  it("refuses another Apple user's authorization code", async () => {
    const credential = await apple.issueCredential();
    const { authorizationCode } = await apple.issueCredential();

    expect(await submitCredential({ ...credential, authorizationCode })).toBe("400 invalid_apple_credential");
  });

  it.each(["/auth/keys", "/auth/token"])("reports an outage of Apple's %s as unavailable", async (path) => {
    const instance = await server.startInstance({ appleSignIn: apple.createClient() });
    apple.beginOutage(path);

    expect(getOutcome(await instance.post("/auth/apple", await apple.issueCredential()))).toBe(
      "503 unavailable",
    );
  });
});

describe("account matching", () => {
  it.each([true, "true"])("reaches the email account when email_verified is %j", async (isVerified) => {
    const { user } = await server.signIn();

    const session = await signInWithApple({ email: user.email?.toUpperCase(), email_verified: isVerified });

    expect(session.user.id).toBe(user.id);
  });

  it.each([false, "false", undefined])(
    "creates a user with no address when email_verified is %j",
    async (isVerified) => {
      const { user } = await server.signIn();

      const session = await signInWithApple({ email: user.email, email_verified: isVerified });

      expect(session.user.email).toBeNull();
    },
  );

  it("reaches the same user after their Apple address changes", async () => {
    const first = await signInWithApple({ sub: "moved", email: createEmail(), email_verified: true });

    const second = await signInWithApple({ sub: "moved", email: createEmail(), email_verified: true });

    expect(second.user.id).toBe(first.user.id);
  });

  it("creates one user for concurrent first sign-ins with no address", async () => {
    const sessions = await runOverlappingSignIns(server, 2, () => signInWithApple({ sub: "concurrent" }));

    expect(new Set(sessions.map((session) => session.user.id)).size).toBe(1);
  });
});

describe("the refresh token", () => {
  it("is not stored as plain text", async () => {
    await signInWithApple({ sub: "stored" });

    expect(JSON.stringify((await dumpDatabase(server)).apple_identities)).not.toContain(
      "refresh-token-stored",
    );
  });

  it("is revoked when the account is deleted", async () => {
    const { token } = await signInWithApple({ sub: "deleted" });

    await createBearerClient(server.url, token).delete("/account");

    expect(apple.revokedTokens).toContain("refresh-token-deleted");
  });

  it("keeps the account, for a retry, when it cannot be revoked", async () => {
    const phone = createBearerClient(server.url, (await signInWithApple()).token);
    apple.beginOutage();

    const deletion = await phone.delete("/account");

    expect([deletion, await phone.get("/sync")].map(getOutcome)).toEqual(["503 unavailable", "200"]);
  });

  it("does not block deletion after the secret key has changed", async () => {
    const { token } = await signInWithApple();
    const instance = await server.startInstance({ keyring: createKeyring("another key") });

    expect(getOutcome(await createBearerClient(instance.url, token).delete("/account"))).toBe("204");
  });
});

describe("the callback", () => {
  it.each([
    ["state=s1&code=c.1&id_token=a.b.c&user=Ada", "#state=s1&id_token=a.b.c&code=c.1"],
    ["state=s1&error=user_cancelled_authorize", "#state=s1&error=user_cancelled_authorize"],
    ["state=%0D%0ALocation:+//example.com", "#state=%0D%0ALocation%3A+%2F%2Fexample.com"],
  ])("redirects the form %s to the app link", async (body, expectedFragment) => {
    const headers = { "Content-Type": "application/x-www-form-urlencoded" };

    const response = await server.sendRequest("/auth/apple/callback", { method: "POST", headers, body });

    expect([response.status, response.headers.get("Location")]).toEqual([
      303,
      `https://api.earshape.test/app/apple${expectedFragment}`,
    ]);
  });
});
