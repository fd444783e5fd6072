import { createPrivateKey, X509Certificate } from "node:crypto";
import { readFileSync } from "node:fs";

import { z } from "zod";

import { DEFAULT_POOL_SIZE } from "./database/database";

type Environment = Record<string, string | undefined>;

/** A variable that holds a path. The file is read and parsed at start. */
function defineFile<Value>(format: string, parseContent: (content: Buffer) => Value) {
  return z.string().transform((path, context) => {
    try {
      return parseContent(readFileSync(path));
    } catch {
      context.addIssue(`must name a readable file with ${format}, got ${path}`);
      return z.NEVER;
    }
  });
}

function defineUrl(protocol: RegExp, error: string) {
  return z.string().pipe(z.url({ protocol, error, abort: true }));
}

const applePrivateKeyFileSchema = defineFile("a P-256 private key in PEM format", (content) => {
  const key = createPrivateKey(content);
  z.literal("prime256v1").parse(key.asymmetricKeyDetails?.namedCurve);
  return key;
});

const serviceAccountFileSchema = defineFile("a service account key in JSON format", (content) => {
  const schema = z.object({ client_email: z.string(), private_key: z.string() });
  const account = schema.parse(JSON.parse(content.toString()));
  return { email: account.client_email, privateKey: createPrivateKey(account.private_key) };
});

const FINGERPRINT_PATTERN = /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/;

export const portSchema = z.coerce.number().int().min(0).max(65_535);
export const logLevelSchema = z.enum(["debug", "info", "warn", "error", "silent"]);
export const databaseUrlSchema = defineUrl(/^postgres(ql)?$/, "must be a postgres:// URL");

const coreSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(DEFAULT_POOL_SIZE),
  PORT: portSchema.default(3000),
  PUBLIC_URL: defineUrl(/^https$/, "must be an https:// URL").refine(
    (url) => new URL(url).pathname === "/",
    "must have no path",
  ),
  SECRET_KEY: z.string().min(32, "must have at least 32 characters"),
  SMTP_URL: defineUrl(/^smtps?$/, "must be an smtp:// or smtps:// URL"),
  MAIL_FROM: z.string().includes("@", "must contain an email address"),
  // No default is safe: too low puts every client in one rate limit, and too high lets a client choose its own.
  TRUSTED_PROXY_COUNT: z.string().regex(/^\d$/, "must be an integer in [0, 9]").transform(Number),
  LOG_LEVEL: logLevelSchema.default("info"),
  APPLE_TEAM_ID: z.string().optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: z
    .string()
    .transform((list) => list.toUpperCase().split(/\s*,\s*/))
    .pipe(z.array(z.string().regex(FINGERPRINT_PATTERN, "must be SHA-256 fingerprints, as AB:CD:...")))
    .default([]),
});

const appleSignInSchema = z
  .object({
    APPLE_TEAM_ID: z.string(),
    APPLE_SIGN_IN_SERVICES_ID: z.string(),
    APPLE_SIGN_IN_KEY_ID: z.string(),
    APPLE_SIGN_IN_KEY_FILE: applePrivateKeyFileSchema,
  })
  .transform((variables) => ({
    teamId: variables.APPLE_TEAM_ID,
    servicesId: variables.APPLE_SIGN_IN_SERVICES_ID,
    keyId: variables.APPLE_SIGN_IN_KEY_ID,
    privateKey: variables.APPLE_SIGN_IN_KEY_FILE,
  }));

const appStoreSchema = z
  .object({
    APP_STORE_APP_ID: z.string().regex(/^\d+$/, "must be the app's numeric Apple ID").transform(Number),
    APP_STORE_ISSUER_ID: z.string(),
    APP_STORE_KEY_ID: z.string(),
    APP_STORE_KEY_FILE: applePrivateKeyFileSchema,
    APP_STORE_ROOT_CERTIFICATE_FILE: defineFile(
      "a certificate",
      (content) => new X509Certificate(content).raw,
    ),
  })
  .transform((variables) => ({
    appAppleId: variables.APP_STORE_APP_ID,
    issuerId: variables.APP_STORE_ISSUER_ID,
    keyId: variables.APP_STORE_KEY_ID,
    privateKey: variables.APP_STORE_KEY_FILE,
    rootCertificate: variables.APP_STORE_ROOT_CERTIFICATE_FILE,
  }));

const googlePlaySchema = z
  .object({
    GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: serviceAccountFileSchema,
    GOOGLE_PLAY_PUSH_ACCOUNT_EMAIL: z.email(),
  })
  .transform((variables) => ({
    serviceAccount: variables.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE,
    pushAccountEmail: variables.GOOGLE_PLAY_PUSH_ACCOUNT_EMAIL,
  }));

/** An empty variable counts as unset. */
function listSetVariables(environment: Environment) {
  return Object.entries(environment).filter(([, value]) => value);
}

export function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const result = schema.safeParse(Object.fromEntries(listSetVariables(environment)), {
    error: (issue) => (issue.input === undefined ? "must be set" : undefined),
  });
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`);
  throw new Error(`Invalid configuration. ${problems.join("; ")}`);
}

/** An integration is off when no variable has its `prefix`. Otherwise all of its variables are required. */
function parseIntegration<Output>(prefix: string, schema: z.ZodType<Output>, environment: Environment) {
  const isEnabled = listSetVariables(environment).some(([name]) => name.startsWith(prefix));
  return isEnabled ? parseEnvironment(schema, environment) : null;
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(coreSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

export function parseConfig(environment: Environment) {
  const variables = parseEnvironment(coreSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    port: variables.PORT,
    publicUrl: new URL(variables.PUBLIC_URL).origin,
    secretKey: variables.SECRET_KEY,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    logLevel: variables.LOG_LEVEL,
    appLinks: {
      appleTeamId: variables.APPLE_TEAM_ID ?? null,
      androidFingerprints: variables.ANDROID_CERTIFICATE_FINGERPRINTS,
    },
    appleSignIn: parseIntegration("APPLE_SIGN_IN_", appleSignInSchema, environment),
    appStore: parseIntegration("APP_STORE_", appStoreSchema, environment),
    googlePlay: parseIntegration("GOOGLE_PLAY_", googlePlaySchema, environment),
  };
}
