import { MINUTE_MS } from "@/domain/time";
import { EMAIL, launchGuest, launchSignedIn, TestDevice } from "@/test/builders/TestDevice";
import { HttpError } from "@/test/fakes/api/HttpError";

/** Returns a server on which the account of `EMAIL` has the progress of `learner`. */
async function createApiWithAccount(learner: Parameters<typeof launchGuest>[0]) {
  const device = await launchGuest(learner);
  await device.signIn();
  return device.api;
}

describe("a guest", () => {
  it("is the same user after a relaunch", async () => {
    const device = await new TestDevice().launch();
    await device.stores.sessionActions.continueAsGuest();
    const { user } = device.session;

    await device.launch();

    expect(device.session).toMatchObject({ status: "guest", user });
  });

  it("sends nothing to the server", async () => {
    const device = await launchGuest("midModule1");

    await device.stores.syncNow();

    expect(device.api.requests).toEqual([]);
  });
});

describe("email sign-in", () => {
  async function launchWithCodeRequested() {
    const device = await new TestDevice().launch();
    await device.stores.sessionActions.requestSignInCode(" Ada@Example.com ");
    return device;
  }

  it("accepts an address and a code as people type them", async () => {
    const device = await launchWithCodeRequested();

    await device.stores.sessionActions.signInWithCode("ADA@example.com ", "482 913");

    expect(device.session).toMatchObject({ status: "account", user: { email: EMAIL }, pendingSignIn: null });
  });

  it("stays signed out after a wrong code", async () => {
    const device = await launchWithCodeRequested();

    await expect(device.stores.sessionActions.signInWithCode(EMAIL, "000000")).rejects.toThrow("wrong_code");
    expect(device.session.status).toBe("signedOut");
  });

  it("is still pending after a relaunch", async () => {
    const device = await launchWithCodeRequested();

    await device.launch();

    expect(device.stores.sessionActions.isSignInPending(EMAIL)).toBe(true);
  });

  it("is not pending for another address", async () => {
    const device = await launchWithCodeRequested();

    expect(device.stores.sessionActions.isSignInPending("grace@example.com")).toBe(false);
  });

  it("is not pending after ten minutes", async () => {
    const device = await launchWithCodeRequested();

    await device.advanceTime(10 * MINUTE_MS);

    expect(device.stores.sessionActions.isSignInPending(EMAIL)).toBe(false);
  });

  it("refuses at once when offline", async () => {
    const device = await launchGuest();
    device.network.setOnline(false);

    await expect(device.stores.sessionActions.requestSignInCode(EMAIL)).rejects.toMatchObject({
      code: "offline",
    });
  });

  it("has a returning learner's profile before it shows the account, so onboarding is skipped", async () => {
    const api = await createApiWithAccount({ experienceLevel: "producer" });
    const device = await new TestDevice({ api }).launch();
    const levelsShown = new Set();
    device.stores.session.subscribe(({ status }) => {
      if (status === "account") levelsShown.add(device.progress.profile.experienceLevel);
    });

    await device.signIn();

    expect([...levelsShown]).toEqual(["producer"]);
  });

  it("gives the crash reporter the account's id", async () => {
    const device = await launchSignedIn();

    expect(device.crashReporter.userId).toBe(device.serverAccount.user.id);
  });
});

it.each([
  { outcome: "succeed", expectedResult: "signedIn", expectedStatus: "account" },
  { outcome: "cancel", expectedResult: "cancelled", expectedStatus: "guest" },
] as const)("ends Apple sign-in as $expectedResult", async ({ outcome, expectedResult, expectedStatus }) => {
  const device = await launchGuest();
  device.appleAuth.outcome = outcome;

  expect(await device.stores.sessionActions.signInWithApple()).toBe(expectedResult);
  expect(device.session.status).toBe(expectedStatus);
});

describe("linking a guest", () => {
  it("attaches the guest's id once", async () => {
    const device = await launchGuest();
    const guestId = device.session.user?.id;
    await device.signIn();

    await device.launch();

    expect([...device.serverAccount.guestIds]).toEqual([guestId]);
    expect(device.api.requests.filter((route) => route === "POST /auth/link")).toHaveLength(1);
  });

  it("keeps the progress of both the guest and the account", async () => {
    const api = await createApiWithAccount({ lessonCount: 3, presets: ["Pad"] });
    const device = await launchGuest({ streakDays: 1, presets: ["Pad"] }, { api });

    await device.signIn();

    expect(device.totals.xp).toBe(50);
    expect(device.presetNames).toEqual(["Pad", "Pad 2"]);
  });

  it("prefers the account's profile to the guest's newer one", async () => {
    const api = await createApiWithAccount({ reminderTime: "08:00" });
    const device = await launchGuest({}, { api });
    await device.stores.sessionActions.updateProfile({ reminderTime: "21:00" });

    await device.signIn();

    expect(device.progress.profile.reminderTime).toBe("08:00");
  });

  it("finishes on the next launch when the server fails after the sign-in", async () => {
    const device = await launchGuest({ lessonCount: 2 });
    device.api.failRoute("POST /auth/link");
    await device.signIn();
    device.api.clearFailures();

    await device.launch();

    expect(device.serverAccount.totals.xp).toBe(20);
  });

  it("syncs the progress of a guest whose id is already linked", async () => {
    const device = await launchGuest({ lessonCount: 1 });
    device.api.failRoute("POST /auth/link", new HttpError(409, "guest_already_linked"));

    await device.signIn();

    expect(device.serverAccount.totals.xp).toBe(10);
  });

  it("counts the guest's progress once when an interrupted sign-in is repeated", async () => {
    const device = await launchGuest({ lessonCount: 2 });
    device.api.failRoute("POST /sync");
    jest.spyOn(device.tokenStore, "clearToken").mockRejectedValueOnce(new Error("The keychain is locked"));
    await expect(device.signIn()).rejects.toThrow("The session could not be stored");

    await device.signIn();

    expect(device.totals.xp).toBe(20);
  });

  it("deletes the guest's database", async () => {
    const device = await launchGuest();

    await device.signIn();

    expect(device.database.fileNames).toEqual(["device.db", `user-${device.serverAccount.user.id}.db`]);
  });
});
