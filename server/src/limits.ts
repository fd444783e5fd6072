import { DAY_MS, SECOND_MS } from "../../domain/time";

export const MAX_BODY_BYTES = 512 * 1024;
/** A matrix slot of a pushed preset, the deepest value that the app sends, is at depth 7. */
export const MAX_JSON_DEPTH = 16;
export const MAX_PRESET_PARAMS_BYTES = 16 * 1024;
/** Per user. Deleted presets do not count. */
export const MAX_PRESET_COUNT = 5000;
export const PULL_PAGE_SIZE = 500;

export const MAX_WRONG_CODE_ATTEMPTS = 5;
export const SESSION_LIFETIME_MS = 180 * DAY_MS;

/** For one call to PostgreSQL, the mail server, Apple or Google. The app's own timeout is 15 s. */
export const UPSTREAM_TIMEOUT_MS = 10 * SECOND_MS;

export const RATE_LIMITS = {
  codeRequestsPerAddress: { maxCount: 5, windowSeconds: 15 * 60 },
  /** With five attempts for each code, this allows 100 guesses a day at one address. */
  dailyCodeRequestsPerAddress: { maxCount: 20, windowSeconds: 24 * 60 * 60 },
  codeRequestsPerClient: { maxCount: 60, windowSeconds: 60 * 60 },
  signInAttemptsPerClient: { maxCount: 100, windowSeconds: 15 * 60 },
  receiptsPerUser: { maxCount: 30, windowSeconds: 10 * 60 },
  requestsPerUser: { maxCount: 600, windowSeconds: 60 },
  requestsPerClient: { maxCount: 3000, windowSeconds: 60 },
};

export type RateLimits = typeof RATE_LIMITS;
