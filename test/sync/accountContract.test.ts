import { randomUUID } from "node:crypto";

import { FakeAppleAuth } from "@/dev/FakeAppleAuth";
import { FakeBilling } from "@/dev/FakeBilling";
import { NO_ENTITLEMENT } from "@/domain/access/entitlement";
import { MINUTE_MS } from "@/domain/time";
import { buildLessonEvent, buildPresetRecord } from "@/test/builders/syncData";

import { BACKENDS, setUpBackend } from "./support/backends";

async function buildAppleCredential(identity: FakeAppleAuth["identity"]) {
  const appleAuth = new FakeAppleAuth();
  appleAuth.identity = identity;
  return (await appleAuth.requestCredential())!;
}

function getWrongCode(code: string) {
  return code === "000000" ? "111111" : "000000";
}

describe.each(BACKENDS)("$name", ({ startBackend }) => {
  const { clock, createClient, requestCode, signIn } = setUpBackend(startBackend);

  async function buyYearlyTrial() {
    const billing = new FakeBilling({ clock });
    await billing.purchase("yearly");
    return (await billing.getEntitlement())!.receipt;
  }

  describe("email sign-in", () => {
    it("reaches the same account with capitals and spaces in the address", async () => {
      const first = await signIn();

      const second = await signIn(` ${first.email.toUpperCase()} `);

      expect(second.user).toEqual(first.user);
    });

    it("accepts a code with a space in it", async () => {
      const { email, code } = await requestCode();

      const session = await createClient().verifySignInCode(email, `${code.slice(0, 3)} ${code.slice(3)}`);

      expect(session.user.email).toBe(email);
    });

    it("refuses an invalid address", async () => {
      await expect(createClient().requestSignInCode("ada@")).rejects.toMatchObject({
        code: "invalid_request",
      });
    });

    it("refuses a wrong code", async () => {
      const { email, code } = await requestCode();

      await expect(createClient().verifySignInCode(email, getWrongCode(code))).rejects.toMatchObject({
        code: "wrong_code",
        status: 400,
      });
    });

    it("refuses a code that has been used", async () => {
      const { email, code } = await requestCode();
      await createClient().verifySignInCode(email, code);

      await expect(createClient().verifySignInCode(email, code)).rejects.toThrow("expired_code");
    });

    it("refuses a code after ten minutes", async () => {
      const { email, code } = await requestCode();
      clock.shiftTime(10 * MINUTE_MS);

      await expect(createClient().verifySignInCode(email, code)).rejects.toThrow("expired_code");
    });

    it("refuses the right code after five wrong ones", async () => {
      const { email, code } = await requestCode();
      for (let attempt = 0; attempt < 5; attempt++) {
        await createClient()
          .verifySignInCode(email, getWrongCode(code))
          .catch(() => {});
      }

      await expect(createClient().verifySignInCode(email, code)).rejects.toThrow("expired_code");
    });

    it("rate-limits the sixth code for one address", async () => {
      const { email } = await requestCode();
      for (let request = 1; request < 5; request++) await requestCode(email);

      await expect(requestCode(email)).rejects.toMatchObject({
        code: "rate_limited",
        retryAfterSeconds: expect.any(Number),
      });
    });
  });

  describe("Apple sign-in", () => {
    it("reaches the account of a verified address", async () => {
      const { user, email } = await signIn();

      const session = await createClient().signInWithApple(
        await buildAppleCredential({ sub: randomUUID(), email }),
      );

      expect(session.user.id).toBe(user.id);
    });

    it("returns to the same account without an address", async () => {
      const credential = await buildAppleCredential({ sub: randomUUID() });
      const { user } = await createClient().signInWithApple(credential);

      const session = await createClient().signInWithApple(credential);

      expect(session.user).toMatchObject({ id: user.id, email: null });
    });

    it("refuses a malformed identity token", async () => {
      const credential = { ...(await buildAppleCredential({ sub: "unused" })), identityToken: "malformed" };

      await expect(createClient().signInWithApple(credential)).rejects.toThrow("invalid_apple_credential");
    });
  });

  describe("sessions", () => {
    it("answers 401 without a token", async () => {
      await expect(createClient().pullChanges(0)).rejects.toMatchObject({
        code: "unauthorized",
        status: 401,
      });
    });

    it("ends only the session that signs out", async () => {
      const phone = await signIn();
      const tablet = await signIn(phone.email);

      await phone.signOut();

      await expect(phone.pullChanges(0)).rejects.toThrow("unauthorized");
      await expect(tablet.pullChanges(0)).resolves.toMatchObject({ revision: 0 });
    });

    it("accepts a repeated link of a guest to the same account", async () => {
      const client = await signIn();
      const guestId = randomUUID();
      await client.linkGuest(guestId);

      await expect(client.linkGuest(guestId)).resolves.toBeUndefined();
    });

    it("refuses to link a guest to a second account", async () => {
      const guestId = randomUUID();
      await (await signIn()).linkGuest(guestId);

      await expect((await signIn()).linkGuest(guestId)).rejects.toThrow("guest_already_linked");
    });
  });

  describe("account deletion", () => {
    it("gives the account's other device a 401", async () => {
      const phone = await signIn();
      const tablet = await signIn(phone.email);

      await phone.deleteAccount();

      await expect(tablet.pullChanges(0)).rejects.toThrow("unauthorized");
    });

    it("leaves nothing for the same address to find", async () => {
      const client = await signIn();
      await client.pushChanges({ events: [buildLessonEvent()], records: [buildPresetRecord()] });

      await client.deleteAccount();

      expect(await (await signIn(client.email)).pullChanges(0)).toMatchObject({
        records: [],
        totals: { xp: 0 },
      });
    });
  });

  describe("entitlements", () => {
    it("gives a new account none", async () => {
      expect(await (await signIn()).getEntitlement()).toEqual(NO_ENTITLEMENT);
    });

    it("stores a verified trial", async () => {
      const client = await signIn();

      await client.submitReceipt(await buyYearlyTrial());

      expect(await client.getEntitlement()).toMatchObject({
        plan: "yearly",
        status: "trialing",
        currentPeriodEnd: "2027-01-17T12:00:00.000Z",
      });
    });

    it("moves a subscription to the account that restores it", async () => {
      const receipt = await buyYearlyTrial();
      const previousOwner = await signIn();
      await previousOwner.submitReceipt(receipt);

      await (await signIn()).submitReceipt(receipt);

      expect((await previousOwner.getEntitlement()).status).toBe("none");
    });

    it("refuses a malformed receipt", async () => {
      const client = await signIn();

      await expect(client.submitReceipt({ store: "google", purchaseToken: "malformed" })).rejects.toThrow(
        "invalid_receipt",
      );
    });
  });
});
