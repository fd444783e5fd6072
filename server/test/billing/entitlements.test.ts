import { describe, expect, it } from "vitest";

import { MINUTE_MS } from "../../../domain/time";
import { saveStatusCheck } from "../../src/billing/subscriptionRepository";
import { readEntitlement, submitReceipt } from "../support/billingRequests";
import { buildFakeReceipt } from "../support/standInBuilders";
import { buildList } from "../support/syncBuilders";
import { NEXT_PERIOD_END, PERIOD_END, YESTERDAY } from "../support/TestClock";
import { setUpGooglePlay } from "./googlePlayFixture";

const { clock, googlePlay, server, createSubscriber } = await setUpGooglePlay();

describe("ownership", () => {
  it("gives a new user no entitlement", async () => {
    const entitlement = await readEntitlement(await server.signIn());

    expect(entitlement).toMatchObject({ plan: "none", status: "none", currentPeriodEnd: null });
  });

  it("moves a subscription to the account that restores it", async () => {
    const { learner: buyer, receipt } = await createSubscriber();

    const { storedStatus } = await submitReceipt(await server.signIn(), receipt);

    expect([(await readEntitlement(buyer)).status, storedStatus]).toEqual(["none", "active"]);
  });

  it("leaves a subscription with one of three accounts that submit it concurrently", async () => {
    const learners = await Promise.all(buildList(3, () => server.signIn()));
    const receipt = googlePlay.createReceipt(googlePlay.addPurchase());

    await Promise.all(learners.map((learner) => learner.post("/entitlement", receipt)));

    const entitlements = await Promise.all(learners.map(readEntitlement));
    expect(entitlements.map(({ status }) => status).sort()).toEqual(["active", "none", "none"]);
  });

  it("prefers an active subscription to a refunded one whose period ends later", async () => {
    const { learner } = await createSubscriber();
    const refunded = googlePlay.addPurchase({
      state: "CANCELED",
      voidedRenewal: 0,
      expiryTime: NEXT_PERIOD_END,
    });

    expect((await submitReceipt(learner, googlePlay.createReceipt(refunded))).storedStatus).toBe("active");
  });
});

describe("trust", () => {
  it("refuses a claim that has no receipt", async () => {
    const claim = { plan: "yearly", status: "active", currentPeriodEnd: PERIOD_END };

    const result = await submitReceipt(await server.signIn(), claim);

    expect(result).toEqual({ outcome: "400 invalid_request", storedStatus: "none" });
  });

  it("ignores a claim that accompanies a receipt", async () => {
    const { learner, receipt } = await createSubscriber({ state: "EXPIRED", expiryTime: YESTERDAY });

    const result = await submitReceipt(learner, {
      ...receipt,
      status: "active",
      currentPeriodEnd: PERIOD_END,
    });

    expect(result.storedStatus).toBe("expired");
  });

  it("refuses a receipt from a store that is not configured", async () => {
    const result = await submitReceipt(await server.signIn(), buildFakeReceipt());

    expect(result).toEqual({ outcome: "503 store_not_configured", storedStatus: "none" });
  });

  it("ignores a store's answer that arrives after a newer one", async () => {
    const { learner, purchase } = await createSubscriber();
    const state = {
      ...(await googlePlay.client.fetchSubscription(purchase.purchaseToken))!,
      willRenew: false,
    };
    const check = {
      store: "google" as const,
      id: purchase.purchaseToken,
      state,
      checkedAt: new Date(YESTERDAY),
    };

    await saveStatusCheck(server.dependencies.database, check);

    expect((await readEntitlement(learner)).willRenew).toBe(true);
  });
});

describe("the end of a period", () => {
  const RENEWED = { state: "ACTIVE", offerPhase: "basePrice", expiryTime: NEXT_PERIOD_END, renewalCount: 1 };

  async function createSubscriberWithMissedRenewal(overrides = {}) {
    const subscriber = await createSubscriber(overrides);
    Object.assign(subscriber.purchase, RENEWED);
    return subscriber;
  }

  describe.each([
    ["trialing", { offerPhase: "freeTrial" }, ["active", NEXT_PERIOD_END]],
    ["active", {}, ["active", NEXT_PERIOD_END]],
    ["past_due", { state: "IN_GRACE_PERIOD" }, ["active", NEXT_PERIOD_END]],
    ["cancelled", { state: "CANCELED", voidedRenewal: 0 }, ["cancelled", PERIOD_END]],
    ["expired", { state: "PAUSED" }, ["expired", PERIOD_END]],
  ])(
    "with a stored status of %s and a missed renewal",
    (storedStatus, overrides, [status, currentPeriodEnd]) => {
      it("reports the stored state until the end", async () => {
        const { learner } = await createSubscriberWithMissedRenewal(overrides);

        clock.setTime("2027-01-31T23:59:59.999Z");

        expect(await readEntitlement(learner)).toMatchObject({
          status: storedStatus,
          currentPeriodEnd: PERIOD_END,
        });
      });

      it(`reports ${status} at the end`, async () => {
        const { learner } = await createSubscriberWithMissedRenewal(overrides);

        clock.setTime(PERIOD_END);

        expect(await readEntitlement(learner)).toMatchObject({ status, currentPeriodEnd });
      });

      it("does not extend the period while the store is unavailable", async () => {
        const { learner } = await createSubscriberWithMissedRenewal(overrides);
        googlePlay.beginOutage();

        clock.setTime(PERIOD_END);

        expect(await readEntitlement(learner)).toMatchObject({
          status: storedStatus,
          currentPeriodEnd: PERIOD_END,
        });
      });
    },
  );

  it.each([
    [5 * MINUTE_MS - 1, "past_due"],
    [5 * MINUTE_MS, "active"],
  ])("reports a recovered payment %d ms after the last check as %s", async (elapsedMs, expectedStatus) => {
    const { learner } = await createSubscriberWithMissedRenewal({ state: "ON_HOLD", expiryTime: YESTERDAY });

    clock.advance(elapsedMs);

    expect((await readEntitlement(learner)).status).toBe(expectedStatus);
  });

  it("expires a subscription that the store no longer has", async () => {
    const { learner, purchase } = await createSubscriber();
    googlePlay.removePurchase(purchase);

    clock.setTime(PERIOD_END);

    expect((await readEntitlement(learner)).status).toBe("expired");
  });
});
