import { createKeyring } from "../src/auth/keyring";
import { systemClock } from "../src/clock";
import type { Dependencies } from "../src/dependencies";
import { PULL_PAGE_SIZE, RATE_LIMITS, type RateLimits } from "../src/limits";
import { fakeAppleSignIn } from "./fakeAppleSignIn";
import { createFakeStore } from "./fakeStore";

/** The limiters still count, but never refuse. */
export const LIFTED_RATE_LIMITS = Object.fromEntries(
  Object.entries(RATE_LIMITS).map(([name, limit]) => [name, { ...limit, maxCount: 1_000_000_000 }]),
) as RateLimits;

type RequiredDependencies = Pick<Dependencies, "database" | "mailer" | "logger" | "publicUrl" | "rateLimits">;

/** Completes `dependencies` with stand-ins for Apple and the stores, and with a key that is not secret. */
export function createDevDependencies(
  dependencies: RequiredDependencies & Partial<Dependencies>,
): Dependencies {
  return {
    keyring: createKeyring("development-only"),
    clock: systemClock,
    appleSignIn: fakeAppleSignIn,
    stores: { apple: createFakeStore(), google: createFakeStore() },
    appLinks: { appleTeamId: null, androidFingerprints: [] },
    trustedProxyCount: 0,
    pullPageSize: PULL_PAGE_SIZE,
    ...dependencies,
  };
}
