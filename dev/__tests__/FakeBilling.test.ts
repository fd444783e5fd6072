import { FakeBilling } from "../FakeBilling";
import { FakeNetwork } from "../FakeNetwork";
import { createMemoryStorage } from "../keyValueStorage";

function createBilling(storage = createMemoryStorage(), network = new FakeNetwork()) {
  return new FakeBilling({ clock: { getTimeMs: () => Date.parse("2027-01-10") }, storage, network });
}

it.each([
  ["yearly", { status: "trialing", currentPeriodEnd: "2027-01-17T00:00:00.000Z" }],
  ["monthly", { status: "active", currentPeriodEnd: "2027-02-09T00:00:00.000Z" }],
] as const)("starts the %s plan as %j", async (planId, entitlement) => {
  expect(await createBilling().purchase(planId)).toMatchObject({ purchase: { entitlement } });
});

it("keeps its subscription across a reload", async () => {
  const storage = createMemoryStorage();
  await createBilling(storage).purchase("monthly");

  expect(await createBilling(storage).getEntitlement()).toMatchObject({ entitlement: { plan: "monthly" } });
});

it("refuses a purchase while the network is offline", async () => {
  const network = new FakeNetwork();
  network.setOnline(false);

  await expect(createBilling(undefined, network).purchase("yearly")).rejects.toMatchObject({
    code: "offline",
  });
});

it("grants nothing for a pending purchase", async () => {
  const billing = createBilling();
  billing.outcome = "pending";

  await billing.purchase("yearly");

  expect(await billing.getEntitlement()).toBeNull();
});

it("grants a pending purchase once it is approved", async () => {
  const billing = createBilling();
  billing.outcome = "pending";
  await billing.purchase("yearly");

  billing.approvePendingPurchase();

  expect(await billing.getEntitlement()).toMatchObject({ entitlement: { status: "trialing" } });
});

it("finds a purchase from another device only through restore", async () => {
  const billing = createBilling();

  billing.purchaseOnAnotherDevice("monthly");

  expect(await billing.getEntitlement()).toBeNull();
  expect(await billing.restore()).toMatchObject({ entitlement: { plan: "monthly" } });
});
