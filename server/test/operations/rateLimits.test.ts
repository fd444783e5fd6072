import { beforeEach, describe, expect, it } from "vitest";

import type { RateLimits } from "../../src/limits";
import { runQuery } from "../support/databaseProbes";
import { setUpServer } from "../support/fixtures";
import { createHttpClient, getOutcome } from "../support/httpClient";
import { buildFakeAppleCredential, buildFakeReceipt } from "../support/standInBuilders";
import { buildList } from "../support/syncBuilders";
import { createEmail } from "../support/testServer";

const server = await setUpServer();
beforeEach(async () => void (await runQuery(server, "TRUNCATE rate_limits")));

function startInstanceThatAllowsOne(limitName: keyof RateLimits, trustedProxyCount = 0) {
  return server.startInstance({
    trustedProxyCount,
    rateLimits: { [limitName]: { maxCount: 1, windowSeconds: 900 } },
  });
}

describe.each(["codeRequestsPerAddress", "dailyCodeRequestsPerAddress"] as const)("%s", (limitName) => {
  it("sends one mail for concurrent requests to several instances", async () => {
    const instances = await Promise.all(buildList(3, () => startInstanceThatAllowsOne(limitName)));

    await Promise.all(
      instances.map((instance) => instance.post("/auth/magic-link", { email: "ada@example.com" })),
    );

    expect(instances.flatMap((instance) => instance.sentMails)).toHaveLength(1);
  });

  it.each([
    [" ADA@example.com", "429 rate_limited"],
    ["grace@example.com", "204"],
  ])("answers %j after ada@example.com with %s", async (email, expectedOutcome) => {
    const instance = await startInstanceThatAllowsOne(limitName);
    await instance.requestSignInCode("ada@example.com");

    expect(getOutcome(await instance.post("/auth/magic-link", { email }))).toBe(expectedOutcome);
  });
});

it.each([
  ["codeRequestsPerClient", "/auth/magic-link", { email: createEmail() }],
  ["signInAttemptsPerClient", "/auth/magic-link/verify", { email: createEmail(), code: "123456" }],
  ["signInAttemptsPerClient", "/auth/apple", buildFakeAppleCredential(createEmail())],
  ["receiptsPerUser", "/entitlement", buildFakeReceipt()],
  ["requestsPerUser", "/sync", { events: [], records: [] }],
] as const)("applies %s to POST %s", async (limitName, path, body) => {
  const learner = await (await startInstanceThatAllowsOne(limitName)).signIn();
  await learner.post(path, body);

  expect(getOutcome(await learner.post(path, body))).toBe("429 rate_limited");
});

it("does not count one user's requests against another", async () => {
  const instance = await startInstanceThatAllowsOne("requestsPerUser");
  await (await instance.signIn()).get("/sync");

  expect(getOutcome(await (await instance.signIn()).get("/sync"))).toBe("200");
});

it("gives the same retry time in the body and in Retry-After", async () => {
  const instance = await startInstanceThatAllowsOne("requestsPerClient");
  await instance.get("/health");

  const { body, headers } = await instance.get("/health");

  expect(body.error.retryAfterSeconds).toSatisfy((seconds: number) => seconds > 0 && seconds <= 900);
  expect(headers.get("Retry-After")).toBe(String(body.error.retryAfterSeconds));
});

it.each([
  ["ignores X-Forwarded-For without a trusted proxy", 0, ["192.0.2.1", "192.0.2.2"], 429],
  ["distinguishes clients behind a trusted proxy", 1, ["192.0.2.1", "192.0.2.2"], 200],
  ["ignores entries that the client prepends", 1, ["192.0.2.8, 192.0.2.1", "192.0.2.9, 192.0.2.1"], 429],
  ["skips the address of a second proxy", 2, ["192.0.2.1, 192.0.2.9", "192.0.2.2, 192.0.2.9"], 200],
  ["treats one IPv6 /64 network as one client", 1, ["2001:db8::1", "2001:db8:0:0:1::2"], 429],
  ["distinguishes IPv6 networks", 1, ["2001:db8:0:1::1", "2001:db8:0:2::1"], 200],
  ["distinguishes IPv4-mapped addresses", 1, ["::ffff:192.0.2.1", "::ffff:192.0.2.2"], 200],
] as const)("%s", async (_title, trustedProxyCount, [firstHeader, secondHeader], expectedStatus) => {
  const { url } = await startInstanceThatAllowsOne("requestsPerClient", trustedProxyCount);
  await createHttpClient(url, { "X-Forwarded-For": firstHeader }).get("/health");

  const { status } = await createHttpClient(url, { "X-Forwarded-For": secondHeader }).get("/health");

  expect(status).toBe(expectedStatus);
});
