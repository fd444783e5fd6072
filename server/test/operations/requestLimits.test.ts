import { once } from "node:events";
import { request } from "node:http";

import { expect, it, onTestFinished } from "vitest";

import { setUpServer } from "../support/fixtures";
import { getOutcome } from "../support/httpClient";
import { buildLessonCompletion, buildList } from "../support/syncBuilders";
import { pullXp } from "../support/syncRequests";

const EMPTY_PUSH = '{"events":[],"records":[]}';

const server = await setUpServer();

async function pushText(body: string, headers = {}) {
  const learner = await server.signIn();
  return getOutcome(await learner.sendRequest("/sync", { method: "POST", body, headers }));
}

/** Returns the status of the response to a request whose body never ends. */
async function sendUnfinishedRequest(partialBody: string, headers = {}) {
  const outgoing = request(`${server.url}/auth/magic-link`, { method: "POST", headers }).on(
    "error",
    () => {},
  );
  onTestFinished(() => void outgoing.destroy());
  outgoing.write(partialBody);
  const [response] = await once(outgoing, "response");
  return response.statusCode;
}

it("accepts a body of 512 KiB", async () => {
  expect(await pushText(EMPTY_PUSH.padEnd(524_288))).toBe("200");
});

it("refuses a larger declared length without waiting for the body", async () => {
  expect(await sendUnfinishedRequest("{", { "Content-Length": 524_289 })).toBe(413);
});

it("refuses a chunked body as soon as it passes 512 KiB", async () => {
  expect(await sendUnfinishedRequest(" ".repeat(524_289))).toBe(413);
});

it("logs a chunked body that the client abandons as the client's error", async () => {
  const instance = await server.startInstance();
  const outgoing = request(`${instance.url}/auth/magic-link`, {
    method: "POST",
    headers: { Expect: "100-continue" },
  });
  await once(outgoing, "continue");

  outgoing.on("error", () => {}).destroy();

  await expect.poll(() => instance.logLines.at(-1)).toContain("Request completed");
  expect(JSON.parse(instance.logLines.at(-1)!).status).toBe(400);
});

it.each([
  [100, "200", 1000],
  [101, "413 payload_too_large", 0],
])("answers a batch of %d entries with %s", async (entryCount, expectedOutcome, expectedXp) => {
  const learner = await server.signIn();
  const events = buildList(entryCount, () => buildLessonCompletion());

  const response = await learner.post("/sync", { events, records: [] });

  expect([getOutcome(response), await pullXp(learner)]).toEqual([expectedOutcome, expectedXp]);
});

it.each([
  [16, "200"],
  [17, "400 invalid_request"],
  [200_000, "400 invalid_request"],
])("answers JSON of depth %d with %s", async (depth, expectedOutcome) => {
  const nestedArrays = "[".repeat(depth - 1) + "]".repeat(depth - 1);

  expect(await pushText(`{"events":[],"records":${nestedArrays}}`)).toBe(expectedOutcome);
});

it.each(["", "{", "null", "[]", "\u0000", '{"events":{}}'])("refuses the body %j", async (body) => {
  expect(await pushText(body)).toBe("400 invalid_request");
});

it("refuses a body that is not declared as JSON", async () => {
  expect(await pushText(EMPTY_PUSH, { "Content-Type": "text/plain" })).toBe("415 unsupported_media_type");
});

it.each(["/unknown", "/sync/%00", "/%E0%A4%A"])("answers the path %s with 404", async (path) => {
  expect(getOutcome(await server.get(path))).toBe("404 not_found");
});
