/** Maps x in [0, 1], left to right, to y in [-1, 1], bottom to top. */
export type Curve = (x: number) => number;

/** The first curve is drawn in full. The others are faint and behind it. */
export type Drawing = readonly Curve[];

type Frame = { width: number; height: number; inset: number };

/** Returns SVG path data with one point for each unit of width, and at least 120. */
export function buildCurvePath(curve: Curve, { width, height, inset }: Frame): string {
  const segmentCount = Math.max(120, Math.round(width));
  const points = Array.from({ length: segmentCount + 1 }, (_, index) => {
    const x = index / segmentCount;
    const left = inset + x * (width - 2 * inset);
    const top = height / 2 - curve(x) * (height / 2 - inset);
    return `${Math.round(left * 100) / 100} ${Math.round(top * 100) / 100}`;
  });
  return `M${points.join("L")}`;
}
