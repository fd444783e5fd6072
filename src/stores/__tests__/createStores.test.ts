import { launchGuest, TestDevice } from "@/test/builders/TestDevice";

describe("launch", () => {
  it("starts signed out on a new installation, even when the keychain still has a token", async () => {
    const device = new TestDevice();
    await device.tokenStore.setToken("left-by-an-earlier-installation");

    await device.launch();

    expect(device.session.status).toBe("signedOut");
  });

  it("restores the settings", async () => {
    const device = await launchGuest();
    await device.stores.updateSettings({ backingVolume: 0.4 });

    await device.launch();

    expect(device.stores.settings.getState()).toMatchObject({ backingVolume: 0.4, narrationVolume: 1 });
  });
});

describe("a storage failure at launch", () => {
  async function launchWithFailingStorage() {
    const device = await launchGuest({ lessonCount: 2 });
    device.database.isOpenFailing = true;
    return device.launch();
  }

  it("is shown and reported", async () => {
    const device = await launchWithFailingStorage();

    expect(device.session.status).toBe("storageFailed");
    expect(device.crashReporter.reports).toMatchObject([{ context: "storage" }]);
  });

  it("can be retried", async () => {
    const device = await launchWithFailingStorage();
    device.database.isOpenFailing = false;

    await device.stores.sessionActions.retryLaunch();

    expect(device.session.status).toBe("guest");
    expect(device.totals.xp).toBe(20);
  });
});

describe("a failed write", () => {
  async function failLessonCompletion() {
    const device = await launchGuest();
    device.database.failWrites();
    return { device, reward: await device.completeLesson() };
  }

  it("resolves to null and changes nothing", async () => {
    const { device, reward } = await failLessonCompletion();

    expect(reward).toBeNull();
    expect(device.totals.xp).toBe(0);
  });

  it("is shown and reported", async () => {
    const { device } = await failLessonCompletion();

    expect(device.stores.writeFailure.getState().message).toMatch("Your progress couldn't be saved.");
    expect(device.crashReporter.reports).toMatchObject([{ context: "storage" }]);
  });

  it("does not block the next write", async () => {
    const { device } = await failLessonCompletion();
    device.database.failingSql = null;

    await device.completeLesson();

    expect(device.totals.xp).toBe(10);
  });
});
