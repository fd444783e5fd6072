/** Maps x in [0, 1], left to right, to y in [-1, 1], bottom to top. */
export type Curve = (x: number) => number;

/** The first curve is drawn in full. The others are faint and behind it. */
export type Drawing = readonly Curve[];

/** `left` and `top` move the frame from the origin. */
type Frame = { width: number; height: number; inset: number; left?: number; top?: number };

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
    const slope = (values[index]! - values[startIndex]!) / (index - startIndex);
    if (slope < minSlope || slope > maxSlope) {
      startIndex = index - 1;
      cornerIndexes.push(startIndex);
      minSlope = -Infinity;
      maxSlope = Infinity;
    }
    const rise = values[index]! - values[startIndex]!;
    minSlope = Math.max(minSlope, (rise - tolerance) / (index - startIndex));
    maxSlope = Math.min(maxSlope, (rise + tolerance) / (index - startIndex));
  }
  return [...cornerIndexes, values.length - 1];
}

/** Returns SVG path data. It samples the curve at each unit of width, and keeps only the points where it bends. */
export function buildCurvePath(curve: Curve, { width, height, inset, left = 0, top = 0 }: Frame): string {
  const segmentCount = Math.max(MIN_SEGMENT_COUNT, Math.round(width));
  const yValues: number[] = [];
  for (let index = 0; index <= segmentCount; index++)
    yValues.push(top + height / 2 - curve(index / segmentCount) * (height / 2 - inset));

  const points = findCornerIndexes(yValues, PATH_TOLERANCE).map((index) => {
    const x = left + inset + (index / segmentCount) * (width - 2 * inset);
    return `${Math.round(x * 100) / 100} ${Math.round(yValues[index]! * 100) / 100}`;
  });
  return `M${points.join("L")}`;
}
