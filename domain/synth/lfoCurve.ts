import { createSeededRandom } from "../random";
import type { LfoShape } from "./patchParams";

/**
 * Returns the LFO's value in [-1, 1], `phaseCycles` after it starts. Sample and hold gives an example: the
 * engine draws new values for every note.
 */
export function calculateLfoValue(shape: LfoShape, phaseCycles: number): number {
  const cycleIndex = Math.floor(phaseCycles);
  const phase = phaseCycles - cycleIndex;
  switch (shape) {
    case "sine":
      return Math.sin(2 * Math.PI * phase);
    case "triangle":
      return 4 * Math.max(Math.min(phase, 0.5 - phase), phase - 1);
    case "saw":
      return 1 - 2 * phase;
    case "square":
      return phase < 0.5 ? 1 : -1;
    case "sampleAndHold":
      return 2 * createSeededRandom(`step ${cycleIndex}`)() - 1;
  }
}
