import { calculateEnvelopeLevel } from "@/domain/synth/envelopeCurve";
import { PARAMETERS } from "@/domain/synth/parameters";
import type { Envelope } from "@/domain/synth/patchParams";
import { normalizeValue } from "@/domain/synth/tapers";

import type { Curve } from "../../ui/line-art/drawing";

export type EnvelopeId = "ampEnv" | "filtEnv";

// Widths are fractions of the plot. A stage's width follows its knob, so 5 ms and 10 s are both visible.
const MIN_STAGE_WIDTH = 0.005;
export const STAGE_WIDTH_RANGE = 0.3;
/** The key is released at a fixed point, so that moving one stage does not move the release. */
export const RELEASE_START_X = 1 - MIN_STAGE_WIDTH - STAGE_WIDTH_RANGE;

function getStageWidth(seconds: number): number {
  return MIN_STAGE_WIDTH + STAGE_WIDTH_RANGE * normalizeValue(PARAMETERS["ampEnv.a"], seconds);
}

/** Returns the point at which each timed stage ends. `x` and `level` are in [0, 1]. */
export function getEnvelopePoints({ a, d, s, r }: Envelope) {
  return [
    { stage: "a", x: getStageWidth(a), level: 1 },
    { stage: "d", x: getStageWidth(a) + getStageWidth(d), level: s },
    { stage: "r", x: RELEASE_START_X + getStageWidth(r), level: 0 },
  ] as const;
}

/** Returns a function from x to the envelope's level in [0, 1], with the engine's stage shapes. */
export function createEnvelopeLevels(envelope: Envelope): Curve {
  const scaledEnvelope = {
    a: getStageWidth(envelope.a),
    d: getStageWidth(envelope.d),
    s: envelope.s,
    r: getStageWidth(envelope.r),
  };
  return (x) => calculateEnvelopeLevel(scaledEnvelope, x, RELEASE_START_X);
}

export function createEnvelopeOutline(envelope: Envelope): Curve {
  const getLevel = createEnvelopeLevels(envelope);
  return (x) => 2 * getLevel(x) - 1;
}
