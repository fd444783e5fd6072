import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { parseEnv } from "node:util";

import { afterAll, expect, it } from "vitest";

import { parseConfig } from "../../src/config";
import { createAppStoreSigner } from "../mocks/appStoreSigner";
import { generateEcKeys, generateRsaKeys } from "../mocks/tokenIssuer";
import { createProductionEnvironment } from "../support/serverProcess";

const directory = mkdtempSync(join(tmpdir(), "earshape-config-"));
afterAll(() => rmSync(directory, { recursive: true }));

function writeTemporaryFile(name: string, content: string | Buffer) {
  writeFileSync(join(directory, name), content);
  return join(directory, name);
}

const PEM_FORMAT = { type: "pkcs8", format: "pem" } as const;
const rsaKey = generateRsaKeys().privateKey.export(PEM_FORMAT);
const appleKeyFile = writeTemporaryFile("apple.p8", generateEcKeys().privateKey.export(PEM_FORMAT));
const serviceAccount = JSON.stringify({ client_email: "play@example.com", private_key: rsaKey });

const exampleEnvironment = parseEnv(readFileSync(new URL("../../.env.example", import.meta.url), "utf8"));
const minimalEnvironment = await createProductionEnvironment("postgres://localhost/earshape");
const fullEnvironment = {
  ...minimalEnvironment,
  APPLE_TEAM_ID: "TEAM123",
  ANDROID_CERTIFICATE_FINGERPRINTS: `${"ab:".repeat(31)}ab, ${"CD:".repeat(31)}CD`,
  APPLE_SIGN_IN_SERVICES_ID: "com.earshape.sign-in",
  APPLE_SIGN_IN_KEY_ID: "KEY123",
  APPLE_SIGN_IN_KEY_FILE: appleKeyFile,
  APP_STORE_APP_ID: "1234567890",
  APP_STORE_ISSUER_ID: "issuer-id",
  APP_STORE_KEY_ID: "KEY456",
  APP_STORE_KEY_FILE: appleKeyFile,
  APP_STORE_ROOT_CERTIFICATE_FILE: writeTemporaryFile(
    "root.cer",
    (await createAppStoreSigner()).rootCertificate,
  ),
  GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: writeTemporaryFile("account.json", serviceAccount),
  GOOGLE_PLAY_PUSH_ACCOUNT_EMAIL: "push@example.com",
};

it("names every required variable that .env.example leaves empty", () => {
  expect(() => parseConfig({ ...exampleEnvironment })).toThrow(
    "Invalid configuration. PUBLIC_URL: must be set; SECRET_KEY: must be set; SMTP_URL: must be set; " +
      "MAIL_FROM: must be set; TRUSTED_PROXY_COUNT: must be set",
  );
});

it("lists every variable in .env.example", () => {
  expect(Object.keys(exampleEnvironment)).toEqual(expect.arrayContaining(Object.keys(fullEnvironment)));
});

it("turns Apple and the stores off when their variables are empty", () => {
  const config = parseConfig({ ...exampleEnvironment, ...minimalEnvironment });

  expect(config).toMatchObject({ appleSignIn: null, appStore: null, googlePlay: null });
});

it("reads a full configuration", () => {
  expect(parseConfig(fullEnvironment)).toMatchObject({
    appLinks: { androidFingerprints: [`${"AB:".repeat(31)}AB`, `${"CD:".repeat(31)}CD`] },
    appleSignIn: { teamId: "TEAM123", keyId: "KEY123" },
    appStore: { appAppleId: 1234567890, keyId: "KEY456" },
    googlePlay: { serviceAccount: { email: "play@example.com" }, pushAccountEmail: "push@example.com" },
  });
});

it("drops a trailing slash from PUBLIC_URL", () => {
  const config = parseConfig({ ...minimalEnvironment, PUBLIC_URL: "https://api.example.com/" });

  expect(config.publicUrl).toBe("https://api.example.com");
});

it.each([
  ["DATABASE_URL", "mysql://localhost/earshape", "must be a postgres:// URL"],
  ["PUBLIC_URL", "http://api.example.com", "must be an https:// URL"],
  ["PUBLIC_URL", "https://example.com/api", "must have no path"],
  ["SECRET_KEY", "short", "must have at least 32 characters"],
  ["TRUSTED_PROXY_COUNT", "true", "must be an integer in [0, 9]"],
  ["ANDROID_CERTIFICATE_FINGERPRINTS", "AB:CD", "must be SHA-256 fingerprints"],
  ["APP_STORE_KEY_ID", "", "must be set"],
  ["APP_STORE_KEY_FILE", join(directory, "missing.p8"), "must name a readable file"],
  ["APPLE_SIGN_IN_KEY_FILE", writeTemporaryFile("rsa.pem", rsaKey), "must name a readable file with a P-256"],
])("refuses %s=%s", (name, value, expectedProblem) => {
  expect(() => parseConfig({ ...fullEnvironment, [name]: value })).toThrow(`${name}: ${expectedProblem}`);
});
