import type { DifferenceUnit, DrillSkill } from "./skillTypes";

const OCTAVE_PHRASES: readonly [octaves: number, phrase: string][] = [
  [2, "two octaves"],
  [1.5, "an octave and a half"],
  [1.25, "an octave and a quarter"],
  [1, "an octave"],
  [3 / 4, "three quarters of an octave"],
  [2 / 3, "two thirds of an octave"],
  [1 / 2, "half an octave"],
  [1 / 3, "a third of an octave"],
  [1 / 4, "a quarter of an octave"],
  [1 / 5, "a fifth of an octave"],
  [1 / 6, "a sixth of an octave"],
  [1 / 8, "an eighth of an octave"],
  [1 / 10, "a tenth of an octave"],
  [1 / 12, "a twelfth of an octave"],
  [1 / 16, "a sixteenth of an octave"],
  [1 / 20, "a twentieth of an octave"],
];

function formatOctaves(octaves: number): string {
  const measureError = (candidate: number) => Math.abs(Math.log(candidate / octaves));
  const [, phrase] = OCTAVE_PHRASES.reduce((nearest, entry) =>
    measureError(entry[0]) < measureError(nearest[0]) ? entry : nearest,
  );
  return phrase;
}

/** Completes "... longer": "25%" or "2.8 times". */
function formatRatio(ratio: number): string {
  const percent = Math.round(100 * (ratio - 1));
  return percent < 100 ? `${percent}%` : `${Number(ratio.toFixed(1))} times`;
}

export function formatDifference(unit: DifferenceUnit, difference: number): string {
  switch (unit) {
    case "octaves":
      return formatOctaves(difference);
    case "ratio":
      return formatRatio(2 ** difference);
    case "percent":
      return `${Math.round(100 * difference)}%`;
  }
}

export function insertDifference(template: string, unit: DifferenceUnit, difference: number): string {
  return template.replace("{gap}", formatDifference(unit, difference));
}

/** Returns "You can hear a cutoff change of a third of an octave." */
export function describeThreshold({ thresholdText, unit }: DrillSkill, threshold: number): string {
  return insertDifference(thresholdText, unit, threshold);
}
