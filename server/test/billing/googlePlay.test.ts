import { describe, expect, it } from "vitest";

import { HOUR_MS } from "../../../domain/time";
import { createTokenIssuer } from "../mocks/tokenIssuer";
import {
  readEntitlement,
  readSubscriptionState,
  REFUSED_RECEIPT,
  submitReceipt,
} from "../support/billingRequests";
import { createBearerClient, getOutcome } from "../support/httpClient";
import { NEXT_PERIOD_END, PERIOD_END, YESTERDAY } from "../support/TestClock";
import { setUpGooglePlay } from "./googlePlayFixture";

const { clock, googlePlay, server, createSubscriber } = await setUpGooglePlay();

const LAPSED = { expiryTime: YESTERDAY };
const VOIDED = { state: "EXPIRED", voidedRenewal: 0, ...LAPSED };

async function sendNotification(notification: object, pushToken?: string) {
  const client = createBearerClient(server.url, pushToken ?? (await googlePlay.signPushToken()));
  return getOutcome(await client.post("/notifications/google", notification));
}

describe("status mapping", () => {
  it.each([
    ["ACTIVE in a free trial", { offerPhase: "freeTrial" }, ["trialing", PERIOD_END, true]],
    [
      "CANCELED in a free trial",
      { state: "CANCELED", offerPhase: "freeTrial" },
      ["trialing", PERIOD_END, false],
    ],
    ["ACTIVE", {}, ["active", PERIOD_END, true]],
    ["CANCELED before its expiry", { state: "CANCELED" }, ["active", PERIOD_END, false]],
    ["IN_GRACE_PERIOD", { state: "IN_GRACE_PERIOD" }, ["past_due", PERIOD_END, true]],
    ["ON_HOLD", { state: "ON_HOLD", ...LAPSED }, ["past_due", YESTERDAY, true]],
    ["EXPIRED and voided", VOIDED, ["cancelled", YESTERDAY, false]],
    ["CANCELED and voided", { state: "CANCELED", voidedRenewal: 0 }, ["cancelled", PERIOD_END, false]],
    [
      "EXPIRED with only an earlier order voided",
      { ...VOIDED, renewalCount: 1 },
      ["expired", YESTERDAY, false],
    ],
    ["EXPIRED", { state: "EXPIRED", ...LAPSED }, ["expired", YESTERDAY, false]],
    ["PAUSED", { state: "PAUSED", ...LAPSED }, ["expired", YESTERDAY, false]],
    ["CANCELED after its expiry", { state: "CANCELED", ...LAPSED }, ["expired", YESTERDAY, false]],
  ])("maps %s", async (_description, overrides, expectedState) => {
    const { learner } = await createSubscriber(overrides);

    expect(await readSubscriptionState(learner)).toEqual(expectedState);
  });
});

describe("receipts", () => {
  it.each([
    ["of another app", { packageName: "com.example.other" }],
    ["of another product", { productId: "earshape.tip" }],
    ["whose payment is pending", { state: "PENDING" }],
    ["that was canceled while pending", { state: "PENDING_PURCHASE_CANCELED" }],
  ])("refuses a purchase %s", async (_description, overrides) => {
    const receipt = googlePlay.createReceipt(googlePlay.addPurchase(overrides));

    expect(await submitReceipt(await server.signIn(), receipt)).toEqual(REFUSED_RECEIPT);
  });

  it.each(["forged.token", "..", "a/../../voidedpurchases", "a\u0000", "a\ud800"])(
    "refuses the token %j",
    async (purchaseToken) => {
      expect(await submitReceipt(await server.signIn(), { store: "google", purchaseToken })).toEqual(
        REFUSED_RECEIPT,
      );
    },
  );

  it("grants nothing while the store is unavailable", async () => {
    googlePlay.beginOutage();

    const result = await submitReceipt(
      await server.signIn(),
      googlePlay.createReceipt(googlePlay.addPurchase()),
    );

    expect(result).toEqual({ outcome: "503 unavailable", storedStatus: "none" });
  });
});

describe("a plan change", () => {
  async function createSubscriberWhoChangedPlan() {
    const subscriber = await createSubscriber({ productId: "earshape.pro.monthly" });
    const newPurchase = googlePlay.addPurchase({ linkedPurchaseToken: subscriber.purchase.purchaseToken });
    return { ...subscriber, newPurchase };
  }

  it("revokes the linked purchase when another account redeems the new one", async () => {
    const { learner, newPurchase } = await createSubscriberWhoChangedPlan();

    await submitReceipt(await server.signIn(), googlePlay.createReceipt(newPurchase));

    expect(await readEntitlement(learner)).toMatchObject({ plan: "monthly", status: "expired" });
  });

  it("does not revive the linked purchase when its token is submitted again", async () => {
    const { learner, receipt, newPurchase } = await createSubscriberWhoChangedPlan();
    await submitReceipt(await server.signIn(), googlePlay.createReceipt(newPurchase));

    expect((await submitReceipt(learner, receipt)).storedStatus).toBe("expired");
  });

  it("gives the new purchase to the owner of the linked one when only a notification arrives", async () => {
    const { learner, newPurchase } = await createSubscriberWhoChangedPlan();

    await sendNotification(googlePlay.createNotification(newPurchase));

    expect(await readEntitlement(learner)).toMatchObject({ plan: "yearly", status: "active" });
  });
});

describe("notifications", () => {
  it("stores a renewal", async () => {
    const { learner, purchase } = await createSubscriber();
    purchase.expiryTime = NEXT_PERIOD_END;

    await sendNotification(googlePlay.createNotification(purchase));

    expect((await readEntitlement(learner)).currentPeriodEnd).toBe(NEXT_PERIOD_END);
  });

  it("changes nothing when a renewal is replayed after a refund", async () => {
    const { learner, purchase } = await createSubscriber();
    const renewal = googlePlay.createNotification(purchase);
    Object.assign(purchase, VOIDED);
    await sendNotification(googlePlay.createNotification(purchase, "voidedPurchaseNotification"));
    clock.advance(HOUR_MS);

    await sendNotification(renewal);

    expect(await readEntitlement(learner)).toMatchObject({
      status: "cancelled",
      updatedAt: "2027-01-10T12:00:00.000Z",
    });
  });

  it.each([
    ["no token", async () => ""],
    ["another key", () => googlePlay.signPushToken({}, createTokenIssuer(clock))],
    ["another issuer", () => googlePlay.signPushToken({ iss: "https://issuer.example.com" })],
    ["another audience", () => googlePlay.signPushToken({ aud: "https://example.com" })],
    ["another service account", () => googlePlay.signPushToken({ email: "push@example.com" })],
    ["an unverified sender", () => googlePlay.signPushToken({ email_verified: false })],
    ["an expired token", () => googlePlay.signPushToken({ exp: Date.parse(YESTERDAY) / 1000 })],
  ])("refuses a push with %s", async (_description, createToken) => {
    const notification = googlePlay.createNotification(googlePlay.addPurchase());

    expect(await sendNotification(notification, await createToken())).toBe("400 invalid_notification");
  });

  it("refuses a message that is not JSON", async () => {
    expect(await sendNotification({ message: { data: "not JSON" } })).toBe("400 invalid_notification");
  });

  it.each(["subscriptionNotification", "testNotification"])(
    "acknowledges a %s that concerns no account",
    async (kind) => {
      expect(await sendNotification(googlePlay.createNotification(googlePlay.addPurchase(), kind))).toBe(
        "204",
      );
    },
  );
});
