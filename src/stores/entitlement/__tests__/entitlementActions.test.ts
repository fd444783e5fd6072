import { FakeBilling } from "@/dev/FakeBilling";
import { ENTITLEMENT_STATUSES } from "@/domain/access/entitlement";
import { DAY_MS, formatTimestamp } from "@/domain/time";
import { buildEntitlement } from "@/test/builders/syncData";
import { launchGuest, launchSignedIn, launchTwoDevices, type TestDevice } from "@/test/builders/TestDevice";

import { selectIsPro } from "../../progress/progressSelectors";

async function submitYearlyReceipt({ clock, stores }: TestDevice) {
  const billing = new FakeBilling({ clock });
  await billing.purchase("yearly");
  return stores.entitlementActions.submitReceipt((await billing.getEntitlement())!.receipt);
}

describe.each([
  { connection: "online", isOnline: true },
  { connection: "offline", isOnline: false },
])("a server entitlement after a relaunch $connection", ({ isOnline }) => {
  async function launchWithStatus(status) {
    const device = await launchSignedIn();
    const currentPeriodEnd = formatTimestamp(device.clock.getTimeMs() + DAY_MS);
    device.serverAccount.subscription = {
      id: "1",
      entitlement: buildEntitlement({ status, currentPeriodEnd }),
    };
    await device.stores.syncNow();
    device.network.setOnline(isOnline);
    return device.launch();
  }

  it.each(["trialing", "active", "past_due"])(
    "grants Pro while %s, before currentPeriodEnd",
    async (status) => {
      expect(selectIsPro((await launchWithStatus(status)).stores)).toBe(true);
    },
  );

  it.each(["none", "cancelled", "expired"])(
    "grants nothing when %s, before currentPeriodEnd",
    async (status) => {
      expect(selectIsPro((await launchWithStatus(status)).stores)).toBe(false);
    },
  );

  it.each(ENTITLEMENT_STATUSES)("grants nothing when %s, from currentPeriodEnd", async (status) => {
    const device = await launchWithStatus(status);

    await device.advanceTime(DAY_MS);

    expect(selectIsPro(device.stores)).toBe(false);
  });
});

it("gives a guest unlimited hearts from the cached store entitlement", async () => {
  const device = await launchGuest("outOfHearts");
  await device.stores.entitlementActions.saveStoreEntitlement(buildEntitlement());

  await device.launch();

  expect(device.hearts).toMatchObject({ isUnlimited: true, isOutOfHearts: false });
});

it("sends no receipt for a guest", async () => {
  const device = await launchGuest();

  expect(await submitYearlyReceipt(device)).toBeNull();
  expect(device.api.requests).toEqual([]);
});

it("brings Pro to the account's other device on foreground", async () => {
  const { phone, tablet } = await launchTwoDevices();
  await submitYearlyReceipt(phone);

  await tablet.stores.handleForeground();

  expect(selectIsPro(tablet.stores)).toBe(true);
});

it("does not pass an account's entitlement to the next user", async () => {
  const device = await launchSignedIn();
  await submitYearlyReceipt(device);

  await device.stores.sessionActions.signOut();

  expect(selectIsPro(device.stores)).toBe(false);
});
