export type LfoDivision = { label: string; beatsPerCycle: number };

/**
 * A synced LFO stores its division as that division's rate at this tempo, so a patch keeps its division at any
 * tempo. It is also the engine's tempo while no sequence plays.
 */
export const REFERENCE_TEMPO_BPM = 120;

/** From slowest to fastest. */
export const LFO_DIVISIONS: readonly LfoDivision[] = [
  { label: "4 bars", beatsPerCycle: 16 },
  { label: "2 bars", beatsPerCycle: 8 },
  { label: "1 bar", beatsPerCycle: 4 },
  { label: "1/2", beatsPerCycle: 2 },
  { label: "1/4", beatsPerCycle: 1 },
  { label: "1/4 triplet", beatsPerCycle: 2 / 3 },
  { label: "1/8", beatsPerCycle: 1 / 2 },
  { label: "1/8 triplet", beatsPerCycle: 1 / 3 },
  { label: "1/16", beatsPerCycle: 1 / 4 },
  { label: "1/32", beatsPerCycle: 1 / 8 },
];

export function getDivisionRateHz(division: LfoDivision, tempoBpm = REFERENCE_TEMPO_BPM): number {
  return tempoBpm / 60 / division.beatsPerCycle;
}

export function findNearestDivision(rateHz: number): LfoDivision {
  const getDistance = (division: LfoDivision) => Math.abs(Math.log(getDivisionRateHz(division) / rateHz));
  return LFO_DIVISIONS.reduce((nearest, division) =>
    getDistance(division) < getDistance(nearest) ? division : nearest,
  );
}
