import { networkInterfaces } from "node:os";

import { Hono } from "hono";
import { cors } from "hono/cors";
import MailDev from "maildev";

import { createApp } from "../src/app";
import { createSmtpMailer } from "../src/auth/mailer";
import { openDatabase } from "../src/database/database";
import { startHttpServer } from "../src/http/httpServer";
import { exitWithError, runUntilSignal } from "../src/lifecycle";
import { RATE_LIMITS } from "../src/limits";
import { createLogger } from "../src/logger";
import { prepareDatabase } from "./databases";
import { createDevDependencies, LIFTED_RATE_LIMITS } from "./devDependencies";
import { LOOPBACK_ADDRESS, requireFreePort } from "./ports";
import { readDevSettings } from "./settings";

function listServerUrls(port: number): string[] {
  const networkAddresses = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => address);
  return ["localhost", ...networkAddresses].map((host) => `http://${host}:${port}`);
}

async function runDevServer(): Promise<void> {
  const { DATABASE_URL, LOG_LEVEL, ...ports } = readDevSettings();
  await prepareDatabase(DATABASE_URL);
  for (const [variableName, port] of Object.entries(ports)) await requireFreePort(variableName, port);

  const inboxHosts = { ip: LOOPBACK_ADDRESS, webIp: LOOPBACK_ADDRESS };
  await new MailDev({ ...inboxHosts, smtp: ports.SMTP_PORT, web: ports.INBOX_PORT, silent: true }).listen();

  const logger = createLogger(LOG_LEVEL);
  const dependencies = createDevDependencies({
    database: openDatabase(DATABASE_URL, logger),
    mailer: createSmtpMailer(
      `smtp://${LOOPBACK_ADDRESS}:${ports.SMTP_PORT}?ignoreTLS=true`,
      "Earshape <sign-in@earshape.test>",
    ),
    logger,
    publicUrl: `http://localhost:${ports.PORT}`,
    // Every development client has the same IP address. One limit stays, so that the app's screen for it can be seen.
    rateLimits: { ...LIFTED_RATE_LIMITS, codeRequestsPerAddress: RATE_LIMITS.codeRequestsPerAddress },
  });

  // Only the browser preview needs CORS.
  const app = new Hono()
    .use(cors({ exposeHeaders: ["Retry-After"], maxAge: 600 }))
    .mount("/", createApp(dependencies).fetch, { replaceRequest: false });
  const server = await startHttpServer(app, { port: ports.PORT });

  console.log(`Server: ${listServerUrls(server.port).join(", ")}`);
  console.log(`Mail inbox: http://${LOOPBACK_ADDRESS}:${ports.INBOX_PORT}`);
  await runUntilSignal(server, dependencies);
}

await runDevServer().catch(exitWithError);
