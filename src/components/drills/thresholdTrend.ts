/** An estimate is typically 20% off, so two of them must differ by this ratio to count as a change. */
const MIN_CHANGE_RATIO = 1.5;

export type ThresholdTrend = "finer" | "steady" | "coarser";

export function getThresholdTrend(earlierThreshold: number, threshold: number): ThresholdTrend {
  if (earlierThreshold / threshold >= MIN_CHANGE_RATIO) return "finer";
  return threshold / earlierThreshold >= MIN_CHANGE_RATIO ? "coarser" : "steady";
}
