import { interpolateCurve } from "@/domain/course/loudnessTrim";

const MIN_SEGMENT_COUNT = 4;
/** Resolves a resonant filter passing over single harmonics. */
const MAX_SEGMENT_COUNT = 64;
const MAX_ERROR_DB = 0.3;

/** Halves the resolution for as long as interpolation still reproduces every point of `fullCurve`. */
function reduceCurve(fullCurve: number[], curve = fullCurve): number[] {
  if (curve.length === 2) return curve;
  const halvedCurve = curve.filter((_, index) => index % 2 === 0);
  const isAccurate = fullCurve.every(
    (gainDb, index) =>
      Math.abs(interpolateCurve(halvedCurve, index / (fullCurve.length - 1)) - gainDb) <= MAX_ERROR_DB,
  );
  return isAccurate ? reduceCurve(fullCurve, halvedCurve) : curve;
}

/** Returns evenly spaced points from position 0 to 1. It calls `measureDb` densely only where the curve bends. */
export function sampleCurve(measureDb: (position: number) => number): number[] {
  const curve: number[] = [];

  function fillSegment(startIndex: number, endIndex: number, isStraight: boolean): void {
    if (endIndex - startIndex === 1) return;
    const middleIndex = (startIndex + endIndex) / 2;
    const interpolatedDb = (curve[startIndex]! + curve[endIndex]!) / 2;
    const middleDb = isStraight ? interpolatedDb : measureDb(middleIndex / MAX_SEGMENT_COUNT);
    curve[middleIndex] = middleDb;

    const areHalvesStraight = Math.abs(middleDb - interpolatedDb) <= MAX_ERROR_DB;
    fillSegment(startIndex, middleIndex, areHalvesStraight);
    fillSegment(middleIndex, endIndex, areHalvesStraight);
  }

  const segmentSize = MAX_SEGMENT_COUNT / MIN_SEGMENT_COUNT;
  for (let index = 0; index <= MAX_SEGMENT_COUNT; index += segmentSize) {
    curve[index] = measureDb(index / MAX_SEGMENT_COUNT);
    if (index > 0) fillSegment(index - segmentSize, index, false);
  }
  return reduceCurve(curve);
}
