import { ENTITLEMENT_STATUSES } from "@/domain/access/entitlement";
import { DAY_MS, formatTimestamp } from "@/domain/time";
import { BillingError } from "@/src/services/billing/billingService";
import { launchGuest, launchSignedIn, launchTwoDevices, type TestDevice } from "@/test/builders/TestDevice";
import { HttpError } from "@/test/fakes/api/HttpError";

import { selectIsPro } from "../../progress/progressSelectors";

const OTHER_EMAIL = "grace@example.com";

/** The fakes answer in microtasks, so one macrotask outlasts the work that an action leaves running. */
function waitForBackgroundWork() {
  return new Promise((resolve) => setImmediate(resolve));
}

async function buyYearlyPlan(device: TestDevice) {
  await device.stores.billingActions.purchasePlan("yearly");
  await waitForBackgroundWork();
  return device;
}

async function relaunchDevice(device: TestDevice) {
  await device.launch();
  await device.stores.billingActions.refreshPurchase();
}

function countReceiptRequests({ api }: TestDevice) {
  return api.requests.filter((route) => route === "POST /entitlement").length;
}

function listReportContexts({ crashReporter }: TestDevice) {
  return crashReporter.reports.map(({ context }) => context);
}

describe("a purchase", () => {
  it("is finished with the store for a guest", async () => {
    const device = await buyYearlyPlan(await launchGuest());

    expect(device.billing.account.subscription?.isFinished).toBe(true);
  });

  it("grants Pro without waiting for the server", async () => {
    const device = await launchSignedIn();
    jest.spyOn(device.apiClient, "submitReceipt").mockReturnValue(new Promise(() => {}));

    await device.stores.billingActions.purchasePlan("yearly");

    expect(selectIsPro(device.stores)).toBe(true);
  });

  it("is not undone by a slow read of the store that started before it", async () => {
    const device = await launchGuest();
    const slowRead = waitForBackgroundWork().then(() => null);
    jest.spyOn(device.billing, "getEntitlement").mockReturnValueOnce(slowRead);

    await Promise.all([device.stores.billingActions.refreshPurchase(), buyYearlyPlan(device)]);

    expect(selectIsPro(device.stores)).toBe(true);
  });

  it("is completed at the next launch when the app was killed after the payment", async () => {
    const device = await launchSignedIn();
    await device.billing.purchase("monthly");

    await relaunchDevice(device);

    expect(device.billing.account.subscription?.isFinished).toBe(true);
    expect(device.serverAccount.entitlement.status).toBe("active");
  });

  it.each([
    ["fail", ["billing"]],
    ["offline", []],
  ] as const)("with the outcome %s is reported to %j", async (outcome, expectedContexts) => {
    const device = await launchGuest();
    device.billing.outcome = outcome;

    await expect(buyYearlyPlan(device)).rejects.toThrow(BillingError);

    expect(listReportContexts(device)).toEqual(expectedContexts);
  });
});

describe("a receipt", () => {
  async function switchAccountAfterPurchase() {
    const device = await buyYearlyPlan(await launchSignedIn());
    await device.stores.sessionActions.signOut();
    await device.signIn(OTHER_EMAIL);
    await relaunchDevice(device);
    return device;
  }

  it("is sent again at the next launch after a server failure", async () => {
    const device = await launchSignedIn();
    device.api.failRoute("POST /entitlement");
    await buyYearlyPlan(device);
    device.api.clearFailures();

    await relaunchDevice(device);

    expect(device.serverAccount.entitlement.status).toBe("trialing");
  });

  it("is reported once and not sent again when the server refuses it", async () => {
    const device = await launchSignedIn();
    device.api.failRoute("POST /entitlement", new HttpError(422, "invalid_receipt"));
    await buyYearlyPlan(device);

    await relaunchDevice(device);

    expect(countReceiptRequests(device)).toBe(1);
    expect(listReportContexts(device)).toEqual(["billing"]);
  });

  it("stays with its account when another one signs in on the device", async () => {
    const device = await switchAccountAfterPurchase();

    expect(device.serverAccount.entitlement.status).toBe("trialing");
  });

  it("moves to the signed-in account on Restore", async () => {
    const device = await switchAccountAfterPurchase();

    await device.stores.billingActions.restorePurchase();

    await waitForBackgroundWork();
    expect(device.api.findAccount(OTHER_EMAIL)?.entitlement.status).toBe("trialing");
  });

  it("goes to the next account after its own is deleted", async () => {
    const device = await buyYearlyPlan(await launchSignedIn());
    await device.stores.sessionActions.deleteAccount();
    await device.signIn(OTHER_EMAIL);

    await device.stores.billingActions.refreshPurchase();

    expect(device.api.findAccount(OTHER_EMAIL)?.entitlement.status).toBe("trialing");
  });
});

it("restores a subscription that the account bought in another store", async () => {
  const { phone, tablet } = await launchTwoDevices();
  await buyYearlyPlan(phone);

  expect(await tablet.stores.billingActions.restorePurchase()).toBe("restored");
});

it("finds nothing to restore in an expired subscription", async () => {
  const device = await launchGuest();
  device.billing.changeSubscription({ status: "expired" });

  expect(await device.stores.billingActions.restorePurchase()).toBe("nothingToRestore");
});

describe.each(["online", "offline"])("a store entitlement after a relaunch %s", (connection) => {
  async function checkProAfter(elapsedMs, status) {
    const device = await launchGuest();
    const currentPeriodEnd = formatTimestamp(device.clock.getTimeMs() + DAY_MS);
    device.billing.changeSubscription({ status, currentPeriodEnd });
    await device.stores.billingActions.refreshPurchase();

    if (connection === "offline") {
      device.network.setOnline(false);
      jest
        .spyOn(device.billing, "getEntitlement")
        .mockRejectedValue(new BillingError("offline", "No connection"));
    }
    device.clock.shiftTime(elapsedMs);
    await relaunchDevice(device);
    return selectIsPro(device.stores);
  }

  it.each(["trialing", "active", "past_due"])(
    "grants Pro while %s, before currentPeriodEnd",
    async (status) => {
      expect(await checkProAfter(DAY_MS - 1, status)).toBe(true);
    },
  );

  it.each(["none", "cancelled", "expired"])(
    "grants nothing when %s, before currentPeriodEnd",
    async (status) => {
      expect(await checkProAfter(DAY_MS - 1, status)).toBe(false);
    },
  );

  it.each(ENTITLEMENT_STATUSES)("grants nothing when %s, from currentPeriodEnd", async (status) => {
    expect(await checkProAfter(DAY_MS, status)).toBe(false);
  });
});
