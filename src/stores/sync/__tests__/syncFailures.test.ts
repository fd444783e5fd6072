import { listEntryIds, type SyncBatch } from "@/domain/sync/protocol";
import { createPatch, INIT_PATCH } from "@/domain/synth/patch";
import { ApiError, type ApiErrorCode } from "@/src/services/api/apiError";
import { launchSignedIn, type TestDevice } from "@/test/builders/TestDevice";
import { HttpError } from "@/test/fakes/api/HttpError";

import { getSyncStatus } from "../syncStatus";

const INVALID_PATCH = createPatch({ filter: { cutoffHz: 0 } });

/** The lesson queues three entries: its event, its record and an achievement. */
async function launchWithPendingLesson() {
  const device = await launchSignedIn();
  await device.completeLesson();
  return device;
}

function refuseBatches(
  { apiClient }: TestDevice,
  code: ApiErrorCode,
  isRefused: (batch: SyncBatch) => boolean,
) {
  const { pushChanges } = apiClient;
  apiClient.pushChanges = (batch) =>
    isRefused(batch) ? Promise.reject(new ApiError(code, code)) : pushChanges(batch);
}

/** Runs `task` after the server has handled the next call of `method`, and before the device has the response. */
function interruptResponse(
  { apiClient }: TestDevice,
  method: "pushChanges" | "pullChanges",
  task: () => Promise<unknown>,
) {
  const sendRequest = apiClient[method];
  jest.spyOn(apiClient, method).mockImplementationOnce(async (argument) => {
    const response = await sendRequest(argument);
    await task();
    return response;
  });
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ["nextTick"] }));

it.each([
  new HttpError(401, "unauthorized"),
  new HttpError(404, "not_found"),
  new HttpError(408, "unavailable"),
  new HttpError(413, "payload_too_large"),
  new HttpError(429, "rate_limited"),
  new HttpError(500, "internal_error"),
])("drops nothing when the request gets a $status", async (error) => {
  const device = await launchWithPendingLesson();
  device.api.failRoute("POST /sync", error);

  await device.stores.syncNow();

  expect(device.syncState).toMatchObject({ pendingCount: 3, rejectedCount: 0 });
});

it("shows and reports a server failure", async () => {
  const device = await launchSignedIn();
  device.api.failRoute("GET /sync");

  await device.stores.syncNow();

  expect(getSyncStatus(device.syncState)).toBe("failed");
  expect(device.crashReporter.reports).toMatchObject([{ context: "sync" }]);
});

it("shows being offline without reporting it", async () => {
  const device = await launchSignedIn();
  device.network.setOnline(false);

  await device.stores.syncNow();

  expect(getSyncStatus(device.syncState)).toBe("offline");
  expect(device.crashReporter.reports).toEqual([]);
});

it("counts an event once when the response to its push is lost", async () => {
  const device = await launchWithPendingLesson();
  const shownXp = new Set();
  device.stores.progress.subscribe(({ totals }) => shownXp.add(totals.xp));
  interruptResponse(device, "pushChanges", () => Promise.reject(new ApiError("timeout", "Timed out")));
  await device.stores.syncNow();

  await device.stores.syncNow();

  expect([...shownXp]).toEqual([10]);
});

it("keeps showing a lesson that is completed during a pull", async () => {
  const device = await launchSignedIn();
  device.api.failRoute("POST /sync");
  interruptResponse(device, "pullChanges", () => device.completeLesson());

  await device.stores.syncNow();

  expect(device.totals.xp).toBe(10);
});

it("keeps showing an edit that is made during the push of an earlier version", async () => {
  const device = await launchSignedIn();
  const { id } = await device.savePreset("Pushed");
  interruptResponse(device, "pushChanges", async () => {
    await device.stores.presetActions.renamePreset(id, "Edited");
    device.api.failRoute("POST /sync");
  });

  await device.stores.syncNow();

  expect(device.presetNames).toEqual(["Edited"]);
});

it("discards a response that arrives after its user has signed out", async () => {
  const device = await launchWithPendingLesson();
  interruptResponse(device, "pullChanges", async () => {
    await device.stores.sessionActions.signOut({ discardUnsynced: true });
    await device.stores.sessionActions.continueAsGuest();
  });

  await device.stores.syncNow();

  expect(device.totals.xp).toBe(0);
  expect(device.crashReporter.reports).toEqual([]);
});

it("sends smaller batches after a 413", async () => {
  const device = await launchWithPendingLesson();
  refuseBatches(device, "payload_too_large", (batch) => listEntryIds(batch).length > 1);

  await device.stores.syncNow();

  expect(getSyncStatus(device.syncState)).toBe("synced");
});

it("isolates the one entry for which the server refuses a whole request", async () => {
  const device = await launchWithPendingLesson();
  refuseBatches(device, "invalid_request", ({ records }) => records.length > 0);

  await device.stores.syncNow();

  expect(device.syncState).toMatchObject({ pendingCount: 0, rejectedCount: 1 });
  expect(device.serverAccount.totals.xp).toBe(10);
});

describe("a rejected record", () => {
  async function launchWithRejectedPreset() {
    const device = await launchSignedIn();
    const { id } = await device.savePreset("Invalid", INVALID_PATCH);
    await device.savePreset("Valid");
    await device.stores.syncNow();
    return { device, presetId: id };
  }

  it("leaves the queue and is reported, while the rest sync", async () => {
    const { device } = await launchWithRejectedPreset();

    expect(device.syncState).toMatchObject({ pendingCount: 0, rejectedCount: 1 });
    expect(device.crashReporter.reports).toMatchObject([{ context: "sync" }]);
    expect(device.serverAccount.records).toMatchObject([{ value: { name: "Valid" } }]);
  });

  it("keeps its local copy", async () => {
    const { device } = await launchWithRejectedPreset();

    await device.launch();

    expect(device.presetNames).toEqual(["Invalid", "Valid"]);
  });

  it("is no longer rejected after a valid edit", async () => {
    const { device, presetId } = await launchWithRejectedPreset();

    await device.stores.presetActions.updatePreset(presetId, INIT_PATCH);

    expect(device.syncState).toMatchObject({ pendingCount: 1, rejectedCount: 0 });
  });
});
