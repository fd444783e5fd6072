import { launchSignedIn } from "@/test/builders/TestDevice";

import { getSyncStatus } from "../syncStatus";

beforeEach(() => jest.useFakeTimers({ doNotFake: ["nextTick"] }));

it("shows a write as pending until it syncs", async () => {
  const device = await launchSignedIn();

  await device.completeLesson();

  expect(getSyncStatus(device.syncState)).toBe("pending");
});

it("syncs half a second after a write", async () => {
  const device = await launchSignedIn();
  await device.completeLesson();

  await jest.advanceTimersByTimeAsync(500);

  expect(device.serverAccount.totals.xp).toBe(10);
});

it("syncs as soon as the connection returns", async () => {
  const device = await launchSignedIn();
  device.network.setOnline(false);
  await device.savePreset();

  device.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(device.serverAccount.records).toHaveLength(1);
});

it("retries by itself after a server failure", async () => {
  const device = await launchSignedIn();
  device.api.failRoute("GET /sync");
  await device.stores.syncNow();
  device.api.clearFailures();

  await jest.advanceTimersByTimeAsync(2000);

  expect(getSyncStatus(device.syncState)).toBe("synced");
});

it("leaves no timer running once stopped", async () => {
  const device = await launchSignedIn();
  await device.savePreset();

  device.stores.stop();

  expect(jest.getTimerCount()).toBe(0);
});
