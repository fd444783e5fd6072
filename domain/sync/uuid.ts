import type { RandomSource } from "../random";

/**
 * Returns a version 7 UUID (RFC 9562), which sorts by `timeMs`. Events that the server clamps to one
 * `occurredAt` are ordered by id, so they keep the order in which they happened on the device.
 */
export function createUuid(timeMs: number, random: RandomSource = Math.random): string {
  const createDigits = (digitCount: number) =>
    Array.from({ length: digitCount }, () => Math.floor(random() * 16).toString(16)).join("");

  const time = Math.floor(timeMs).toString(16).padStart(12, "0");
  const variant = (0b1000 + Math.floor(random() * 4)).toString(16);
  return `${time.slice(0, 8)}-${time.slice(8)}-7${createDigits(3)}-${variant}${createDigits(3)}-${createDigits(12)}`;
}
