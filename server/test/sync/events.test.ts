import { expect, it } from "vitest";

import { blockWrites } from "../support/databaseProbes";
import { setUpServer } from "../support/fixtures";
import { buildEvent, buildEventOfEachType, buildLessonCompletion, buildList } from "../support/syncBuilders";
import { pullChanges, pullXp, pushEvents } from "../support/syncRequests";

const server = await setUpServer();

it("adds one event of each type to the totals", async () => {
  const learner = await server.signIn();

  await pushEvents(learner, ...buildEventOfEachType());

  expect((await pullChanges(learner)).totals).toMatchObject({
    xp: 85,
    completedLessonIds: ["m01-l1"],
    checkpointActIds: [1],
    placementActIds: [2],
    passedDates: [{ first: "2027-01-10", last: "2027-01-10" }],
    drillRoundCount: 1,
    achievements: [{ unlockedAt: "2027-01-10T12:00:00.000Z" }],
    heartEvents: [{ type: "heartLost" }, { type: "heartRestored" }],
  });
});

it("accepts a retried event without paying for it again", async () => {
  const learner = await server.signIn();
  const event = buildLessonCompletion();
  await pushEvents(learner, event);

  const results = await pushEvents(learner, event);

  expect([results, await pullXp(learner)]).toEqual([[{ id: event.id, status: "accepted" }], 10]);
});

it("pays once for an event that one batch repeats with its id in capitals", async () => {
  const learner = await server.signIn();
  const event = buildLessonCompletion();

  await pushEvents(learner, event, { ...event, id: event.id.toUpperCase() });

  expect(await pullXp(learner)).toBe(10);
});

it("pays once when two devices pass the same Daily Patch", async () => {
  const learner = await server.signIn();
  const buildPass = () => buildEvent({ type: "dailyPassed", date: "2027-01-10", isFirstTry: false });
  await pushEvents(learner, buildPass());

  await pushEvents(learner, buildPass());

  expect(await pullXp(learner)).toBe(20);
});

it("counts each event once when five pushes that share one have all read the same revision", async () => {
  const learner = await server.signIn();
  const sharedEvent = buildLessonCompletion();
  const lock = await blockWrites(server, learner.user.id);
  const pushes = buildList(5, () => pushEvents(learner, sharedEvent, buildLessonCompletion()));
  await lock.waitUntilBlocked(5);

  await Promise.all([lock.release(), ...pushes]);

  expect(await pullXp(learner)).toBe(60);
});

it.each([
  ["a future time with the server's", "2027-01-15T00:00:00.000Z", "2027-01-10T12:00:00.000Z"],
  ["a time that has an offset with UTC", "2027-01-10T12:00:00+02:00", "2027-01-10T10:00:00.000Z"],
])("replaces %s", async (_description, occurredAt, expectedTime) => {
  const learner = await server.signIn();

  await pushEvents(learner, buildEvent({ type: "heartLost" }, occurredAt));

  expect((await pullChanges(learner)).totals.heartEvents[0].occurredAt).toBe(expectedTime);
});

it("ignores an XP amount that the client claims", async () => {
  const learner = await server.signIn();

  await pushEvents(learner, { ...buildLessonCompletion(), xp: 9000 });

  expect(await pullXp(learner)).toBe(10);
});

it("rejects an invalid event and applies the rest of the batch", async () => {
  const learner = await server.signIn();
  const invalidEvent = buildEvent({ type: "placementPassed", actId: 8 });
  const validEvent = buildLessonCompletion();

  const results = await pushEvents(learner, invalidEvent, validEvent);

  expect(results).toEqual([
    { id: invalidEvent.id, status: "rejected", reason: "actId: Too big: expected number to be <=7" },
    { id: validEvent.id, status: "accepted" },
  ]);
});
