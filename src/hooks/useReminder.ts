import { useEffect } from "react";
import { useStore } from "zustand";

import { DEFAULT_REMINDER_TIME } from "@/src/stores/reminder/reminderActions";

import { useForegroundEffect } from "./useForegroundEffect";
import { useProfile } from "./useSession";
import { useStores } from "./useStores";

export function useReminderActions() {
  return useStores().reminderActions;
}

/** `time` is a local "HH:mm". While the profile has none, it is the time to suggest. */
export function useReminder() {
  const { reminderTime } = useProfile();
  const { permission } = useStore(useStores().notifications);
  const isOn = reminderTime !== null && permission === "granted";
  return { isOn, permission, time: reminderTime ?? DEFAULT_REMINDER_TIME };
}

/**
 * Keeps the device's one reminder equal to the profile's while the permission allows it. Sign-out and deletion empty
 * the profile, which cancels the reminder. Mount it once.
 */
export function useReminderSchedule(): void {
  const { refreshPermission, scheduleReminder } = useReminderActions();
  const { isOn, permission, time } = useReminder();
  const isPermissionKnown = permission !== null;
  const scheduledTime = isOn ? time : null;

  useForegroundEffect(refreshPermission);

  useEffect(() => {
    if (isPermissionKnown) void scheduleReminder(scheduledTime);
  }, [isPermissionKnown, scheduledTime, scheduleReminder]);
}
