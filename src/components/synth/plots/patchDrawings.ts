import type { PlotKind } from "@/domain/course/steps";
import { getKnobPosition } from "@/domain/synth/knobPositions";
import { findNearestDivision, getDivisionRateHz } from "@/domain/synth/lfoDivisions";
import { getActiveRoutes } from "@/domain/synth/modulation";
import {
  EFFECTS,
  type ControlId,
  type MatrixSource,
  type PatchParams,
  type VoiceMode,
} from "@/domain/synth/patchParams";
import { getRouteId, isRouteId, ROUTES } from "@/domain/synth/routes";

import { drawEffect } from "./effectDrawings";
import { createEnvelopeLevels, createEnvelopeOutline } from "./envelopeLayout";
import { getPlotKind } from "./plotKinds";
import {
  createFilterCurve,
  createLfoCurve,
  createMixedWaveCurve,
  createWavetableCurve,
  getCycleCount,
} from "./signalCurves";
import { createStepCurve, createToneCurve, samplePeak } from "../../ui/line-art/curves";
import type { Curve, Drawing } from "../../ui/line-art/drawing";

const TONE_CYCLE_COUNT = 26;
/** Beating is drawn for one second of a note at this pitch. */
const BEATING_NOTE_HZ = 262;
const GLIDE_PITCHES = [-0.8, 0.8, -0.3, 0.5];
const VELOCITY_NOTE_XS = [0.125, 0.375, 0.625, 0.875];

/** Returns the level of a note that starts at `startX` and fades over `length`. */
function createNoteOutline(startX: number, length: number): Curve {
  return (x) => {
    const age = Math.max(0, x - startX);
    return 2 * Math.min(1, 50 * age) * Math.exp(-age / length) - 1;
  };
}

/** Three notes: they overlap, they restart one envelope, or they share one envelope. */
const VOICE_MODE_DRAWINGS: Record<VoiceMode, Drawing> = {
  poly: [0, 0.2, 0.4].map((startX) => createNoteOutline(startX, 0.5)),
  mono: [(x) => createNoteOutline(0, 0.5)(x % 0.334)],
  legato: [createNoteOutline(0, 1.2)],
};

function drawOscillator(patch: PatchParams, controlId?: ControlId): Drawing {
  return [createWavetableCurve(controlId?.startsWith("osc2") ? patch.osc2 : patch.osc1, 2)];
}

function createPatchLfoCurve({ lfo }: PatchParams): Curve {
  const rateHz = lfo.sync ? getDivisionRateHz(findNearestDivision(lfo.rateHz)) : lfo.rateHz;
  return createLfoCurve(lfo.shape, getCycleCount(rateHz) * (lfo.shape === "sampleAndHold" ? 2 : 1));
}

function drawBeating({ osc1, osc2 }: PatchParams): Drawing {
  const beatRateHz = BEATING_NOTE_HZ * (2 ** (Math.abs(osc2.detuneCents) / 1200) - 1);
  const beatCount = 1.4 * beatRateHz ** 0.65;
  const getLevel: Curve = (x) => {
    const angle = 2 * Math.PI * beatCount * x;
    const level = Math.hypot(osc1.level + osc2.level * Math.cos(angle), osc2.level * Math.sin(angle));
    return level / Math.max(osc1.level + osc2.level, Number.EPSILON);
  };
  return [createToneCurve(TONE_CYCLE_COUNT, getLevel)];
}

/** Draws a modulation source, scaled by the position of the knob `amountId`. */
function drawModulation(patch: PatchParams, source: MatrixSource, amountId: ControlId): Drawing {
  const depth = 2 * getKnobPosition(patch, amountId) - 1;
  switch (source) {
    case "lfo": {
      const sampleLfo = createPatchLfoCurve(patch);
      return [(x) => depth * sampleLfo(x)];
    }
    case "env2": {
      const getLevel = createEnvelopeLevels(patch.filtEnv);
      const baseline = depth < 0 ? 1 : -1;
      return [(x) => baseline + 2 * depth * getLevel(x)];
    }
    case "velocity": {
      // Four notes, played from soft to hard. At a depth of 0 they are equal.
      const getNoteLevel = (x: number, noteX: number) =>
        (0.6 + depth * (noteX - 0.5)) * samplePeak(x, noteX, 0.04);
      return [(x) => 2 * Math.max(...VELOCITY_NOTE_XS.map((noteX) => getNoteLevel(x, noteX))) - 1];
    }
  }
}

/** Returns the level of one note in [0, 1], with the movement that the LFO adds to its volume or brightness. */
function createNoteLevels(patch: PatchParams): Curve {
  const getEnvelopeLevel = createEnvelopeLevels(patch.ampEnv);
  const sampleLfo = createPatchLfoCurve(patch);
  const depth = getPulseDepth(patch);
  return (x) => getEnvelopeLevel(x) * (1 - (depth * (1 - sampleLfo(x))) / 2);
}

/** Returns how strongly the LFO makes the sound pulse, in [0, 1]. */
export function getPulseDepth(patch: PatchParams): number {
  const amounts = getActiveRoutes(patch)
    .filter(({ source, dest }) => source === "lfo" && (dest === "amp.level" || dest === "filter.cutoffHz"))
    .map(({ amount }) => Math.abs(amount));
  return Math.sqrt(Math.max(0, ...amounts));
}

/** Draws from the patch what a plot of this kind shows. */
export function drawPlotKind(patch: PatchParams, kind: PlotKind, controlId?: ControlId): Drawing {
  switch (kind) {
    case "wave":
      return drawOscillator(patch, controlId);
    case "scope":
    case "spectrum":
      return [createMixedWaveCurve(patch, 2)];
    case "level":
      return [createToneCurve(TONE_CYCLE_COUNT, createNoteLevels(patch))];
    case "filter":
      return [createFilterCurve(patch.filter)];
    case "ampEnvelope":
      return [createEnvelopeOutline(patch.ampEnv)];
    case "filterEnvelope":
      return [createEnvelopeOutline(patch.filtEnv)];
    case "lfo":
      return [createPatchLfoCurve(patch)];
    case "matrix":
      if (patch.mod.length === 0) return [() => 0];
      return patch.mod.flatMap((slot) => drawModulation(patch, slot.source, getRouteId(slot)));
  }
}

/** Draws what one control does in `patch`. The axes do not depend on the patch, so two drawings can be compared. */
export function drawControl(patch: PatchParams, controlId: ControlId): Drawing {
  if (isRouteId(controlId)) return drawModulation(patch, ROUTES[controlId].source, controlId);

  const effect = EFFECTS.find((name) => controlId.startsWith(`fx.${name}.`));
  if (effect) return drawEffect(patch, effect);

  switch (controlId) {
    case "filter.envAmount":
      return drawModulation(patch, "env2", controlId);
    case "osc2.detuneCents":
      return drawBeating(patch);
    case "voice.mode":
      return VOICE_MODE_DRAWINGS[patch.voice.mode];
    case "voice.glideSeconds":
      return [createStepCurve(GLIDE_PITCHES, Math.max(0.01, getKnobPosition(patch, controlId)))];
    case "gainDb":
      return [createToneCurve(TONE_CYCLE_COUNT / 2, () => getKnobPosition(patch, controlId))];
    default:
      return drawPlotKind(patch, getPlotKind(controlId), controlId);
  }
}
