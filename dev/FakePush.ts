import type { PushPermission, PushService } from "@/src/services/push/pushService";

import { Emitter } from "./Emitter";
import { createMemoryStorage, createStoredValue, type StoredValue } from "./keyValueStorage";

const FAKE_PUSH_TOKEN = "fake-push-token";

export class FakePush implements PushService {
  /** The learner's answer to the system's permission prompt. */
  promptAnswer: "granted" | "denied" = "granted";
  /** The permission that the learner chooses in the system's Settings. */
  settingsAnswer: "granted" | "denied" = "granted";
  token: string | null = FAKE_PUSH_TOKEN;
  /** The argument of every `scheduleDaily` call. */
  readonly scheduledTimes: string[] = [];
  /** The time of the reminder that exists now. */
  reminderTime: string | null = null;

  private readonly permission: StoredValue<PushPermission>;
  private readonly taps = new Emitter();
  private hasLaunchTap = false;

  constructor(storage = createMemoryStorage()) {
    this.permission = createStoredValue<PushPermission>(storage, "dev.pushPermission", "undetermined");
  }

  /** Changes the permission as the system's Settings app does. */
  setPermission(permission: PushPermission): void {
    this.permission.set(permission);
  }

  /** Before the app has added its listener, this is the tap that launches the app. */
  simulateReminderTap(): void {
    this.hasLaunchTap = !this.taps.hasListeners();
    this.taps.emit();
  }

  async getPermission() {
    return this.permission.get();
  }

  async requestPermission() {
    if (this.permission.get() === "undetermined") this.permission.set(this.promptAnswer);
    return this.permission.get();
  }

  async openSettings() {
    this.permission.set(this.settingsAnswer);
  }

  async getToken() {
    return this.token;
  }

  async scheduleDaily(time: string) {
    this.scheduledTimes.push(time);
    this.reminderTime = time;
  }

  async cancelDaily() {
    this.reminderTime = null;
  }

  addReminderTapListener(listener: () => void) {
    if (this.hasLaunchTap) {
      this.hasLaunchTap = false;
      listener();
    }
    return this.taps.addListener(listener);
  }
}
