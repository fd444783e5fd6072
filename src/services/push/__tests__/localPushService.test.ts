import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { localPushService } from "../localPushService";

jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications/build/Notifications.types"),
  ...jest.requireActual("expo-notifications/build/NotificationChannelManager.types"),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const notifications = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;

/** Like both systems, keeps one scheduled notification for each identifier. */
function recordTriggers() {
  const triggers = new Map();
  notifications.scheduleNotificationAsync.mockImplementation(({ identifier = Symbol(), trigger }) =>
    triggers.set(identifier, trigger),
  );
  notifications.cancelScheduledNotificationAsync.mockImplementation((identifier) =>
    triggers.delete(identifier),
  );
  return triggers;
}

function createResponse(identifier: string) {
  return { notification: { request: { identifier } } };
}

afterEach(() => {
  jest.resetAllMocks();
  jest.useRealTimers();
});

describe("permission", () => {
  it.each([
    [{ granted: true, canAskAgain: true }, "granted"],
    [{ granted: false, canAskAgain: true, status: "denied" }, "undetermined"],
    [{ granted: false, canAskAgain: false }, "denied"],
  ])("reads %j as %s", async (response, expectedPermission) => {
    notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await localPushService.getPermission()).toBe(expectedPermission);
  });

  it("is denied after a refused prompt, even when Android would ask again", async () => {
    notifications.requestPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

    expect(await localPushService.requestPermission()).toBe("denied");
  });
});

describe("the daily reminder", () => {
  it("exists once, at the last time chosen", async () => {
    const triggers = recordTriggers();
    await localPushService.scheduleDaily("19:00");

    await localPushService.scheduleDaily("08:05");

    expect([...triggers.values()]).toEqual([
      { type: "daily", channelId: "daily-reminder", hour: 8, minute: 5 },
    ]);
  });

  it("is removed by cancelDaily", async () => {
    const triggers = recordTriggers();
    await localPushService.scheduleDaily("19:00");

    await localPushService.cancelDaily();

    expect(triggers.size).toBe(0);
  });

  it("has a channel on Android only", async () => {
    await localPushService.scheduleDaily("19:00");

    expect(notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
      Platform.OS === "android" ? 1 : 0,
    );
  });

  it.each(["24:00", "7:30", "12:60"])("rejects the time %s", async (time) => {
    await expect(localPushService.scheduleDaily(time)).rejects.toThrow(`time must be "HH:mm", got "${time}"`);
  });
});

describe("getToken", () => {
  it("returns the platform's device token", async () => {
    notifications.getDevicePushTokenAsync.mockResolvedValue({ data: "device-token" });

    expect(await localPushService.getToken()).toBe("device-token");
  });

  it("returns null when the platform has no token", async () => {
    notifications.getDevicePushTokenAsync.mockRejectedValue(new Error("FirebaseApp is not initialized"));

    expect(await localPushService.getToken()).toBeNull();
  });

  it("returns null when the platform never answers", async () => {
    jest.useFakeTimers();
    notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));
    const token = localPushService.getToken();

    await jest.advanceTimersByTimeAsync(5000);

    expect(await token).toBeNull();
  });
});

describe("a tap", () => {
  it.each([
    ["daily-reminder", 1],
    ["another-notification", 0],
  ])("on %s calls the listener %i times", (identifier, expectedCallCount) => {
    const listener = jest.fn();
    localPushService.addReminderTapListener(listener);

    notifications.addNotificationResponseReceivedListener.mock.lastCall[0](createResponse(identifier));

    expect(listener).toHaveBeenCalledTimes(expectedCallCount);
  });

  it("that launched the app is delivered once", () => {
    notifications.getLastNotificationResponse.mockReturnValue(createResponse("daily-reminder"));
    notifications.clearLastNotificationResponse.mockImplementation(() =>
      notifications.getLastNotificationResponse.mockReturnValue(null),
    );
    const listener = jest.fn();
    localPushService.addReminderTapListener(listener);

    localPushService.addReminderTapListener(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
