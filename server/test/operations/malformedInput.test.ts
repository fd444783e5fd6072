import { randomUUID } from "node:crypto";

import fc from "fast-check";
import { expect, it } from "vitest";

import { routes } from "../../src/api/routes";
import { startMockAppleIssuer } from "../mocks/mockAppleIssuer";
import { startMockAppStore } from "../mocks/mockAppStore";
import { startMockGooglePlay } from "../mocks/mockGooglePlay";
import { setUpServer } from "../support/fixtures";
import { buildEventOfEachType, buildPreset, buildRecordOfEachType } from "../support/syncBuilders";
import { pullChanges, pushRecords } from "../support/syncRequests";
import { TestClock } from "../support/TestClock";

const clock = new TestClock();
const apple = await startMockAppleIssuer(clock);
const appStore = await startMockAppStore(clock);
const googlePlay = await startMockGooglePlay(clock);
const server = await setUpServer({
  clock,
  appleSignIn: apple.createClient(),
  stores: { apple: appStore.client, google: googlePlay.client },
});

function encodeToken(header: unknown, payload: unknown): string {
  return [header, payload, "signature"]
    .map((part) => Buffer.from(JSON.stringify(part)).toString("base64url"))
    .join(".");
}

const MALFORMED_VALUES = [
  ...[undefined, null, true, -1, 0.5, 1e308, [], [null], {}],
  ...["", "a\u0000b", "\ud800", "constructor", "__proto__", "x".repeat(2000)],
  ...["0000-01-01T00:00:00Z", "9999-12-31T23:59:59-23:59", "2027-02-30"],
  ...[{ "\u0000": "\udfff" }, { toString: 1, length: 1e9 }, JSON.parse('{"__proto__":{"xp":1}}')],
  ...[encodeToken(null, null), encodeToken({ alg: "RS256", kid: {}, x5c: [1, 2, 3] }, {})],
];

/** Returns each copy of `value` in which one value, at any depth, is replaced with a malformed one. */
function listMutations(value: unknown): unknown[] {
  if (typeof value !== "object" || value === null) return MALFORMED_VALUES;

  const replaceChild = (key: string, child: unknown) =>
    Array.isArray(value) ? value.with(Number(key), child) : { ...value, [key]: child };
  const childMutations = Object.entries(value).flatMap(([key, child]) =>
    listMutations(child).map((mutation) => replaceChild(key, mutation)),
  );
  return [...MALFORMED_VALUES, ...childMutations];
}

it.each([
  ["/auth/magic-link", { email: "ada@example.com" }],
  ["/auth/magic-link/verify", { email: "ada@example.com", code: "123456" }],
  ["/auth/apple", await apple.issueCredential()],
  ["/auth/link", { guestId: randomUUID() }],
  ["/sync", { events: [], records: [] }],
  ["/entitlement", await appStore.createReceipt(appStore.addSubscription())],
  ["/entitlement", googlePlay.createReceipt(googlePlay.addPurchase())],
  ["/notifications/apple", await appStore.createNotification()],
  ["/notifications/google", googlePlay.createNotification(googlePlay.addPurchase())],
])("has no server error for a malformed field of POST %s", async (path, validBody) => {
  const learner = await server.signIn();

  for (const body of listMutations(validBody)) {
    expect((await learner.post(path, body)).status, JSON.stringify(body)).toBeLessThan(500);
  }
});

it.each([
  ["events", buildEventOfEachType()],
  ["records", buildRecordOfEachType()],
  ["records", [buildPreset({ params: { mod: [{ source: "lfo", dest: "fm", amount: 1 }], future: 1 } })]],
])("returns a result for each of a push's %s that has a malformed field", async (field, validEntries) => {
  const learner = await server.signIn();
  const mutations = validEntries.flatMap(listMutations);

  while (mutations.length > 0) {
    const entries = mutations.splice(0, 100);
    // Fresh ids keep the server from skipping a mutation as a retry.
    const body = JSON.stringify({ events: [], records: [], [field]: entries }).replace(
      /\w{8}(-\w{4}){3}-\w{12}/g,
      () => randomUUID(),
    );
    expect((await learner.sendRequest("/sync", { method: "POST", body })).body.results).toHaveLength(
      entries.length,
    );
  }
});

it("either rejects an unknown preset field or returns it unchanged", async () => {
  const codeUnit = fc.oneof(fc.constantFrom(0, 0x22, 0x5c, 0xd83c, 0xdfb9), fc.nat(0xffff));
  const jsonText = fc.json({ maxDepth: 3, stringUnit: codeUnit.map((unit) => String.fromCharCode(unit)) });
  const learner = await server.signIn();
  let since = 0;

  const property = fc.asyncProperty(jsonText, async (text) => {
    const params = { future: JSON.parse(text) };
    const [result] = await pushRecords(learner, buildPreset({ params }));
    const { records, revision } = await pullChanges(learner, since);
    since = revision;

    expect(records[0]?.value.params).toEqual(result.status === "accepted" ? params : undefined);
  });
  await fc.assert(property, { seed: 1, numRuns: 100 });
});

it("has no server error for arbitrary bytes under any content type", async () => {
  const postRoutes = Object.values(routes).filter((route) => route.method === "post" && "request" in route);
  const requestArbitrary = fc.record({
    path: fc.constantFrom(...postRoutes.map((route) => route.path)),
    body: fc.oneof(fc.uint8Array(), fc.json(), fc.webQueryParameters()),
    contentType: fc.constantFrom(
      "application/json",
      "application/json; charset=utf-16",
      "application/json, text/plain",
      "application/x-www-form-urlencoded",
      "multipart/form-data",
      ";",
    ),
  });
  const learner = await server.signIn();

  const property = fc.asyncProperty(requestArbitrary, async ({ path, body, contentType }) => {
    const { status } = await learner.sendRequest(path, {
      method: "POST",
      body,
      headers: { "Content-Type": contentType },
    });

    expect(status).toBeLessThan(500);
  });
  await fc.assert(property, { seed: 1, numRuns: 300 });
});
