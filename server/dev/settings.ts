import { existsSync, readFileSync } from "node:fs";
import { parseEnv } from "node:util";

import { z } from "zod";

import { databaseUrlSchema, logLevelSchema, parseEnvironment, portSchema } from "../src/config";

const ENV_FILE = new URL("../.env", import.meta.url);

const settingsSchema = z.object({
  DATABASE_URL: databaseUrlSchema.default("postgres://postgres:postgres@localhost:5432/earshape"),
  PORT: portSchema.default(3000),
  SMTP_PORT: portSchema.default(1025),
  INBOX_PORT: portSchema.default(1080),
  LOG_LEVEL: logLevelSchema.default("warn"),
});

/** The settings of development, tests and benchmarks. The environment wins over server/.env. */
export function readDevSettings() {
  const fileVariables = existsSync(ENV_FILE) ? parseEnv(readFileSync(ENV_FILE, "utf8")) : {};
  return parseEnvironment(settingsSchema, { ...fileVariables, ...process.env });
}
