import { expect, it } from "vitest";

import { blockWrites } from "../support/databaseProbes";
import { startDatabaseProxy } from "../support/databaseProxy";
import { setUpServer } from "../support/fixtures";
import { getOutcome } from "../support/httpClient";
import { buildLessonCompletion, buildList, buildPreset } from "../support/syncBuilders";
import { pullChanges } from "../support/syncRequests";

const server = await setUpServer();

async function startProxiedInstance() {
  const proxy = await startDatabaseProxy(server.databaseUrl);
  const instance = await server.startInstance({ databaseUrl: proxy.url });
  return { proxy, learner: await instance.signIn() };
}

async function startPushThatWaitsToWrite() {
  const { proxy, learner } = await startProxiedInstance();
  const batch = { events: [buildLessonCompletion()], records: [buildPreset()] };
  const lock = await blockWrites(server, learner.user.id);
  const response = learner.post("/sync", batch);
  await lock.waitUntilBlocked();
  return { proxy, learner, batch, lock, response };
}

it("answers 503 and stores no part of a push when PostgreSQL shuts down before the commit", async () => {
  const { learner, lock, response } = await startPushThatWaitsToWrite();

  await lock.terminateBlockedWrite();

  expect(getOutcome(await response)).toBe("503 unavailable");
  await lock.release();
  expect(await pullChanges(learner)).toMatchObject({ records: [], totals: { xp: 0 } });
});

it("answers 503 when the connection is lost during a push", async () => {
  const { proxy, response } = await startPushThatWaitsToWrite();

  proxy.beginOutage();

  expect(getOutcome(await response)).toBe("503 unavailable");
});

it("applies a push once when it is retried after the connection was lost", async () => {
  const { proxy, learner, batch, lock, response } = await startPushThatWaitsToWrite();
  proxy.beginOutage();
  await Promise.all([response, lock.release()]);
  proxy.endOutage();

  await learner.post("/sync", batch);

  expect(await pullChanges(learner)).toMatchObject({ records: batch.records, totals: { xp: 10 } });
});

it("answers 503 when the connection is lost inside a transaction", async () => {
  const { proxy, learner } = await startProxiedInstance();
  const email = learner.user.email!;
  const code = await server.requestSignInCode(email);
  const lock = await blockWrites(server, learner.user.id);
  const response = learner.post("/auth/magic-link/verify", { email, code });
  await lock.waitUntilBlocked();

  proxy.beginOutage();

  expect(getOutcome(await response)).toBe("503 unavailable");
});

it.each(["/health", "/sync", "/entitlement"])("answers GET %s with 503 during an outage", async (path) => {
  const { proxy, learner } = await startProxiedInstance();

  proxy.beginOutage();

  expect(getOutcome(await learner.get(path))).toBe("503 unavailable");
});

it("recovers after more failed requests than the pool has connections", async () => {
  const { proxy, learner } = await startProxiedInstance();
  proxy.beginOutage();
  await Promise.all(buildList(30, () => learner.get("/sync")));

  proxy.endOutage();

  expect(getOutcome(await learner.get("/sync"))).toBe("200");
});
