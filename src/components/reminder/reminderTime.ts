import { formatClockTime } from "@/src/components/ui/formatting";

// A `time` is a local "HH:mm".

export function convertTimeToMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function convertMinutesToTime(minuteOfDay: number): string {
  const fields = [Math.floor(minuteOfDay / 60), minuteOfDay % 60];
  return fields.map((field) => String(field).padStart(2, "0")).join(":");
}

/** Returns "7:00 PM" or "19:00". The date is fixed, so that daylight saving time cannot skip the hour. */
export function formatReminderTime(time: string): string {
  return formatClockTime(new Date(2027, 0, 1, 0, convertTimeToMinutes(time)).getTime());
}
