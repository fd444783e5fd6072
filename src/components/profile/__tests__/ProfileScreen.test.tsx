import { act, screen } from "@testing-library/react-native";
import { AppState, Linking } from "react-native";

import { EMAIL, findHeading, openAccount, renderSignedIn, signInWithEmail } from "@/test/renderAccount";
import {
  advanceTimers,
  createTestServices,
  openTab,
  pressButton,
  pressByRole,
  relaunchApp,
  renderApp,
} from "@/test/renderApp";
import { renderFreePlay, saveAsPreset } from "@/test/renderFreePlay";
import { stepKnob } from "@/test/renderLesson";

async function renderProfile(learner = {}, services = createTestServices()) {
  await renderApp(learner, services);
  await openTab("Profile");
  return services;
}

function createServicesWithPermission(permission) {
  const services = createTestServices();
  services.push.setPermission(permission);
  return services;
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

it("shows the level's XP and the streak", async () => {
  await renderProfile({ lessonCount: 3, streakDays: 6 });

  expect(screen.getByText("150 / 200 XP")).toBeOnTheScreen();
  expect(screen.getByLabelText("Day streak: 6")).toBeOnTheScreen();
});

it("keeps a volume after a relaunch", async () => {
  const services = await renderProfile();
  await stepKnob("Narration volume", "decrement");
  await advanceTimers();

  await relaunchApp(services);

  await openTab("Profile");
  expect(screen.getByRole("adjustable", { name: "Narration volume" })).toHaveAccessibilityValue({
    text: "90%",
  });
});

describe("achievements", () => {
  async function unlockInFreePlay() {
    await renderFreePlay();
    await saveAsPreset("Pad");
    await advanceTimers(1000);
  }

  it("explains one that is still locked", async () => {
    await renderProfile({ streakDays: 6 });

    await pressButton("7 Days, 6 of 7");

    expect(screen.getByText("Pass the Daily Patch seven days in a row.")).toBeOnTheScreen();
  });

  it("does not interrupt Free Play", async () => {
    await unlockInFreePlay();

    expect(screen.queryByText("You unlocked First Patch")).toBeNull();
  });

  it("celebrates on the next tab only after its open sheet has closed", async () => {
    await unlockInFreePlay();
    await openTab("Path");
    await pressButton("5 hearts");
    await advanceTimers(1000);
    expect(screen.queryByText("You unlocked First Patch")).toBeNull();

    await pressButton("Got it");

    expect(await screen.findByText("You unlocked First Patch")).toBeOnTheScreen();
  });
});

describe("the subscription", () => {
  it.each([
    [{ status: "trialing" }, "Free trial ends January 17, 2027"],
    [{ status: "active" }, "Yearly plan renews January 17, 2027"],
    [{ status: "active", willRenew: false }, "Ends January 17, 2027 and won't renew"],
    [{ status: "past_due" }, "Payment problem. Pro lasts until January 17, 2027"],
    [{ status: "cancelled" }, "Refunded or canceled by the store"],
    [{ status: "expired", currentPeriodEnd: new Date(2027, 0, 3).toISOString() }, "Ended January 3, 2027"],
  ] as const)('after the store update %j reads "%s"', async (changes, expectedText) => {
    const { billing } = await renderProfile();

    billing.changeSubscription(changes);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("is managed on the store's page", async () => {
    await renderProfile({ isPro: true });
    await pressButton(/^Earshape Pro,/);

    await pressButton("Manage subscription");

    expect(Linking.openURL).toHaveBeenCalledWith("https://apps.apple.com/account/subscriptions");
  });
});

describe("the reminder", () => {
  const renderWithReminder = (permission) =>
    renderProfile({ reminderTime: "08:00" }, createServicesWithPermission(permission));

  it("is scheduled by the toggle on a device without a push token", async () => {
    const { push } = await renderProfile();
    push.token = null;

    await pressByRole("switch", "Daily reminder");

    expect(push.scheduledTimes).toEqual(["19:00"]);
  });

  it("is canceled by the toggle", async () => {
    const { push } = await renderWithReminder("granted");

    await pressByRole("switch", "Daily reminder");

    expect(push).toMatchObject({ scheduledTimes: ["08:00"], reminderTime: null });
  });

  it("moves to a newly saved time", async () => {
    const { push } = await renderWithReminder("granted");
    await pressButton(/^Reminder time,/);
    await stepKnob("Time of day", "decrement");

    await pressButton("Save time");

    expect(push.reminderTime).toBe("07:45");
  });

  it('shows "Enable in Settings", and is not scheduled, while the permission is denied', async () => {
    const { push } = await renderWithReminder("denied");

    expect(screen.getByRole("button", { name: "Daily reminder, Enable in Settings" })).toBeOnTheScreen();
    expect(push.scheduledTimes).toEqual([]);
  });

  it("starts on the return from Settings", async () => {
    const { push } = await renderProfile({}, createServicesWithPermission("denied"));
    push.settingsAnswer = "denied";
    await pressButton(/Enable in Settings$/);
    push.setPermission("granted");

    await act(async () =>
      jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener("active")),
    );

    expect(await screen.findByRole("switch", { name: "Daily reminder" })).toBeChecked();
    expect(push.reminderTime).toBe("19:00");
  });

  it("opens the Daily tab when it is tapped", async () => {
    const { push } = await renderApp("newGuest");
    await pressButton(/^Module 1,/);

    act(() => push.simulateReminderTap());

    expect(await screen.findByRole("tab", { name: "Daily" })).toBeSelected();
  });

  it("opens the Daily tab when its tap launches the app", async () => {
    const services = createTestServices();
    services.push.simulateReminderTap();

    await renderApp("newGuest", services);

    expect(screen.getByRole("tab", { name: "Daily" })).toBeSelected();
  });
});

describe("the account", () => {
  async function renderAccount({ isOnline = true } = {}) {
    const services = createServicesWithPermission("granted");
    services.network.setOnline(isOnline);
    await renderSignedIn({ reminderTime: "08:00" }, services);
    await openAccount();
    return services;
  }

  it("takes over a guest's progress on linking", async () => {
    const services = await renderApp({ lessonCount: 2 });
    await openAccount();

    await signInWithEmail(services);

    expect(await screen.findByText("Synced just now")).toBeOnTheScreen();
    expect(services.api.findAccount(EMAIL)?.totals.xp).toBe(20);
  });

  it("counts the changes that wait while offline", async () => {
    await renderAccount({ isOnline: false });

    expect(screen.getByText(/^1 change is saved on this phone\. We'll sync when/)).toBeOnTheScreen();
  });

  it("says that it is still offline after Sync now", async () => {
    await renderAccount({ isOnline: false });

    await pressButton("Sync now");

    expect(await screen.findByText("Still offline. Check your connection.")).toBeOnTheScreen();
  });

  it("does not say that it is still offline after a Sync now that worked", async () => {
    const { network } = await renderAccount();
    await pressButton("Sync now");
    await advanceTimers(1000);

    act(() => network.setOnline(false));
    await advanceTimers(1000);

    expect(screen.getByText("Offline")).toBeOnTheScreen();
    expect(screen.queryByText(/^Still offline/)).toBeNull();
  });

  it("counts the records that the server rejected", async () => {
    await renderSignedIn({ presets: ["A patch name that is longer than the server's limit"] });

    await openAccount();

    expect(screen.getByText("1 change couldn't sync")).toBeOnTheScreen();
  });

  it("cancels the reminder on sign-out", async () => {
    const { push } = await renderAccount();
    await pressButton(/^Sign out,/);

    await pressButton("Sync and sign out");

    expect(push).toMatchObject({ scheduledTimes: ["08:00"], reminderTime: null });
  });

  it("warns that sign-out loses an unsaved Free Play edit", async () => {
    await renderSignedIn();
    await openTab("Free Play");
    await stepKnob("Sub level", "increment");
    await openAccount();

    await pressButton(/^Sign out,/);

    expect(screen.getByText("Free Play has an unsaved edit")).toBeOnTheScreen();
  });

  it("signs out with unsynced changes only after a second confirmation", async () => {
    await renderAccount({ isOnline: false });
    await pressButton(/^Sign out,/);
    await pressButton("Sync and sign out");
    await findHeading("1 change hasn't synced");

    await pressButton("Discard and sign out");

    expect(await findHeading("Earshape")).toBeOnTheScreen();
  });

  it("is deleted with its reminder, which returns to Welcome", async () => {
    const { api, push } = await renderAccount();
    await pressButton(/^Delete account,/);

    await pressButton("Delete my account");

    expect(await findHeading("Earshape")).toBeOnTheScreen();
    expect(api.findAccount(EMAIL)).toBeUndefined();
    expect(push.reminderTime).toBeNull();
  });

  it("cannot be deleted offline", async () => {
    await renderAccount({ isOnline: false });
    await pressButton(/^Delete account,/);

    await pressButton("Delete my account");

    expect(await screen.findByText(/^We can't reach Earshape/)).toBeOnTheScreen();
  });

  it("lets a guest erase the local data", async () => {
    const { database } = await renderApp({ lessonCount: 2 });
    await openAccount();
    await pressButton(/^Erase my data,/);

    await pressButton("Erase everything");

    expect(database.fileNames).toEqual(["device.db"]);
  });
});

it("shows a typeface's license", async () => {
  await renderProfile();
  await pressButton("Licenses and credits");

  await pressButton(/^Figtree,/);

  expect(screen.getByText(/The Figtree Project Authors/)).toBeOnTheScreen();
});
