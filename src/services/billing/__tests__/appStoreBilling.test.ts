import { installNativeModule } from "@/test/fakes/nativeModule";

import { createBilling, createNativeError } from "./billingBuilders";

const YESTERDAY_MS = Date.parse("2027-01-09T00:00:00Z");

function createProduct(overrides = {}) {
  return {
    id: "earshape.pro.yearly",
    displayPrice: "59,99 €",
    price: 59.99,
    currencyCode: "EUR",
    freeTrialPeriod: "P1W",
    isEligibleForIntroOffer: true,
    ...overrides,
  };
}

const MONTHLY_PRODUCT = createProduct({
  id: "earshape.pro.monthly",
  displayPrice: "9,99 €",
  price: 9.99,
  freeTrialPeriod: undefined,
});

function createTransaction(overrides = {}) {
  return {
    originalId: "2000000001",
    productId: "earshape.pro.yearly",
    signedTransaction: "header.payload.signature",
    purchaseTimeMs: Date.parse("2026-02-01T00:00:00Z"),
    expirationTimeMs: Date.parse("2027-02-01T00:00:00Z"),
    isFreeTrial: false,
    isRevoked: false,
    renewal: { willAutoRenew: true, isInBillingRetry: false },
    ...overrides,
  };
}

function createAppStore({
  products = [MONTHLY_PRODUCT, createProduct()],
  transactions = [] as object[],
} = {}) {
  const storeKit = installNativeModule("StoreKitBilling", {
    getProducts: async () => products,
    getLatestTransactions: async () => transactions,
    purchaseProduct: jest.fn(),
    syncTransactions: jest.fn(),
    finishTransactions: jest.fn(),
  });
  return { storeKit, ...createBilling("ios") };
}

describe("getPlans", () => {
  it("lists the yearly plan first, at the store's prices", async () => {
    const { billing } = createAppStore();

    expect(await billing.getPlans()).toEqual([
      { id: "yearly", displayPrice: "59,99 €", price: 59.99, currencyCode: "EUR", trialDays: 7 },
      { id: "monthly", displayPrice: "9,99 €", price: 9.99, currencyCode: "EUR", trialDays: null },
    ]);
  });

  it("offers no trial to an account that is not eligible", async () => {
    const products = [MONTHLY_PRODUCT, createProduct({ isEligibleForIntroOffer: false })];
    const { billing } = createAppStore({ products });

    expect(await billing.getPlans()).toMatchObject([{ trialDays: null }, { trialDays: null }]);
  });

  it("is unavailable when the store lacks a product", async () => {
    const { billing } = createAppStore({ products: [MONTHLY_PRODUCT] });

    await expect(billing.getPlans()).rejects.toMatchObject({ code: "unavailable" });
  });
});

describe("purchase", () => {
  it("returns the entitlement with the signed transaction as its receipt", async () => {
    const { billing, storeKit } = createAppStore();
    storeKit.purchaseProduct.mockImplementation(async (productId) => ({
      outcome: "purchased",
      transaction: createTransaction({ productId }),
    }));

    expect(await billing.purchase("monthly")).toMatchObject({
      outcome: "purchased",
      purchase: {
        entitlement: { plan: "monthly", status: "active" },
        receipt: { store: "apple", signedTransaction: "header.payload.signature" },
      },
    });
  });

  it.each(["pending", "cancelled"])("grants nothing when it ends as %s", async (outcome) => {
    const { billing, storeKit } = createAppStore();
    storeKit.purchaseProduct.mockResolvedValue({ outcome });

    expect(await billing.purchase("yearly")).toEqual({ outcome });
  });

  it("treats a cancellation error as a cancelled purchase", async () => {
    const { billing, storeKit } = createAppStore();
    storeKit.purchaseProduct.mockRejectedValue(createNativeError("ERR_STOREKIT_CANCELLED"));

    expect(await billing.purchase("yearly")).toEqual({ outcome: "cancelled" });
  });

  it("refuses offline without opening the payment sheet", async () => {
    const { billing, storeKit, network } = createAppStore();
    network.setOnline(false);

    await expect(billing.purchase("yearly")).rejects.toMatchObject({ code: "offline" });
    expect(storeKit.purchaseProduct).not.toHaveBeenCalled();
  });

  it.each([
    ["ERR_STOREKIT_NETWORK", "offline"],
    ["ERR_STOREKIT_NOT_ALLOWED", "unavailable"],
    ["ERR_STOREKIT_FAILED", "failed"],
  ])("converts %s to the code %s", async (nativeCode, expectedCode) => {
    const { billing, storeKit } = createAppStore();
    storeKit.purchaseProduct.mockRejectedValue(createNativeError(nativeCode));

    await expect(billing.purchase("yearly")).rejects.toMatchObject({
      name: "BillingError",
      code: expectedCode,
    });
  });
});

describe("getEntitlement", () => {
  const billingRetry = { willAutoRenew: true, isInBillingRetry: true };

  it.each([
    [
      "a free trial",
      { isFreeTrial: true },
      { status: "trialing", currentPeriodEnd: "2027-02-01T00:00:00.000Z" },
    ],
    ["a paid period", {}, { status: "active", willRenew: true }],
    ["auto-renew off", { renewal: { willAutoRenew: false } }, { status: "active", willRenew: false }],
    [
      "a grace period",
      {
        expirationTimeMs: YESTERDAY_MS,
        renewal: { ...billingRetry, gracePeriodEndMs: Date.parse("2027-01-25") },
      },
      { status: "past_due", currentPeriodEnd: "2027-01-25T00:00:00.000Z" },
    ],
    [
      "billing retry without a grace period",
      { expirationTimeMs: YESTERDAY_MS, renewal: billingRetry },
      { status: "past_due", currentPeriodEnd: "2027-01-09T00:00:00.000Z" },
    ],
    ["a refund", { isRevoked: true }, { status: "cancelled", willRenew: false }],
    ["an ended period", { expirationTimeMs: YESTERDAY_MS }, { status: "expired", willRenew: false }],
  ])("maps %s", async (_description, overrides, expectedEntitlement) => {
    const { billing } = createAppStore({ transactions: [createTransaction(overrides)] });

    expect(await billing.getEntitlement()).toMatchObject({ entitlement: expectedEntitlement });
  });

  it("returns null for an account that never subscribed", async () => {
    expect(await createAppStore().billing.getEntitlement()).toBeNull();
  });

  it("uses the newer transaction after a change of plan", async () => {
    const monthly = createTransaction({ productId: "earshape.pro.monthly", purchaseTimeMs: YESTERDAY_MS });
    const { billing } = createAppStore({ transactions: [createTransaction(), monthly] });

    expect(await billing.getEntitlement()).toMatchObject({ entitlement: { plan: "monthly" } });
  });

  it("works offline, where the renewal status is unknown", async () => {
    const { billing, network } = createAppStore({
      transactions: [createTransaction({ renewal: undefined })],
    });
    network.setOnline(false);

    expect(await billing.getEntitlement()).toMatchObject({ entitlement: { status: "active" } });
  });

  it("never shows the password prompt", async () => {
    const { billing, storeKit } = createAppStore();

    await billing.getEntitlement();

    expect(storeKit.syncTransactions).not.toHaveBeenCalled();
  });
});

describe("restore", () => {
  it("returns the subscription that the sync finds", async () => {
    const transactions: object[] = [];
    const { billing, storeKit } = createAppStore({ transactions });
    storeKit.syncTransactions.mockImplementation(async () => transactions.push(createTransaction()));

    expect(await billing.restore()).toMatchObject({ entitlement: { status: "active" } });
  });

  it("does not fail when the learner dismisses the password prompt", async () => {
    const { billing, storeKit } = createAppStore();
    storeKit.syncTransactions.mockRejectedValue(createNativeError("ERR_STOREKIT_CANCELLED"));

    expect(await billing.restore()).toBeNull();
  });
});

it("finishes a purchase that it finds after a relaunch", async () => {
  const { billing, storeKit } = createAppStore({ transactions: [createTransaction()] });

  await billing.finishPurchase((await billing.getEntitlement())!);

  expect(storeKit.finishTransactions.mock.calls).toEqual([["2000000001"]]);
});

it("calls the update listener when the store changes a transaction", () => {
  const { billing, storeKit } = createAppStore();
  const listener = jest.fn();
  billing.addUpdateListener(listener);

  storeKit.emit("onPurchasesUpdated");

  expect(listener).toHaveBeenCalledTimes(1);
});
