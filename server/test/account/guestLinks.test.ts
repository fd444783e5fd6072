import { randomUUID } from "node:crypto";

import { expect, it } from "vitest";

import { setUpServer } from "../support/fixtures";
import { getOutcome } from "../support/httpClient";

const server = await setUpServer();

it("accepts a repeated link from the same account", async () => {
  const learner = await server.signIn();
  const guestId = randomUUID();
  await learner.post("/auth/link", { guestId });

  expect(getOutcome(await learner.post("/auth/link", { guestId }))).toBe("204");
});

it("links a second device's guest to the same account", async () => {
  const learner = await server.signIn();
  await learner.post("/auth/link", { guestId: randomUUID() });

  expect(getOutcome(await learner.post("/auth/link", { guestId: randomUUID() }))).toBe("204");
});

it("gives a guest to only one of two accounts", async () => {
  const learners = [await server.signIn(), await server.signIn()];
  const guestId = randomUUID();

  const responses = await Promise.all(learners.map((learner) => learner.post("/auth/link", { guestId })));

  expect(responses.map(getOutcome).sort()).toEqual(["204", "409 guest_already_linked"]);
});
