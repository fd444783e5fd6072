/** An ascending comparator. Unlike `localeCompare`, it orders strings identically on every device. */
export function compareValues<T extends string | number>(left: T, right: T): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
