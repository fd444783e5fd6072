import { readFileSync } from "node:fs";
import { join } from "node:path";

import { beforeAll, expect, it, onTestFinished } from "vitest";

import { createTemporaryDatabase } from "../../dev/databases";
import { blockWrites, runQuery } from "../support/databaseProbes";
import { setUpServer } from "../support/fixtures";
import { createBearerClient, getOutcome } from "../support/httpClient";
import {
  buildServer,
  createProductionEnvironment,
  SERVER_DIRECTORY,
  spawnNode,
  startServerProcess,
} from "../support/serverProcess";
import { buildFakeAppleCredential, buildFakeReceipt } from "../support/standInBuilders";
import { buildLessonCompletion } from "../support/syncBuilders";
import { pullXp, pushEvents } from "../support/syncRequests";

const server = await setUpServer();
const environment = await createProductionEnvironment(server.databaseUrl);
beforeAll(buildServer);

async function startProductionServer(token: string) {
  const { url, stop } = await startServerProcess(["dist/main.js"], environment);
  onTestFinished(async () => void (await stop("SIGKILL")));
  return { client: createBearerClient(url, token), stop };
}

/** The learner has 10 XP stored, and the push is worth 10 more. */
async function startPushThatWaitsToWrite() {
  const learner = await server.signIn();
  const { client, stop } = await startProductionServer(learner.token);
  await pushEvents(client, buildLessonCompletion());

  const batch = { events: [buildLessonCompletion()], records: [] };
  const lock = await blockWrites(server, learner.user.id);
  const outcome = client.post("/sync", batch).then(getOutcome, () => "no response");
  const firstResult = await Promise.race([lock.waitUntilBlocked().then(() => "blocked"), outcome]);
  expect(firstResult).toBe("blocked");
  return { learner, client, stop, batch, lock, outcome };
}

it("loses and repeats nothing when it is killed during a push", async () => {
  const { learner, stop, batch, lock } = await startPushThatWaitsToWrite();
  await stop("SIGKILL");
  await lock.release();
  const { client } = await startProductionServer(learner.token);

  await client.post("/sync", batch);

  expect(await pullXp(client)).toBe(20);
});

it("answers the push in progress before it exits on SIGTERM", async () => {
  const { client, stop, lock, outcome } = await startPushThatWaitsToWrite();

  const exit = stop("SIGTERM");
  await expect.poll(() => client.get("/health").catch(() => "refused")).toBe("refused");
  await lock.release();

  expect([await outcome, (await exit).exitCode]).toEqual(["200", 0]);
});

it.each([
  ["/auth/apple", "503 apple_not_configured", buildFakeAppleCredential("ada@example.com")],
  ["/entitlement", "503 store_not_configured", buildFakeReceipt()],
  ["/auth/magic-link", "503 unavailable", { email: "ada@example.com" }],
])("answers POST %s with %s and does not fall back to a stand-in", async (path, expectedOutcome, body) => {
  const { client } = await startProductionServer((await server.signIn()).token);

  expect(getOutcome(await client.post(path, body))).toBe(expectedOutcome);
});

it("bundles only src/ and domain/", () => {
  const { sources } = JSON.parse(readFileSync(join(SERVER_DIRECTORY, "dist/main.js.map"), "utf8"));

  expect(new Set(sources.map((path: string) => path.match(/\w+/)?.[0]))).toEqual(new Set(["src", "domain"]));
});

it("exits with one line when the configuration is invalid", async () => {
  const { exit } = spawnNode(["dist/main.js"], { ...environment, SECRET_KEY: "" });

  expect(await exit).toEqual({ exitCode: 1, stderr: "Invalid configuration. SECRET_KEY: must be set\n" });
});

it("migrates an empty database from two processes at once", async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  const instance = await server.startInstance({ databaseUrl: database.url });
  await runQuery(instance, "DROP SCHEMA public, drizzle CASCADE; CREATE SCHEMA public");
  const runMigration = () => spawnNode(["dist/migrate.js"], { DATABASE_URL: database.url }).exit;

  const exits = await Promise.all([runMigration(), runMigration()]);

  expect([exits, await pullXp(await instance.signIn())]).toMatchObject([
    [{ exitCode: 0 }, { exitCode: 0 }],
    0,
  ]);
});
