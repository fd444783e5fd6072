import { EMAIL, launchSignedIn } from "@/test/builders/TestDevice";

const OTHER_EMAIL = "grace@example.com";

/** Returns a device that got a 401 while it had one unsynced lesson. */
async function launchExpired() {
  const device = await launchSignedIn();
  device.api.revokeSessions();
  await device.completeLesson();
  await device.stores.syncNow();
  return device;
}

it("clears the token and asks that user to sign in again", async () => {
  const device = await launchExpired();

  expect(device.session).toMatchObject({ status: "expired", user: { email: EMAIL } });
  expect(await device.tokenStore.getToken()).toBeNull();
});

it("is not a crash to report", async () => {
  const device = await launchExpired();

  expect(device.crashReporter.reports).toEqual([]);
});

it("is still expired after a relaunch", async () => {
  const device = await launchExpired();

  await device.launch();

  expect(device.session.status).toBe("expired");
});

it("syncs the kept progress, and an action that was in progress, when the user returns", async () => {
  const device = await launchExpired();
  await device.completeLesson("m01-l2");

  await device.signIn();

  expect(device.serverAccount.totals.xp).toBe(20);
});

it("never uploads the kept progress into another account", async () => {
  const device = await launchExpired();

  await device.signIn(OTHER_EMAIL);

  expect(device.totals.xp).toBe(0);
  expect(device.api.findAccount(OTHER_EMAIL)?.totals.xp).toBe(0);
});

it("keeps the progress while another account comes and goes", async () => {
  const device = await launchExpired();
  await device.signIn(OTHER_EMAIL);
  await device.stores.sessionActions.signOut();

  await device.signIn(EMAIL);

  expect(device.serverAccount.totals.xp).toBe(10);
});

it("adds what the user did as a guest in the meantime", async () => {
  const device = await launchExpired();
  await device.stores.sessionActions.continueAsGuest();
  await device.completeLesson("m01-l3");

  await device.signIn();

  expect(device.serverAccount.totals.completedLessonIds).toEqual(["m01-l1", "m01-l3"]);
});
