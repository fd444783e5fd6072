import { randomUUID } from "node:crypto";

import { normalizeEmail } from "../../../domain/account/credentials";
import { createTemporaryDatabase } from "../../dev/databases";
import { createDevDependencies, LIFTED_RATE_LIMITS } from "../../dev/devDependencies";
import { LOOPBACK_ADDRESS } from "../../dev/ports";
import type { Session } from "../../src/api/authRoutes";
import { createApp } from "../../src/app";
import type { Mail } from "../../src/auth/mailer";
import type { Clock } from "../../src/clock";
import { openDatabase } from "../../src/database/database";
import type { Dependencies } from "../../src/dependencies";
import { startHttpServer } from "../../src/http/httpServer";
import type { RateLimits } from "../../src/limits";
import { createLogger } from "../../src/logger";
import { createBearerClient, createHttpClient } from "./httpClient";
import { TestClock } from "./TestClock";

export const PUBLIC_URL = "https://api.earshape.test";

export type TestServerOptions<ServerClock extends Clock = TestClock> = Partial<
  Omit<Dependencies, "clock" | "rateLimits" | "database" | "logger">
> & {
  clock?: ServerClock;
  /** The limits that are not given are lifted. */
  rateLimits?: Partial<RateLimits>;
  /** An existing database, which `stop` keeps. The default is a new one, which `stop` drops. */
  databaseUrl?: string;
};

export function createEmail(): string {
  return `learner-${randomUUID()}@example.com`;
}

export async function listenOnLoopback(app: Parameters<typeof startHttpServer>[0]) {
  const { port, close } = await startHttpServer(app, { port: 0, host: LOOPBACK_ADDRESS });
  return { url: `http://${LOOPBACK_ADDRESS}:${port}`, close };
}

/** Starts the real app on loopback and PostgreSQL. It captures mail and logs, and uses the dev stand-ins. */
export async function startTestServer<ServerClock extends Clock = TestClock>(
  options: TestServerOptions<ServerClock> = {},
) {
  const temporaryDatabase = options.databaseUrl ? undefined : await createTemporaryDatabase();
  const databaseUrl = options.databaseUrl ?? temporaryDatabase!.url;
  const clock = (options.clock ?? new TestClock()) as ServerClock;
  const sentMails: Mail[] = [];
  const logLines: string[] = [];
  const logger = createLogger("debug", { write: (line) => logLines.push(line) });

  const dependencies = createDevDependencies({
    database: openDatabase(databaseUrl, logger),
    mailer: { sendMail: async (mail) => void sentMails.push(mail) },
    logger,
    publicUrl: PUBLIC_URL,
    ...options,
    clock,
    rateLimits: { ...LIFTED_RATE_LIMITS, ...options.rateLimits },
  });
  const app = createApp(dependencies);
  const { url, close } = await listenOnLoopback(app);
  const client = createHttpClient(url);

  function readSignInCode(email: string): string {
    const code = sentMails.findLast((mail) => mail.to === normalizeEmail(email))?.subject.match(/\d{6}/)?.[0];
    if (!code) throw new Error(`No sign-in code was sent to ${email}`);
    return code;
  }

  async function requestSignInCode(email: string): Promise<string> {
    await client.post("/auth/magic-link", { email });
    return readSignInCode(email);
  }

  /** Returns the session, together with the methods of a client that sends its token. */
  async function signIn(email = createEmail()) {
    const code = await requestSignInCode(email);
    const session: Session = (await client.post("/auth/magic-link/verify", { email, code })).body;
    return { ...session, ...createBearerClient(url, session.token) };
  }

  async function stopServer() {
    await close();
    await dependencies.database.$client.end();
    await temporaryDatabase?.drop();
  }

  return {
    ...client,
    url,
    databaseUrl,
    app,
    dependencies,
    clock,
    sentMails,
    logLines,
    readSignInCode,
    requestSignInCode,
    signIn,
    stop: stopServer,
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer<TestClock>>>;
