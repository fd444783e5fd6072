import { getControlDefinition, getControlValue, isControlId } from "@/domain/synth/controls";
import { findNearestDivision, LFO_DIVISIONS } from "@/domain/synth/lfoDivisions";
import {
  EFFECTS,
  LFO_SHAPES,
  MATRIX_DESTINATIONS,
  MATRIX_SOURCES,
  VOICE_MODES,
  WAVETABLES,
  type ControlValue,
  type Effect,
  type MatrixSlot,
  type PatchParams,
} from "@/domain/synth/patchParams";
import { findValueErrors } from "@/domain/synth/patchValidation";

export type PatchTest = (patch: PatchParams) => boolean;

/** The filter's envelope amount counts as a route, because it sounds like one. */
function listRoutes({ mod, filter }: PatchParams): MatrixSlot[] {
  const filterRoute: MatrixSlot = { source: "env2", dest: "filter.cutoffHz", amount: filter.envAmount };
  return [...mod, filterRoute].filter(({ amount }) => amount !== 0);
}

function createRouteTest({ source, dest }: Partial<MatrixSlot>): PatchTest {
  return (patch) =>
    listRoutes(patch).some((slot) => (!source || slot.source === source) && (!dest || slot.dest === dest));
}

const isLfoRouted = createRouteTest({ source: "lfo" });
const isLayered: PatchTest = ({ osc1, osc2 }) => osc1.level > 0 && osc2.level > 0;

export function isEffectOn({ fx }: PatchParams, effect: Effect): boolean {
  return fx[effect].on && fx[effect].mix > 0;
}

function defineNames<Item>(
  items: readonly Item[],
  getName: (item: Item) => string,
  test: (patch: PatchParams, item: Item) => boolean,
): Record<string, PatchTest> {
  return Object.fromEntries(items.map((item) => [getName(item), (patch: PatchParams) => test(patch, item)]));
}

const INTERVAL_SEMITONES = {
  twoOctavesDown: -24,
  octaveDown: -12,
  unison: 0,
  fourth: 5,
  fifth: 7,
  octaveUp: 12,
  twoOctavesUp: 24,
};
const SLOW_ATTACK_SECONDS = 0.15;
const LONG_RELEASE_SECONDS = 0.5;
const LONG_DECAY_SECONDS = 0.8;
const SHORT_DECAY_SECONDS = 0.3;

/** Every amp envelope has exactly one character. */
function classifyEnvelope({ ampEnv: { a, d, s } }: PatchParams): string {
  if (a >= SLOW_ATTACK_SECONDS) return "swell";
  if (s >= 0.7) return "organ";
  if (s > 0.2) return "accent";
  if (d >= LONG_DECAY_SECONDS) return "piano";
  return d > SHORT_DECAY_SECONDS ? "pluck" : "blip";
}

/** The things that a question can name, each with its test on a patch. */
export const NAMES: Record<string, PatchTest> = {
  ...defineNames(WAVETABLES, String, ({ osc1 }, wavetable) => osc1.level > 0 && osc1.wavetable === wavetable),
  ...defineNames(
    WAVETABLES,
    (wavetable) => `osc2.${wavetable}`,
    ({ osc2 }, wavetable) => osc2.level > 0 && osc2.wavetable === wavetable,
  ),
  pulse: ({ osc1 }) => osc1.wavetable === "square" && osc1.position >= 0.25,
  layered: isLayered,
  detune: (patch) => isLayered(patch) && patch.osc2.detuneCents !== 0,
  ...defineNames(
    Object.entries(INTERVAL_SEMITONES),
    ([name]) => name,
    (patch, [, semitone]) => isLayered(patch) && patch.osc2.semitone === semitone,
  ),
  sub: ({ sub }) => sub.level > 0,
  noise: (patch) => patch.noise.level > 0 || createRouteTest({ dest: "noise.level" })(patch),
  fm: (patch) => patch.fm > 0 || createRouteTest({ dest: "fm" })(patch),
  ring: (patch) => patch.ring > 0 || createRouteTest({ dest: "ring" })(patch),
  hardSync: ({ hardSync, osc2 }) => hardSync && osc2.level > 0,

  lowPass: ({ filter }) => filter.type === "lp" && filter.cutoffHz < 16000,
  highPass: ({ filter }) => filter.type === "hp",
  bandPass: ({ filter }) => filter.type === "bp",
  unfiltered: ({ filter }) => filter.type === "lp" && filter.cutoffHz >= 16000,
  resonant: ({ filter }) => filter.resonance >= 0.4,
  filterEnvelope: createRouteTest({ source: "env2", dest: "filter.cutoffHz" }),

  ...defineNames(
    ["swell", "organ", "accent", "piano", "pluck", "blip"],
    (character) => `envelope.${character}`,
    (patch, character) => classifyEnvelope(patch) === character,
  ),
  slowAttack: ({ ampEnv }) => ampEnv.a >= SLOW_ATTACK_SECONDS,
  longRelease: ({ ampEnv }) => ampEnv.r >= LONG_RELEASE_SECONDS,

  tremolo: createRouteTest({ source: "lfo", dest: "amp.level" }),
  vibrato: createRouteTest({ source: "lfo", dest: "pitch" }),
  wobble: createRouteTest({ source: "lfo", dest: "filter.cutoffHz" }),
  ...defineNames(
    LFO_SHAPES,
    (shape) => `lfo.${shape}`,
    (patch, shape) => isLfoRouted(patch) && patch.lfo.shape === shape,
  ),
  tempoSync: (patch) => isLfoRouted(patch) && patch.lfo.sync,
  ...defineNames(
    LFO_DIVISIONS,
    ({ label }) => `division.${label.replace(" ", "-")}`,
    (patch, division) =>
      isLfoRouted(patch) && patch.lfo.sync && findNearestDivision(patch.lfo.rateHz) === division,
  ),

  ...defineNames(
    MATRIX_SOURCES,
    (source) => `source.${source}`,
    (patch, source) => createRouteTest({ source })(patch),
  ),
  ...defineNames(
    MATRIX_DESTINATIONS,
    (dest) => `dest.${dest}`,
    (patch, dest) => createRouteTest({ dest })(patch),
  ),
  unmodulated: (patch) => listRoutes(patch).length === 0,

  ...defineNames(VOICE_MODES, String, ({ voice }, mode) => voice.mode === mode),
  glide: ({ voice }) => voice.glideSeconds > 0,

  ...defineNames(EFFECTS, String, isEffectOn),
  dry: (patch) => !EFFECTS.some((effect) => isEffectOn(patch, effect)),
};

function parseValue(text: string): ControlValue {
  if (text === "true" || text === "false") return text === "true";
  return Number.isNaN(Number(text)) ? text : Number(text);
}

/** Parses `CONTROL=VALUE`, `CONTROL<NUMBER` or `CONTROL>NUMBER`. */
function parseComparison(name: string): PatchTest {
  const [, controlId = "", operator, valueText = ""] = /^([\w.]+)([=<>])(.+)$/.exec(name) ?? [];
  if (!isControlId(controlId))
    throw new Error(
      `"${name}" is not a name, or a comparison such as filter.cutoffHz<800. See docs/course-vocabulary.md`,
    );

  const definition = getControlDefinition(controlId);
  const value = parseValue(valueText);
  const [valueError] = findValueErrors(controlId, value, definition);
  if (valueError) throw new Error(`"${name}": ${valueError}`);

  if (operator === "=") return (patch) => getControlValue(patch, controlId) === value;
  return (patch) =>
    operator === "<" ? getControlValue(patch, controlId) < value : getControlValue(patch, controlId) > value;
}

export function parseName(name: string): PatchTest {
  return Object.hasOwn(NAMES, name) ? NAMES[name]! : parseComparison(name);
}
