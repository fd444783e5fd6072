import { expect, it } from "vitest";

import { setUpServer } from "../support/fixtures";
import { buildLessonCompletion, buildPreset } from "../support/syncBuilders";
import { pullPresetNames, pullXp, pushEvents, pushRecords } from "../support/syncRequests";
import { YESTERDAY } from "../support/TestClock";

const server = await setUpServer();

async function createTwoUsers() {
  const owner = await server.signIn();
  const event = buildLessonCompletion();
  const preset = buildPreset({ name: "Private" }, { updatedAt: YESTERDAY });
  await owner.post("/sync", { events: [event], records: [preset] });
  return { owner, other: await server.signIn(), event, preset };
}

it("ignores another user's id in a pull", async () => {
  const { owner, other } = await createTwoUsers();

  const { body } = await other.get(`/sync?since=0&userId=${owner.user.id}`);

  expect(body).toMatchObject({ records: [], totals: { xp: 0 } });
});

it("does not overwrite a record when another user pushes its key and its owner's id", async () => {
  const { owner, other, preset } = await createTwoUsers();
  const userId = owner.user.id;
  const record = { ...buildPreset({ name: "Overwritten" }, { key: preset.key }), userId };

  await other.post("/sync", { userId, events: [], records: [record] });

  expect(await pullPresetNames(owner)).toEqual(["Private"]);
});

it("does not reveal a record to another user who pushes its key and entry id", async () => {
  const { other, preset } = await createTwoUsers();
  const probe = {
    ...preset,
    value: { ...preset.value, name: "Probe" },
    updatedAt: "1970-01-01T00:00:00.000Z",
  };

  const [result] = await pushRecords(other, probe);

  expect(result.record.value.name).toBe("Probe");
});

it("applies an event whose id another user has used", async () => {
  const { other, event } = await createTwoUsers();

  await pushEvents(other, event);

  expect(await pullXp(other)).toBe(10);
});

it("lets two users have the same preset name", async () => {
  const { other } = await createTwoUsers();

  await pushRecords(other, buildPreset({ name: "Private" }));

  expect(await pullPresetNames(other)).toEqual(["Private"]);
});
