import type { PushPermission } from "@/src/services/push/pushService";
import { createTaskQueue } from "@/src/services/taskQueue";

import type { ActionContext } from "../actionContext";
import { createSessionActions } from "../session/sessionActions";

export const DEFAULT_REMINDER_TIME = "19:00";

/** No action rejects. A failure of the system's notifications is reported. */
export function createReminderActions(context: ActionContext) {
  const { push, crashReporter } = context.services;
  const { progress, notifications, writeFailure } = context.stores;
  const { updateProfile } = createSessionActions(context);
  /** Keeps a slow `scheduleDaily` from finishing after the `cancelDaily` that follows it. */
  const enqueueScheduleChange = createTaskQueue();

  function reportError(error: unknown): void {
    crashReporter.reportError(error, "reminder");
  }

  async function publishPermission(request: Promise<PushPermission>): Promise<void> {
    await request.then((permission) => notifications.setState({ permission }), reportError);
  }

  /** Only a tap may call it: devices that each wrote their token after a sync would overwrite each other forever. */
  async function savePushToken(): Promise<void> {
    const { activeUser } = context;
    const pushToken = await push.getToken();
    const isStillEnabled =
      context.activeUser === activeUser && progress.getState().profile.reminderTime !== null;
    if (isStillEnabled) await updateProfile({ pushToken });
  }

  return {
    refreshPermission: () => publishPermission(push.getPermission()),

    /**
     * Saves `reminderTime` also when the permission is denied, so that the reminder starts once Settings allows it.
     * Resolves to true when the reminder is on.
     */
    async enableReminder(reminderTime: string): Promise<boolean> {
      await publishPermission(push.requestPermission());
      const profile = await updateProfile({ reminderTime });
      const isOn = profile !== null && notifications.getState().permission === "granted";
      if (isOn) void savePushToken().catch(reportError);
      return isOn;
    },

    disableReminder: () => updateProfile({ reminderTime: null, pushToken: null }),

    /** Opens the system's Settings, with a time saved for the reminder to start at. */
    async enableInSettings(): Promise<void> {
      await updateProfile({
        reminderTime: progress.getState().profile.reminderTime ?? DEFAULT_REMINDER_TIME,
      });
      await push.openSettings().catch(reportError);
      await publishPermission(push.getPermission());
    },

    /** Replaces the device's reminder with one at `time`, or with none when it is null. */
    async scheduleReminder(time: string | null): Promise<void> {
      try {
        await enqueueScheduleChange(() => (time === null ? push.cancelDaily() : push.scheduleDaily(time)));
      } catch (error) {
        reportError(error);
        if (time !== null)
          writeFailure.setState({ message: "Your reminder couldn't be set. Turn it off and on again." });
      }
    },
  };
}
