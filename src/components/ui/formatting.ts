import { MINUTE_MS } from "@/domain/time";

/** Returns "1 lesson" or "4 lessons". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Returns "1:20 PM" or "13:20", as the device's locale writes it. */
export function formatClockTime(timeMs: number): string {
  return new Date(timeMs).toLocaleTimeString(undefined, { hour: "numeric", minute: "2-digit" });
}

/** Returns "3 h 39 min", rounded up to a whole minute. No line breaks between a number and its unit. */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(1, Math.ceil(durationMs / MINUTE_MS));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  const hoursText = `${hours}\u00A0h`;
  const minutesText = `${minutes}\u00A0min`;
  if (hours === 0) return minutesText;
  return minutes === 0 ? hoursText : `${hoursText} ${minutesText}`;
}
