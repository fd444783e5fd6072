import { installNativeModule } from "@/test/fakes/nativeModule";

import { createBilling, createNativeError, NOW_MS } from "./billingBuilders";

jest.mock("expo-secure-store", () => jest.requireActual("@/test/fakes/secureStore"));

function createPhase(price: number, billingPeriod: string) {
  return { formattedPrice: `$${price}`, priceMicros: price * 1_000_000, currencyCode: "USD", billingPeriod };
}

const BASE_PLAN = { offerToken: "base-plan", phases: [createPhase(60, "P1Y")] };
const TRIAL_OFFER = { offerToken: "trial", phases: [createPhase(0, "P1W3D"), createPhase(60, "P1Y")] };
const DISCOUNT_OFFER = { offerToken: "discount", phases: [createPhase(20, "P1Y"), createPhase(60, "P1Y")] };

function createPurchase(overrides = {}) {
  return {
    productId: "earshape.pro.yearly",
    purchaseToken: "token-1",
    purchaseTimeMs: NOW_MS,
    state: "purchased",
    isAcknowledged: false,
    isAutoRenewing: true,
    ...overrides,
  };
}

function createPlayStore({
  yearlyOffers = [BASE_PLAN, TRIAL_OFFER],
  purchases = [] as object[],
  nowMs = NOW_MS,
} = {}) {
  const play = installNativeModule("PlayBilling", {
    getProducts: async () => [
      { id: "earshape.pro.monthly", offers: [{ offerToken: "monthly", phases: [createPhase(10, "P1M")] }] },
      { id: "earshape.pro.yearly", offers: yearlyOffers },
    ],
    getPurchases: jest.fn(async () => purchases),
    purchaseProduct: jest.fn(async (productId) => [createPurchase({ productId })]),
    acknowledgePurchase: jest.fn(),
  });
  return { play, ...createBilling("android", nowMs) };
}

describe("getPlans", () => {
  it("reads the trial from the zero-price phase and the price from the last phase", async () => {
    expect(await createPlayStore().billing.getPlans()).toEqual([
      { id: "yearly", displayPrice: "$60", price: 60, currencyCode: "USD", trialDays: 10 },
      { id: "monthly", displayPrice: "$10", price: 10, currencyCode: "USD", trialDays: null },
    ]);
  });

  it("does not take a discount for a trial", async () => {
    const { billing } = createPlayStore({ yearlyOffers: [DISCOUNT_OFFER, BASE_PLAN] });

    expect((await billing.getPlans())[0]).toMatchObject({ price: 60, trialDays: null });
  });
});

describe("purchase", () => {
  it("launches the trial offer when the account is eligible", async () => {
    const { billing, play } = createPlayStore();

    await billing.purchase("yearly");

    expect(play.purchaseProduct.mock.calls).toEqual([["earshape.pro.yearly", "trial"]]);
  });

  it("returns a trialing entitlement with the purchase token as its receipt", async () => {
    expect(await createPlayStore().billing.purchase("yearly")).toMatchObject({
      purchase: {
        entitlement: { plan: "yearly", status: "trialing", currentPeriodEnd: "2027-01-20T12:00:00.000Z" },
        receipt: { store: "google", purchaseToken: "token-1" },
      },
    });
  });

  it("grants nothing for a pending payment", async () => {
    const { billing, play } = createPlayStore();
    play.purchaseProduct.mockResolvedValue([createPurchase({ state: "pending" })]);

    expect(await billing.purchase("yearly")).toEqual({ outcome: "pending" });
  });

  it("is cancelled when the learner closes the payment sheet", async () => {
    const { billing, play } = createPlayStore();
    play.purchaseProduct.mockRejectedValue(createNativeError("ERR_PLAY_USER_CANCELED"));

    expect(await billing.purchase("yearly")).toEqual({ outcome: "cancelled" });
  });

  it("does not sell a second plan to a subscriber", async () => {
    const { billing, play } = createPlayStore({ purchases: [createPurchase()] });

    expect(await billing.purchase("monthly")).toMatchObject({
      purchase: { entitlement: { plan: "yearly" } },
    });
    expect(play.purchaseProduct).not.toHaveBeenCalled();
  });

  it("returns the owned subscription when Play's cache was stale", async () => {
    const { billing, play } = createPlayStore({ purchases: [createPurchase()] });
    play.getPurchases.mockResolvedValueOnce([]);
    play.purchaseProduct.mockRejectedValue(createNativeError("ERR_PLAY_ITEM_ALREADY_OWNED"));

    expect(await billing.purchase("yearly")).toMatchObject({ outcome: "purchased" });
  });

  it.each([
    ["ERR_PLAY_NETWORK_ERROR", "offline"],
    ["ERR_PLAY_BILLING_UNAVAILABLE", "unavailable"],
    ["ERR_PLAY_FAILED", "failed"],
  ])("converts %s to the code %s", async (nativeCode, expectedCode) => {
    const { billing, play } = createPlayStore();
    play.purchaseProduct.mockRejectedValue(createNativeError(nativeCode));

    await expect(billing.purchase("yearly")).rejects.toMatchObject({
      name: "BillingError",
      code: expectedCode,
    });
  });
});

describe("getEntitlement", () => {
  it("returns null while a payment is pending", async () => {
    const { billing } = createPlayStore({ purchases: [createPurchase({ state: "pending" })] });

    expect(await billing.getEntitlement()).toBeNull();
  });

  it.each([
    ["2027-01-19", { status: "trialing", currentPeriodEnd: "2027-01-20T12:00:00.000Z" }],
    ["2027-01-21", { status: "active", currentPeriodEnd: "2028-01-20T12:00:00.000Z" }],
  ])("remembers the trial after a relaunch on %s", async (date, expectedEntitlement) => {
    await createPlayStore().billing.purchase("yearly");
    const { billing } = createPlayStore({ purchases: [createPurchase()], nowMs: Date.parse(date) });

    expect(await billing.getEntitlement()).toMatchObject({ entitlement: expectedEntitlement });
  });

  it("does not apply an earlier purchase's trial to another purchase", async () => {
    await createPlayStore().billing.purchase("yearly");
    const { billing } = createPlayStore({ purchases: [createPurchase({ purchaseToken: "token-2" })] });

    expect(await billing.getEntitlement()).toMatchObject({ entitlement: { status: "active" } });
  });

  it("stays active after auto-renew is turned off", async () => {
    const { billing } = createPlayStore({ purchases: [createPurchase({ isAutoRenewing: false })] });

    expect(await billing.getEntitlement()).toMatchObject({
      entitlement: { status: "active", willRenew: false },
    });
  });
});

describe("finishPurchase", () => {
  it("acknowledges a purchase that it finds after a relaunch", async () => {
    const { billing, play } = createPlayStore({ purchases: [createPurchase()] });

    await billing.finishPurchase((await billing.getEntitlement())!);

    expect(play.acknowledgePurchase.mock.calls).toEqual([["token-1"]]);
  });

  it("does not acknowledge a purchase twice", async () => {
    const { billing, play } = createPlayStore({ purchases: [createPurchase({ isAcknowledged: true })] });

    await billing.finishPurchase((await billing.getEntitlement())!);

    expect(play.acknowledgePurchase).not.toHaveBeenCalled();
  });
});
