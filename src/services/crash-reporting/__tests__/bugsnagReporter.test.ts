import { configure as configureNetInfo } from "@react-native-community/netinfo";

import { FakeNetwork } from "@/dev/FakeNetwork";

import { createBugsnagReporter } from "../bugsnagReporter";

const API_KEY = "0123456789abcdef0123456789abcdef";
const DEVICE_ID = "cjld2cjxh0000qzrmn831i7rn";
const SESSION_TOKEN = "Zq3vT8xK1mN5pR7sW9yB2dF4hJ6lC0eG-uI_oAkX1zQ";

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-secure-store", () => ({ getItem: () => "cjld2cjxh0000qzrmn831i7rn" }));
jest.useFakeTimers();

/** Runs the real Bugsnag client, and captures the requests that it would send. */
function createReporter({ hasApiKey = true, isOnline = true } = {}) {
  const fetchMock = jest.fn().mockResolvedValue({ ok: true, text: async () => "" });
  const rejectionTracker = jest.fn();
  Object.assign(globalThis, {
    fetch: fetchMock,
    HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker: rejectionTracker },
  });
  const network = new FakeNetwork();
  network.setOnline(isOnline);

  async function getBodies(): Promise<string[]> {
    await jest.advanceTimersByTimeAsync(60_000);
    return fetchMock.mock.calls.map(([, request]) => request.body);
  }

  return {
    reporter: createBugsnagReporter(hasApiKey ? API_KEY : undefined, network),
    rejectUnhandled: (reason: unknown) => rejectionTracker.mock.lastCall[0].onUnhandled(1, reason),
    getBodies,
    getEvents: async () => (await getBodies()).flatMap((body) => JSON.parse(body).events),
  };
}

beforeEach(() => {
  ErrorUtils.setGlobalHandler(() => {});
  // In a development bundle, Bugsnag also prints each unhandled rejection.
  jest.spyOn(console, "warn").mockImplementation(() => {});
});

it("sends a handled error with its context and the user id only", async () => {
  const { reporter, getEvents } = createReporter();
  reporter.setUserId("user-1");

  reporter.reportError(new Error("POST /sync failed with status 500"), "sync");

  const [{ exceptions, context, user, device, breadcrumbs, metaData, request }] = await getEvents();
  expect({ message: exceptions[0].message, context, user, device, breadcrumbs, metaData, request }).toEqual({
    message: "POST /sync failed with status 500",
    context: "sync",
    user: { id: "user-1" },
    device: {},
    breadcrumbs: [],
    metaData: {},
    request: { clientIp: "[REDACTED]" },
  });
});

it("sends no email address, token or device id", async () => {
  const { reporter, getBodies } = createReporter();
  const cause = new Error(`Authorization: Bearer ${SESSION_TOKEN}`);

  reporter.reportError(new Error("No account for ada@example.com", { cause }), "billing");

  const [body] = await getBodies();
  expect(body).toContain("No account for [REDACTED]");
  expect(body).not.toMatch(new RegExp(`example\\.com|${SESSION_TOKEN}|${DEVICE_ID}`));
});

it("sends none of the fields of a rejected object", async () => {
  const { rejectUnhandled, getBodies } = createReporter();

  rejectUnhandled({ email: "ada@example.com" });

  expect(await getBodies()).toEqual([expect.not.stringContaining("ada@example.com")]);
});

it("sends an unhandled error", async () => {
  const { getEvents } = createReporter();

  ErrorUtils.getGlobalHandler()(new Error("Render failed"), true);

  expect(await getEvents()).toMatchObject([{ unhandled: true, exceptions: [{ message: "Render failed" }] }]);
});

it("sends no user id after sign-out", async () => {
  const { reporter, getEvents } = createReporter();
  reporter.setUserId("user-1");
  reporter.setUserId(null);

  reporter.reportError(new Error("Disk full"), "storage");

  expect((await getEvents())[0].user).toEqual({});
});

it.each([
  ["a connection", { isOnline: false }],
  ["an API key", { hasApiKey: false }],
])("drops a report without %s", async (_description, options) => {
  const { reporter, getBodies } = createReporter(options);

  reporter.reportError(new Error("Disk full"), "storage");

  expect(await getBodies()).toEqual([]);
});

it("turns off NetInfo's reachability requests", () => {
  createReporter();

  expect(jest.mocked(configureNetInfo).mock.lastCall![0].reachabilityShouldRun!()).toBe(false);
});
