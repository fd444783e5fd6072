import type { Logger } from "pino";

import type { AppleSignIn } from "./auth/appleSignIn";
import type { Keyring } from "./auth/keyring";
import type { Mailer } from "./auth/mailer";
import type { Store, StoreClient } from "./billing/storeClient";
import type { Clock } from "./clock";
import type { Database } from "./database/database";
import type { RateLimits } from "./limits";

/** Everything that the server needs from outside. An entry point creates it and passes it to `createApp`. */
export type Dependencies = {
  database: Database;
  mailer: Mailer;
  keyring: Keyring;
  clock: Clock;
  logger: Logger;
  /** Null when it is not configured, as is each store. */
  appleSignIn: AppleSignIn | null;
  stores: Record<Store, StoreClient | null>;
  /** The origin of emailed links and of the redirect after Apple's callback. */
  publicUrl: string;
  appLinks: { appleTeamId: string | null; androidFingerprints: string[] };
  /** The number of reverse proxies that append to X-Forwarded-For. */
  trustedProxyCount: number;
  rateLimits: RateLimits;
  pullPageSize: number;
};
