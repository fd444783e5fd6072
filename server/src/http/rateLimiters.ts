import { getTableName } from "drizzle-orm";
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";

import { SECOND_MS } from "../../../domain/time";
import { ApiError } from "../api/errors";
import { rateLimits as rateLimitsTable } from "../database/schema";
import type { Dependencies } from "../dependencies";
import type { RateLimits } from "../limits";

type LimitName = keyof RateLimits;

interface RateLimiter {
  /** Throws `rate_limited` when `key` is over its limit. */
  countRequest(key: string): Promise<void>;
  resetCount(key: string): Promise<void>;
}

export type RateLimiters = Record<LimitName, RateLimiter>;

function wrapLimiter(
  limiter: RateLimiterMemory | RateLimiterPostgres,
  encodeKey = (key: string) => key,
): RateLimiter {
  return {
    async countRequest(key) {
      try {
        await limiter.consume(encodeKey(key));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const retryAfterSeconds = Math.max(Math.ceil(rejection.msBeforeNext / SECOND_MS), 1);
        const message = `${limiter.keyPrefix} allows ${limiter.points} in ${limiter.duration} s`;
        throw new ApiError("rate_limited", message, { retryAfterSeconds });
      }
    },
    async resetCount(key) {
      await limiter.delete(encodeKey(key));
    },
  };
}

export function createRateLimiters({ database, keyring, rateLimits }: Dependencies): RateLimiters {
  function getOptions(name: LimitName) {
    return { keyPrefix: name, points: rateLimits[name].maxCount, duration: rateLimits[name].windowSeconds };
  }

  /** Holds across instances and restarts. Keys are addresses, so they are stored as hashes. */
  function createSharedLimiter(name: LimitName) {
    const limiter = new RateLimiterPostgres({
      ...getOptions(name),
      storeClient: database.$client,
      tableName: getTableName(rateLimitsTable),
      tableCreated: true,
    });
    return wrapLimiter(limiter, (key) => keyring.hashText(key));
  }

  /** Protects one instance from overload, without a write to PostgreSQL for each request. */
  function createLocalLimiter(name: LimitName) {
    return wrapLimiter(new RateLimiterMemory(getOptions(name)));
  }

  return {
    codeRequestsPerAddress: createSharedLimiter("codeRequestsPerAddress"),
    dailyCodeRequestsPerAddress: createSharedLimiter("dailyCodeRequestsPerAddress"),
    codeRequestsPerClient: createSharedLimiter("codeRequestsPerClient"),
    signInAttemptsPerClient: createSharedLimiter("signInAttemptsPerClient"),
    receiptsPerUser: createSharedLimiter("receiptsPerUser"),
    requestsPerUser: createLocalLimiter("requestsPerUser"),
    requestsPerClient: createLocalLimiter("requestsPerClient"),
  };
}
