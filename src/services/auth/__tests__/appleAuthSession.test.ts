import { createHash } from "node:crypto";

import { openAuthSessionAsync, WebBrowserResultType } from "expo-web-browser";

import { createAppleAuthSession } from "../appleAuthSession";

jest.mock("expo-web-browser");
jest.mock("expo-crypto", () => {
  const nodeCrypto = jest.requireActual("node:crypto");
  return {
    CryptoDigestAlgorithm: { SHA256: "SHA-256" },
    randomUUID: nodeCrypto.randomUUID,
    digestStringAsync: async (algorithm, text) => nodeCrypto.createHash(algorithm).update(text).digest("hex"),
  };
});

const browser = jest.mocked(openAuthSessionAsync);

const appleAuth = createAppleAuthSession({
  appLinkPrefix: "https://example.com/app",
  appleServicesId: "com.example.signin",
});

function getAppleParameters() {
  return Object.fromEntries(new URL(browser.mock.lastCall![0]).searchParams);
}

/** The server's redirect echoes the request's state, unless `fields` overrides it. */
function setRedirectFields(fields: Record<string, string>) {
  browser.mockImplementation(async (_appleUrl, returnUrl) => {
    const fragment = new URLSearchParams({ state: getAppleParameters().state!, ...fields });
    return { type: "success", url: `${returnUrl}#${fragment}` };
  });
}

beforeEach(() => setRedirectFields({ id_token: "identity-token", code: "authorization-code" }));

it("returns the identity token and the authorization code from the redirect", async () => {
  expect(await appleAuth.requestCredential()).toMatchObject({
    identityToken: "identity-token",
    authorizationCode: "authorization-code",
  });
});

it("asks Apple to post its result to the server", async () => {
  await appleAuth.requestCredential();

  expect(getAppleParameters()).toMatchObject({
    client_id: "com.example.signin",
    redirect_uri: "https://example.com/auth/apple/callback",
    response_mode: "form_post",
    response_type: "code id_token",
    scope: "email",
  });
});

it("waits for the verified app link", async () => {
  await appleAuth.requestCredential();

  expect(browser.mock.lastCall!.slice(1)).toEqual([
    "https://example.com/app/apple",
    { preferUniversalLinks: true },
  ]);
});

it("gives Apple only the hash of the nonce", async () => {
  const credential = await appleAuth.requestCredential();

  expect(getAppleParameters().nonce).toBe(createHash("sha256").update(credential!.rawNonce).digest("hex"));
});

it("rejects a redirect with another request's state", async () => {
  setRedirectFields({ state: "other-state", id_token: "identity-token", code: "authorization-code" });

  await expect(appleAuth.requestCredential()).rejects.toThrow("state_mismatch");
});

it("rejects a redirect without an identity token", async () => {
  setRedirectFields({ code: "authorization-code" });

  await expect(appleAuth.requestCredential()).rejects.toThrow("must contain id_token and code");
});

it("returns null when the learner cancels on Apple's page", async () => {
  setRedirectFields({ error: "user_cancelled_authorize" });

  expect(await appleAuth.requestCredential()).toBeNull();
});

it("returns null when the learner closes the browser", async () => {
  browser.mockResolvedValue({ type: WebBrowserResultType.CANCEL });

  expect(await appleAuth.requestCredential()).toBeNull();
});
