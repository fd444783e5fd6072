/** Maps x in [0, 1], left to right, to y in [-1, 1], bottom to top. */
export type Curve = (x: number) => number;

/** The first curve is drawn in full. The others are faint and behind it. */
export type Drawing = readonly Curve[];

type Frame = { width: number; height: number; inset: number };

const MIN_SEGMENT_COUNT = 120;
/** How far a path can be from its curve, in the units of its frame. */
const PATH_TOLERANCE = 0.1;

/** Returns the indexes of the values to join with straight lines, so that no value is over `tolerance` from its line. */
export function findCornerIndexes(values: readonly number[], tolerance: number): number[] {
  const cornerIndexes = [0];
  let startIndex = 0;
  // The slopes of the lines from `startIndex` that pass close enough to every value so far.
  let minSlope = -Infinity;
  let maxSlope = Infinity;

  for (let index = 1; index < values.length; index++) {
    const getSlope = (offset: number) =>
      (values[index]! + offset - values[startIndex]!) / (index - startIndex);
    if (getSlope(0) < minSlope || getSlope(0) > maxSlope) {
      startIndex = index - 1;
      cornerIndexes.push(startIndex);
      minSlope = -Infinity;
      maxSlope = Infinity;
    }
    minSlope = Math.max(minSlope, getSlope(-tolerance));
    maxSlope = Math.min(maxSlope, getSlope(tolerance));
  }
  return [...cornerIndexes, values.length - 1];
}

/** Returns SVG path data. It samples the curve at each unit of width, and keeps only the points where it bends. */
export function buildCurvePath(curve: Curve, { width, height, inset }: Frame): string {
  const segmentCount = Math.max(MIN_SEGMENT_COUNT, Math.round(width));
  const tops: number[] = [];
  for (let index = 0; index <= segmentCount; index++)
    tops.push(height / 2 - curve(index / segmentCount) * (height / 2 - inset));

  const points = findCornerIndexes(tops, PATH_TOLERANCE).map((index) => {
    const left = inset + (index / segmentCount) * (width - 2 * inset);
    return `${Math.round(left * 100) / 100} ${Math.round(tops[index]! * 100) / 100}`;
  });
  return `M${points.join("L")}`;
}
