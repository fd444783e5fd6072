import { summarizeStreak } from "@/domain/progress/streak";
import { getLocalDate, HOUR_MS } from "@/domain/time";
import { launchGuest, type TestDevice } from "@/test/builders/TestDevice";

// These tests are not beside the rules because Jest cannot change the time zone of a running process.

afterEach(() => {
  vi.unstubAllEnvs();
});

function passDailyPatch({ clock, stores }: TestDevice, timeMs: number) {
  clock.setTime(timeMs);
  return stores.progressActions.recordDailyTry({ date: getLocalDate(timeMs), isPassed: true });
}

describe.each([
  { timeZone: "UTC", midnight: "2027-01-11T00:00Z" },
  { timeZone: "America/Los_Angeles", midnight: "2027-01-11T08:00Z" },
  { timeZone: "Asia/Kathmandu", midnight: "2027-01-10T18:15Z" },
  { timeZone: "Pacific/Kiritimati", midnight: "2027-01-10T10:00Z" },
  { timeZone: "Pacific/Pago_Pago", midnight: "2027-01-11T11:00Z" },
])("in $timeZone", ({ timeZone, midnight }) => {
  const midnightMs = Date.parse(midnight);

  beforeEach(() => {
    vi.stubEnv("TZ", timeZone);
  });

  it("changes the date at local midnight", () => {
    expect([midnightMs - 1, midnightMs].map(getLocalDate)).toEqual(["2027-01-10", "2027-01-11"]);
  });

  it("starts the week on Monday", () => {
    expect(summarizeStreak([], "2027-01-11").week[0]?.date).toBe("2027-01-11");
  });

  it.each([
    { passes: "on either side of midnight", hours: [-0.1, 0.1], expectedStreak: 2 },
    { passes: "23 hours apart on one date", hours: [0.5, 23.5], expectedStreak: 1 },
    { passes: "47 hours apart on consecutive dates", hours: [0.5, 47.5], expectedStreak: 2 },
    { passes: "25 hours apart around a missed date", hours: [-0.5, 24.5], expectedStreak: 1 },
  ])("counts passes $passes as a streak of $expectedStreak", async ({ hours, expectedStreak }) => {
    const device = await launchGuest();
    await passDailyPatch(device, midnightMs + hours[0]! * HOUR_MS);

    const result = await passDailyPatch(device, midnightMs + hours[1]! * HOUR_MS);

    expect(result?.streak).toBe(expectedStreak);
  });
});

it.each([
  { change: "start", firstPass: "2027-03-13T23:30-08:00", lastPass: "2027-03-15T00:30-07:00" },
  { change: "end", firstPass: "2027-11-06T23:30-07:00", lastPass: "2027-11-08T23:30-08:00" },
])("continues a streak across the $change of daylight saving time", async ({ firstPass, lastPass }) => {
  vi.stubEnv("TZ", "America/Los_Angeles");
  const device = await launchGuest();
  await passDailyPatch(device, Date.parse(firstPass));
  await passDailyPatch(device, Date.parse(firstPass) + 12 * HOUR_MS);

  expect(await passDailyPatch(device, Date.parse(lastPass))).toMatchObject({ streak: 3 });
});

it("keeps a streak after a flight across the date line to an earlier date", async () => {
  vi.stubEnv("TZ", "Pacific/Auckland");
  const device = await launchGuest();
  await passDailyPatch(device, Date.parse("2027-01-10T08:00+13:00"));
  await passDailyPatch(device, Date.parse("2027-01-11T08:00+13:00"));
  vi.stubEnv("TZ", "Pacific/Honolulu");

  const result = await passDailyPatch(device, Date.parse("2027-01-10T21:00-10:00"));

  expect(result).toMatchObject({ streak: 2, reward: { earnedXp: 0 } });
});
