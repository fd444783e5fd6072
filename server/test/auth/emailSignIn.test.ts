import { describe, expect, it } from "vitest";

import { MINUTE_MS } from "../../../domain/time";
import { dumpDatabase, runOverlappingSignIns } from "../support/databaseProbes";
import { setUpServer } from "../support/fixtures";
import { getOutcome } from "../support/httpClient";
import { buildList } from "../support/syncBuilders";
import { createEmail } from "../support/testServer";

const server = await setUpServer();

async function requestCredential(email = createEmail()) {
  return { email, code: await server.requestSignInCode(email) };
}

function verifyCredential(credential: { email: string; code: string }) {
  return server.post("/auth/magic-link/verify", credential);
}

async function submitWrongCodes({ email, code }: { email: string; code: string }, attemptCount: number) {
  const wrongCredential = { email, code: code === "000000" ? "000001" : "000000" };
  return (await Promise.all(buildList(attemptCount, () => verifyCredential(wrongCredential)))).map(
    getOutcome,
  );
}

describe("requesting a code", () => {
  it("mails a link whose fragment holds the address and the code", async () => {
    const { code } = await requestCredential("ada+synth@example.com");

    expect(server.sentMails.at(-1)?.text).toContain(
      `https://api.earshape.test/app/sign-in#email=ada%2Bsynth%40example.com&code=${code}`,
    );
  });

  it("replies in the same way whether or not the address has an account", async () => {
    const { user } = await server.signIn();

    const known = await server.post("/auth/magic-link", { email: user.email });
    const unknown = await server.post("/auth/magic-link", { email: createEmail() });

    expect([known.status, known.body, unknown.status, unknown.body]).toEqual([204, "", 204, ""]);
  });

  it.each(["", "ada", "ada@example", "a@example.com, b@example.com", "a@example.com\r\nBcc: b@example.com"])(
    "refuses the address %j",
    async (email) => {
      expect(getOutcome(await server.post("/auth/magic-link", { email }))).toBe("400 invalid_request");
    },
  );

  it("stores neither the code nor the address", async () => {
    const { email, code } = await requestCredential();

    expect(JSON.stringify(await dumpDatabase(server))).not.toMatch(new RegExp(`\\b${code}\\b|${email}`));
  });
});

describe("verifying a code", () => {
  it("creates the user at the first sign-in", async () => {
    const credential = await requestCredential("grace@example.com");

    const { body } = await verifyCredential(credential);

    expect(body.user).toMatchObject({ email: "grace@example.com", createdAt: "2027-01-10T12:00:00.000Z" });
  });

  it("reaches the same user when the address has capitals and spaces", async () => {
    const first = await server.signIn("wendy@example.com");

    const second = await server.signIn("  Wendy@Example.COM ");

    expect(second.user.id).toBe(first.user.id);
  });

  it("accepts a code that was pasted with a space", async () => {
    const { email, code } = await requestCredential();

    const response = await verifyCredential({ email, code: `${code.slice(0, 3)} ${code.slice(3)}` });

    expect(getOutcome(response)).toBe("200");
  });

  it("accepts a code after a mail scanner has followed the link", async () => {
    const credential = await requestCredential();
    await server.get(server.sentMails.at(-1)!.text.match(/\/app\/\S+/)![0]);

    expect(getOutcome(await verifyCredential(credential))).toBe("200");
  });

  it("refuses a code for an address that did not request it", async () => {
    const { code } = await requestCredential();

    expect(getOutcome(await verifyCredential({ email: createEmail(), code }))).toBe("400 expired_code");
  });

  it("accepts a code once when it is submitted twice concurrently", async () => {
    const credential = await requestCredential();

    const responses = await runOverlappingSignIns(server, 2, () => verifyCredential(credential));

    expect(responses.map(getOutcome).sort()).toEqual(["200", "400 expired_code"]);
  });

  it.each([
    [10 * MINUTE_MS - 1, "200"],
    [10 * MINUTE_MS, "400 expired_code"],
  ])("answers a code that is %d ms old with %s", async (ageMs, expectedOutcome) => {
    const credential = await requestCredential();
    server.clock.advance(ageMs);

    expect(getOutcome(await verifyCredential(credential))).toBe(expectedOutcome);
  });

  it.each([
    [4, "200"],
    [5, "400 expired_code"],
  ])("answers the correct code after %d wrong ones with %s", async (attemptCount, expectedOutcome) => {
    const credential = await requestCredential();
    await submitWrongCodes(credential, attemptCount);

    expect(getOutcome(await verifyCredential(credential))).toBe(expectedOutcome);
  });

  it("compares only five of twenty concurrent wrong codes", async () => {
    const outcomes = await submitWrongCodes(await requestCredential(), 20);

    expect(outcomes.filter((outcome) => outcome === "400 wrong_code")).toHaveLength(5);
  });

  it("accepts a new code after the previous one had five wrong attempts", async () => {
    const previous = await requestCredential();
    await submitWrongCodes(previous, 5);

    expect(getOutcome(await verifyCredential(await requestCredential(previous.email)))).toBe("200");
  });
});
