import type { KeyObject } from "node:crypto";

import { Hono } from "hono";
import { HTTPException } from "hono/http-exception";
import { jwtVerify, type JWTPayload } from "jose";
import { afterAll, onTestFinished } from "vitest";

import type { Clock } from "../../src/clock";
import { listenOnLoopback } from "../support/testServer";

/** Starts an HTTP server on loopback, for the length of a test file. The caller adds routes to `app`. */
export async function startMockService(clock: Clock) {
  let failingPathPrefix: string | null = null;
  const app = new Hono();
  app.use(async (context, next) =>
    failingPathPrefix && context.req.path.startsWith(failingPathPrefix)
      ? context.text("Outage", 500)
      : next(),
  );
  const { url, close } = await listenOnLoopback(app);
  afterAll(close);

  /** Lasts until the end of the test. */
  function beginOutage(pathPrefix = "/") {
    failingPathPrefix = pathPrefix;
    onTestFinished(() => void (failingPathPrefix = null));
  }

  /** Responds with 401 unless `token` is current, is signed by `publicKey` and has the expected fields. */
  async function requireToken(token: unknown, publicKey: KeyObject, expectedFields: JWTPayload) {
    const options = { currentDate: new Date(clock.getTimeMs()), requiredClaims: ["iat", "exp"] };
    const result = await jwtVerify(String(token), publicKey, options).catch(() => null);
    const fields: JWTPayload = { ...result?.protectedHeader, ...result?.payload };
    if (Object.entries(expectedFields).some(([name, value]) => fields[name] !== value))
      throw new HTTPException(401);
  }

  return { app, url, beginOutage, requireToken };
}
