import { expect, it } from "vitest";

import { DAY_MS } from "../../../domain/time";
import { deleteExpiredRows } from "../../src/lifecycle";
import { dumpDatabase } from "../support/databaseProbes";
import { setUpServer } from "../support/fixtures";
import { createBearerClient, getOutcome } from "../support/httpClient";
import { createEmail } from "../support/testServer";

const server = await setUpServer();

it.each([
  ["GET", "/sync"],
  ["POST", "/sync"],
  ["GET", "/entitlement"],
  ["POST", "/entitlement"],
  ["POST", "/auth/link"],
  ["POST", "/auth/sign-out"],
  ["DELETE", "/account"],
])("refuses %s %s without a token", async (method, path) => {
  expect(getOutcome(await server.sendRequest(path, { method }))).toBe("401 unauthorized");
});

it("refuses an unknown token", async () => {
  expect(getOutcome(await createBearerClient(server.url, "unknown").get("/sync"))).toBe("401 unauthorized");
});

it("does not store the token", async () => {
  const { token } = await server.signIn();

  expect(JSON.stringify(await dumpDatabase(server))).not.toContain(token);
});

it("accepts a token that another instance issued", async () => {
  const { token } = await (await server.startInstance()).signIn();

  expect(getOutcome(await createBearerClient(server.url, token).get("/sync"))).toBe("200");
});

it("refuses a token after sign-out", async () => {
  const phone = await server.signIn();

  await phone.post("/auth/sign-out");

  expect(getOutcome(await phone.get("/sync"))).toBe("401 unauthorized");
});

it("keeps the user's other device signed in after sign-out", async () => {
  const phone = await server.signIn();
  const tablet = await server.signIn(phone.user.email!);

  await phone.post("/auth/sign-out");

  expect(getOutcome(await tablet.get("/sync"))).toBe("200");
});

it("expires a session after 180 days without use", async () => {
  const phone = await server.signIn();

  server.clock.advance(180 * DAY_MS);

  expect(getOutcome(await phone.get("/sync"))).toBe("401 unauthorized");
});

it("extends a session when it is used", async () => {
  const phone = await server.signIn();
  server.clock.advance(179 * DAY_MS);
  await phone.get("/sync");

  server.clock.advance(179 * DAY_MS);

  expect(getOutcome(await phone.get("/sync"))).toBe("200");
});

it("keeps only the sessions and codes that have not expired after cleanup", async () => {
  await Promise.all([server.signIn(), server.requestSignInCode(createEmail())]);
  server.clock.advance(1000 * DAY_MS);
  await Promise.all([server.signIn(), server.requestSignInCode(createEmail())]);

  await deleteExpiredRows(server.dependencies);

  const dump = await dumpDatabase(server);
  expect([dump.sessions?.length, dump.sign_in_codes?.length]).toEqual([1, 1]);
});
