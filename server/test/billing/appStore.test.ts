import { decodeJwt, UnsecuredJWT } from "jose";
import { describe, expect, it } from "vitest";

import { HOUR_MS } from "../../../domain/time";
import { createAppStoreSigner } from "../mocks/appStoreSigner";
import { startMockAppStore } from "../mocks/mockAppStore";
import {
  readEntitlement,
  readSubscriptionState,
  REFUSED_RECEIPT,
  submitReceipt,
} from "../support/billingRequests";
import { setUpServer } from "../support/fixtures";
import { getOutcome } from "../support/httpClient";
import { NEXT_PERIOD_END, PERIOD_END, TestClock, YESTERDAY } from "../support/TestClock";

const clock = new TestClock();
const appStore = await startMockAppStore(clock);
const forger = await createAppStoreSigner();
const server = await setUpServer({ clock, stores: { apple: appStore.client, google: null } });

async function createSubscriber(overrides = {}) {
  const learner = await server.signIn();
  const subscription = appStore.addSubscription(overrides);
  const receipt = await appStore.createReceipt(subscription);
  await learner.post("/entitlement", receipt);
  return { learner, subscription, receipt };
}

describe("status mapping", () => {
  const lapsed = { expiresDate: Date.parse(YESTERDAY) };

  it.each([
    ["1 with a free trial", { status: 1, offerDiscountType: "FREE_TRIAL" }, ["trialing", PERIOD_END, true]],
    ["1 with a paid offer", { status: 1, offerDiscountType: "PAY_UP_FRONT" }, ["active", PERIOD_END, true]],
    ["1", { status: 1 }, ["active", PERIOD_END, true]],
    ["1 with auto-renew off", { status: 1, autoRenewStatus: 0 }, ["active", PERIOD_END, false]],
    [
      "4",
      { status: 4, ...lapsed, gracePeriodExpiresDate: Date.parse(PERIOD_END) },
      ["past_due", PERIOD_END, true],
    ],
    ["3", { status: 3, ...lapsed }, ["past_due", YESTERDAY, true]],
    ["5", { status: 5 }, ["cancelled", PERIOD_END, false]],
    ["2", { status: 2, ...lapsed }, ["expired", YESTERDAY, false]],
  ])("maps status %s", async (_description, overrides, expectedState) => {
    const { learner } = await createSubscriber(overrides);

    expect(await readSubscriptionState(learner)).toEqual(expectedState);
  });

  it("maps the monthly product", async () => {
    const { learner } = await createSubscriber({ productId: "earshape.pro.monthly" });

    expect((await readEntitlement(learner)).plan).toBe("monthly");
  });
});

describe("receipts", () => {
  it("asks the sandbox about a sandbox transaction", async () => {
    const { learner } = await createSubscriber({ environment: "Sandbox" });

    expect((await readEntitlement(learner)).status).toBe("active");
  });

  it("takes the state from the store and not from a receipt that predates a refund", async () => {
    const { learner, subscription, receipt } = await createSubscriber();
    subscription.status = 5;

    expect(await submitReceipt(learner, receipt)).toEqual({ outcome: "200", storedStatus: "cancelled" });
  });

  it.each([
    ["of another app", { bundleId: "com.example.other" }],
    ["of another product", { productId: "earshape.tip" }],
    ["from Xcode's local store", { environment: "Xcode" }],
  ])("refuses a receipt %s", async (_description, overrides) => {
    const receipt = await appStore.createReceipt(appStore.addSubscription(overrides));

    expect(await submitReceipt(await server.signIn(), receipt)).toEqual(REFUSED_RECEIPT);
  });

  it("refuses a receipt that is signed under another root", async () => {
    const receipt = await appStore.createReceipt(appStore.addSubscription(), forger);

    expect(await submitReceipt(await server.signIn(), receipt)).toEqual(REFUSED_RECEIPT);
  });

  function editPayload(token: string) {
    const payload = JSON.stringify({ ...decodeJwt(token), expiresDate: Date.parse(NEXT_PERIOD_END) });
    return token.split(".").with(1, Buffer.from(payload).toString("base64url")).join(".");
  }

  it.each([
    ["an edited payload", editPayload],
    ["no signature", (token: string) => new UnsecuredJWT(decodeJwt(token)).encode()],
    ["only a transaction id", (token: string) => decodeJwt(token).originalTransactionId],
  ])("refuses a receipt with %s", async (_description, transformToken) => {
    const { signedTransaction } = await appStore.createReceipt(appStore.addSubscription());
    const receipt = { store: "apple", signedTransaction: transformToken(signedTransaction) };

    expect(await submitReceipt(await server.signIn(), receipt)).toEqual(REFUSED_RECEIPT);
  });

  it("refuses a transaction that the store does not know", async () => {
    const receipt = await appStore.createReceipt({
      ...appStore.addSubscription(),
      originalTransactionId: "1",
    });

    expect(await submitReceipt(await server.signIn(), receipt)).toEqual(REFUSED_RECEIPT);
  });

  it("grants nothing while the store is unavailable", async () => {
    const receipt = await appStore.createReceipt(appStore.addSubscription());
    appStore.beginOutage();

    const result = await submitReceipt(await server.signIn(), receipt);

    expect(result).toEqual({ outcome: "503 unavailable", storedStatus: "none" });
  });
});

describe("notifications", () => {
  async function sendNotification(notification: object) {
    return getOutcome(await server.post("/notifications/apple", notification));
  }

  it("stores a renewal", async () => {
    const { learner, subscription } = await createSubscriber();
    subscription.expiresDate = Date.parse(NEXT_PERIOD_END);

    await sendNotification(await appStore.createNotification(subscription));

    expect((await readEntitlement(learner)).currentPeriodEnd).toBe(NEXT_PERIOD_END);
  });

  it("changes nothing when a renewal is replayed after a refund", async () => {
    const { learner, subscription } = await createSubscriber();
    const renewal = await appStore.createNotification(subscription);
    subscription.status = 5;
    await sendNotification(await appStore.createNotification(subscription));
    clock.advance(HOUR_MS);

    await sendNotification(renewal);

    expect(await readEntitlement(learner)).toMatchObject({
      status: "cancelled",
      updatedAt: "2027-01-10T12:00:00.000Z",
    });
  });

  it("refuses one that is signed under another root", async () => {
    const notification = await appStore.createNotification(appStore.addSubscription(), forger);

    expect(await sendNotification(notification)).toBe("400 invalid_notification");
  });

  it("refuses one for another app", async () => {
    const subscription = appStore.addSubscription({ bundleId: "com.example.other" });

    expect(await sendNotification(await appStore.createNotification(subscription))).toBe(
      "400 invalid_notification",
    );
  });

  it("acknowledges one about a guest's subscription", async () => {
    expect(await sendNotification(await appStore.createNotification(appStore.addSubscription()))).toBe("204");
  });

  it("acknowledges a test notification", async () => {
    expect(await sendNotification(await appStore.createNotification())).toBe("204");
  });

  it("asks for a redelivery when the status cannot be fetched", async () => {
    const { subscription } = await createSubscriber();
    appStore.beginOutage();

    expect(await sendNotification(await appStore.createNotification(subscription))).toBe("503 unavailable");
  });
});
