import type { Timestamp } from "@/domain/time";

/** Returns "January 17, 2027", in the device's time zone. */
export function formatDate(time: Timestamp | number): string {
  return new Date(time).toLocaleDateString("en-US", { month: "long", day: "numeric", year: "numeric" });
}
