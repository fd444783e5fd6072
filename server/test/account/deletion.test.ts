import { randomUUID } from "node:crypto";

import { getTableName } from "drizzle-orm";
import { beforeEach, expect, it } from "vitest";

import * as schema from "../../src/database/schema";
import { blockWrites, dumpDatabase, runQuery } from "../support/databaseProbes";
import { setUpServer } from "../support/fixtures";
import { getOutcome } from "../support/httpClient";
import { buildFakeAppleCredential, buildFakeReceipt } from "../support/standInBuilders";
import { buildLessonCompletion, buildPreset } from "../support/syncBuilders";
import { pullChanges, pullXp } from "../support/syncRequests";
import { createEmail } from "../support/testServer";

const TABLE_NAMES = Object.values(schema).map(getTableName).sort();

const server = await setUpServer();
beforeEach(async () => void (await runQuery(server, `TRUNCATE ${TABLE_NAMES.join(", ")}`)));

async function createAccountInEveryTable() {
  const email = createEmail();
  const learner = await server.signIn(email);
  await server.post("/auth/apple", buildFakeAppleCredential(email));
  await server.requestSignInCode(email);
  await learner.post("/auth/link", { guestId: randomUUID() });
  await learner.post("/sync", { events: [buildLessonCompletion()], records: [buildPreset()] });
  await learner.post("/entitlement", buildFakeReceipt());

  expect(Object.keys(await dumpDatabase(server)).sort()).toEqual(TABLE_NAMES);
  return { ...learner, email };
}

it("leaves no row except the rate limits of the client's IP address", async () => {
  const learner = await createAccountInEveryTable();

  await learner.delete("/account");

  const clientLimit = expect.objectContaining({ key: expect.stringContaining("PerClient:") });
  expect(await dumpDatabase(server)).toEqual({ rate_limits: [clientLimit, clientLimit] });
});

it("answers the user's other device with 401", async () => {
  const phone = await server.signIn();
  const tablet = await server.signIn(phone.user.email!);

  await phone.delete("/account");

  expect(getOutcome(await tablet.get("/sync"))).toBe("401 unauthorized");
});

it.each([
  ["/sync", { events: [buildLessonCompletion()], records: [] }],
  ["/auth/link", { guestId: randomUUID() }],
])("answers a POST %s that deletion overtakes with 401", async (path, body) => {
  const learner = await server.signIn();
  const lock = await blockWrites(server, learner.user.id);
  const response = learner.post(path, body);
  await lock.waitUntilBlocked();

  await lock.deleteUser(learner.user.id);
  await lock.release();

  expect(getOutcome(await response)).toBe("401 unauthorized");
});

it("keeps another user's progress", async () => {
  const learner = await createAccountInEveryTable();
  const otherLearner = await createAccountInEveryTable();

  await learner.delete("/account");

  expect(await pullXp(otherLearner)).toBe(10);
});

it("gives the same address an empty account afterwards", async () => {
  const learner = await createAccountInEveryTable();

  await learner.delete("/account");

  expect(await pullChanges(await server.signIn(learner.email))).toMatchObject({
    records: [],
    totals: { xp: 0 },
  });
});
