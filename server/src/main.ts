import { routes } from "./api/routes";
import { createApp } from "./app";
import { createAppleSignIn } from "./auth/appleSignIn";
import { createKeyring } from "./auth/keyring";
import { createSmtpMailer } from "./auth/mailer";
import { createAppStoreClient } from "./billing/apple/appStoreClient";
import { createGooglePlayClient } from "./billing/google/googlePlayClient";
import { systemClock as clock } from "./clock";
import { parseConfig } from "./config";
import { openDatabase } from "./database/database";
import type { Dependencies } from "./dependencies";
import { startHttpServer } from "./http/httpServer";
import { exitWithError, runUntilSignal } from "./lifecycle";
import { PULL_PAGE_SIZE, RATE_LIMITS } from "./limits";
import { createLogger } from "./logger";

async function runServer(): Promise<void> {
  const config = parseConfig(process.env);
  const logger = createLogger(config.logLevel);
  const redirectUri = config.publicUrl + routes.forwardAppleCallback.path;
  const pushAudience = config.publicUrl + routes.receiveGoogleNotification.path;

  const dependencies: Dependencies = {
    database: openDatabase(config.databaseUrl, logger, config.databasePoolSize),
    mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
    keyring: createKeyring(config.secretKey),
    clock,
    logger,
    appleSignIn: config.appleSignIn && createAppleSignIn({ ...config.appleSignIn, redirectUri }, clock),
    stores: {
      apple: config.appStore && createAppStoreClient(config.appStore, clock),
      google: config.googlePlay && createGooglePlayClient({ ...config.googlePlay, pushAudience }, clock),
    },
    publicUrl: config.publicUrl,
    appLinks: config.appLinks,
    trustedProxyCount: config.trustedProxyCount,
    rateLimits: RATE_LIMITS,
    pullPageSize: PULL_PAGE_SIZE,
  };

  const server = await startHttpServer(createApp(dependencies), { port: config.port });
  await runUntilSignal(server, dependencies);
}

await runServer().catch(exitWithError);
