import type { Unsubscribe } from "../subscription";

export const REMINDER_TEXT = {
  title: "Today's Daily Patch is ready",
  body: "One new sound, a couple of minutes. Can you build it by ear?",
};

export type PushPermission = "undetermined" | "granted" | "denied";

export interface PushService {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Opens the app's page in the system's Settings, the only place that can reverse a denial. */
  openSettings(): Promise<void>;
  /** Returns the platform's device token, or null when there is none. The reminder does not need it. */
  getToken(): Promise<string | null>;
  /** Replaces the daily reminder with one at `time`, a local "HH:mm". */
  scheduleDaily(time: string): Promise<void>;
  cancelDaily(): Promise<void>;
  /** Calls `listener` when the learner taps the reminder, also when that tap launched the app. */
  addReminderTapListener(listener: () => void): Unsubscribe;
}
