import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

import { REMINDER_TIME_PATTERN } from "@/domain/sync/limits";

import { withTimeout } from "../withTimeout";
import { REMINDER_TEXT, type PushService } from "./pushService";

/** Names both the notification and its Android channel. Scheduling under the same id replaces the reminder. */
const REMINDER_ID = "daily-reminder";
const TOKEN_TIMEOUT_MS = 5000;

export const localPushService: PushService = {
  async getPermission() {
    // Android 13 reports the status "denied" before the first prompt, so `status` cannot be used.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return "granted";
    return canAskAgain ? "undetermined" : "denied";
  },

  async requestPermission() {
    await createReminderChannel();
    const { granted } = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    return granted ? "granted" : "denied";
  },

  openSettings: () => Linking.openSettings(),

  async getToken() {
    try {
      const request = Notifications.getDevicePushTokenAsync();
      return (await withTimeout(request, TOKEN_TIMEOUT_MS, "Reading the device push token")).data;
    } catch {
      // Android has no token in a build without Firebase settings, and iOS does not answer while offline.
      return null;
    }
  },

  async scheduleDaily(time) {
    if (!REMINDER_TIME_PATTERN.test(time)) throw new Error(`time must be "HH:mm", got "${time}"`);

    await createReminderChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: { ...REMINDER_TEXT, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: REMINDER_ID,
        hour: Number(time.slice(0, 2)),
        minute: Number(time.slice(3)),
      },
    });
  },

  cancelDaily: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID),

  addReminderTapListener(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null) {
      if (response?.notification.request.identifier !== REMINDER_ID) return;
      Notifications.clearLastNotificationResponse();
      listener();
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};

/** Android shows no permission prompt until a channel exists. */
async function createReminderChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(REMINDER_ID, {
    name: "Daily reminder",
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}
