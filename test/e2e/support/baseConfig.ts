import path from "node:path";

import type { PlaywrightTestConfig } from "@playwright/test";

import { readDevSettings } from "@/server/dev/settings";

import { LAUNCH_OPTIONS } from "./chromium";

export const REPOSITORY_ROOT = path.resolve(import.meta.dirname, "../../..");
export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Set APP_URL to test against an `npm run dev` that already runs on its default ports. */
const runningAppUrl = process.env.APP_URL;

const TEST_PORTS = { METRO_PORT: "18081", PORT: "13000", SMTP_PORT: "11025", INBOX_PORT: "11080" };

export const INBOX_URL = `http://127.0.0.1:${runningAppUrl ? readDevSettings().INBOX_PORT : TEST_PORTS.INBOX_PORT}`;

function getTestDatabaseUrl(): string {
  const url = new URL(readDevSettings().DATABASE_URL);
  url.pathname += "_e2e";
  return url.href;
}

/** Runs the README's command, on ports and a database of its own. */
const DEV_COMMAND: PlaywrightTestConfig["webServer"] = {
  command: "npm run dev",
  cwd: REPOSITORY_ROOT,
  env: { ...TEST_PORTS, DATABASE_URL: getTestDatabaseUrl(), CI: "1" },
  url: `http://localhost:${TEST_PORTS.METRO_PORT}`,
  timeout: 300_000,
  gracefulShutdown: { signal: "SIGINT", timeout: 10_000 },
};

export const BASE_CONFIG: PlaywrightTestConfig = {
  webServer: runningAppUrl ? undefined : DEV_COMMAND,
  globalSetup: path.join(import.meta.dirname, "waitForBundle.ts"),
  // Runs against one preview can overlap, and each clears its output directory when it starts.
  outputDir: path.join(
    REPOSITORY_ROOT,
    "artifacts/playwright",
    (process.env.PLAYWRIGHT_RUN_ID ??= String(process.pid)),
  ),
  reporter: "list",
  // The tests listen to real-time audio, which needs the processor to itself.
  workers: 1,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: runningAppUrl ?? `http://localhost:${TEST_PORTS.METRO_PORT}`,
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    locale: "en-US",
    actionTimeout: 45_000,
    screenshot: "only-on-failure",
    launchOptions: LAUNCH_OPTIONS,
  },
};
