import { EMAIL, launchGuest, launchSignedIn, launchTwoDevices } from "@/test/builders/TestDevice";

describe("sign-out", () => {
  async function launchWithOfflineChange() {
    const device = await launchSignedIn();
    device.network.setOnline(false);
    await device.stores.progressActions.passPlacement(1);
    return device;
  }

  it("syncs first", async () => {
    const device = await launchSignedIn();
    await device.completeLesson();

    const result = await device.stores.sessionActions.signOut();

    expect(result).toEqual({ outcome: "signedOut" });
    expect(device.serverAccount.totals.xp).toBe(10);
  });

  it("leaves nothing of the user on the device", async () => {
    const device = await launchSignedIn();
    await device.savePreset();

    await device.stores.sessionActions.signOut();

    expect(device.presets).toEqual([]);
    expect(device.database.fileNames).toEqual(["device.db"]);
    expect(device.crashReporter.userId).toBeNull();
    expect(await device.tokenStore.getToken()).toBeNull();
  });

  it("ends the session on the server", async () => {
    const device = await launchSignedIn();

    await device.stores.sessionActions.signOut();

    expect(device.api.requests.at(-1)).toBe("POST /auth/sign-out");
  });

  it("removes the user before the server answers", async () => {
    const device = await launchSignedIn();
    const sessionChange = new Promise((resolve) => device.stores.session.subscribe(resolve));
    jest.spyOn(device.apiClient, "signOut").mockReturnValue(new Promise(() => {}));

    void device.stores.sessionActions.signOut();
    await sessionChange;

    expect(device.session.status).toBe("signedOut");
  });

  it("asks before it discards an unsynced change", async () => {
    const device = await launchWithOfflineChange();

    expect(await device.stores.sessionActions.signOut()).toEqual({ outcome: "unsynced", unsyncedCount: 1 });
    expect(device.session.status).toBe("account");
  });

  it("asks before it discards a rejected event and its record", async () => {
    const device = await launchSignedIn();
    await device.completeLesson("invalid-lesson-id");

    expect(await device.stores.sessionActions.signOut()).toEqual({ outcome: "unsynced", unsyncedCount: 2 });
  });

  it("works offline once the learner agrees to discard", async () => {
    const device = await launchWithOfflineChange();
    await device.stores.sessionActions.signOut({ discardUnsynced: true });

    await device.launch();

    expect(device.session.status).toBe("signedOut");
  });
});

describe("deleting the account", () => {
  it("removes it from the server and the device", async () => {
    const device = await launchSignedIn();

    await device.stores.sessionActions.deleteAccount();

    expect(device.api.findAccount(EMAIL)).toBeUndefined();
    expect(device.database.fileNames).toEqual(["device.db"]);
    expect(device.session.status).toBe("signedOut");
  });

  it("ends the session of its other device", async () => {
    const { phone, tablet } = await launchTwoDevices();
    await phone.stores.sessionActions.deleteAccount();

    await tablet.stores.syncNow();

    expect(tablet.session.status).toBe("expired");
  });

  it("deletes nothing when the server does not confirm", async () => {
    const device = await launchSignedIn();
    device.api.failRoute("DELETE /account");

    await expect(device.stores.sessionActions.deleteAccount()).rejects.toThrow("unavailable");
    expect(device.session.status).toBe("account");
  });
});

it("erases a guest's data", async () => {
  const device = await launchGuest("midModule1");

  await device.stores.sessionActions.eraseGuestData();

  expect(device.session.status).toBe("signedOut");
  expect(device.database.fileNames).toEqual(["device.db"]);
});
