import { INIT_PATCH } from "@/domain/synth/patch";
import type { MatrixDestination, MatrixSlot, PatchOverrides, PatchParams } from "@/domain/synth/patchParams";

import { isolateMovement, type Probe } from "./probe";
import { measureRepetitionHz } from "./repetitionRate";

/** These act on oscillator 1 alone, so they move an isolated tone in exact cycles. */
const PERIODIC_DESTINATIONS: MatrixDestination[] = ["pitch", "osc1.position", "filter.cutoffHz", "amp.level"];
const MIN_RATE_HZ = 0.05;
/** The partials of a bass note fall within one analysis bin of each other, and would ripple. */
const CARRIER_NOTE = { noteNumber: 69 };
const CARRIER_HZ = 440;
/** A few low, unrelated partials. One alone can repeat within a chorus cycle, and high ones change between frames. */
const EFFECT_CARRIER = {
  osc1: { wavetable: "triangle", position: 0 },
  osc2: { wavetable: "triangle", level: 0.8, semitone: 10 },
  filter: INIT_PATCH.filter,
} satisfies PatchOverrides;

/** `nominalRateHz` only sets the length of the render. Rates from half of it to four times it are found. */
function measureMovementHz(
  patch: PatchParams,
  movement: PatchOverrides,
  nominalRateHz: number,
  probe: Probe,
): number {
  const seconds = 3 / nominalRateHz + 0.2;
  const samples = probe.renderHeldNote(isolateMovement(patch, movement), seconds, CARRIER_NOTE);
  const rateHz = measureRepetitionHz(samples);
  // Anything faster is the partials of a steady tone beating against the analysis frames.
  return rateHz <= 4 * nominalRateHz ? rateHz : 0;
}

/** The rate of the LFO's movement, or 0 when it is not routed. */
export function measureLfoRateHz(patch: PatchParams, probe: Probe): number {
  const mod = patch.mod
    .filter(({ source, amount }) => source === "lfo" && amount !== 0)
    .map((slot): MatrixSlot =>
      PERIODIC_DESTINATIONS.includes(slot.dest) ? slot : { ...slot, dest: "amp.level" },
    );
  if (mod.length === 0) return 0;

  // Random steps never repeat, so every shape is measured as a sine.
  return measureMovementHz(patch, { lfo: { ...patch.lfo, shape: "sine" }, mod }, patch.lfo.rateHz, probe);
}

/** The rate at which the two oscillators beat, with oscillator 2 in the note's own octave. */
export function measureBeatRateHz(patch: PatchParams, probe: Probe): number {
  const { osc1, osc2, fm, ring, hardSync } = patch;
  const nominalRateHz = CARRIER_HZ * Math.abs(2 ** (osc2.detuneCents / 1200) - 1);
  if (nominalRateHz < MIN_RATE_HZ) return 0;
  const movement = { osc1, osc2: { ...osc2, semitone: 0 }, fm, ring, hardSync };
  return (measureMovementHz(patch, movement, nominalRateHz, probe) * probe.noteHz) / CARRIER_HZ;
}

function measureEffectRateHz(patch: PatchParams, effect: "chorus" | "phaser", probe: Probe): number {
  const settings = patch.fx[effect];
  return settings.on
    ? measureMovementHz(patch, { ...EFFECT_CARRIER, fx: { [effect]: settings } }, settings.rateHz, probe)
    : 0;
}

export function measureChorusRateHz(patch: PatchParams, probe: Probe): number {
  return measureEffectRateHz(patch, "chorus", probe);
}

export function measurePhaserRateHz(patch: PatchParams, probe: Probe): number {
  return measureEffectRateHz(patch, "phaser", probe);
}
