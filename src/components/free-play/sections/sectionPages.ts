import type { SynthSection } from "@/domain/synth/controlDefinition";
import { isOsc2InUse, isSourceRouted } from "@/domain/synth/inactiveControls";
import { PARAMETERS } from "@/domain/synth/parameters";
import type { ControlId, Effect, PatchParams } from "@/domain/synth/patchParams";

export type PagePlotKind =
  "osc1" | "osc2" | "mix" | "scope" | "filter" | "ampEnv" | "filtEnv" | "lfo" | Effect;

/** One screenful of a tab: a plot, at most one selector, and one row of knobs and switches. */
export type SectionPage = {
  title: string;
  plot: PagePlotKind;
  selectorId?: ControlId;
  /** In display order. The page's title gives the context, so labels are shorter than the parameter table's. */
  controlLabels: Partial<Record<ControlId, string>>;
  /** Set for a part that can be off. It is true while the part affects the sound. */
  isInUse?: (patch: PatchParams) => boolean;
  /** Says how to hear the part while it is not in use. */
  unusedHint?: string;
};

function createEffectPage(effect: Effect, controlLabels: SectionPage["controlLabels"]): SectionPage {
  return {
    title: PARAMETERS[`fx.${effect}.on`].label,
    plot: effect,
    controlLabels: { [`fx.${effect}.on`]: "Power", [`fx.${effect}.mix`]: "Mix", ...controlLabels },
    isInUse: ({ fx }) => fx[effect].on,
    unusedHint: "Switch it on to hear it",
  };
}

export const SECTION_PAGES: Record<Exclude<SynthSection, "mod">, readonly SectionPage[]> = {
  osc: [
    {
      title: "Osc 1",
      plot: "osc1",
      selectorId: "osc1.wavetable",
      controlLabels: {
        "osc1.level": "Level",
        "osc1.position": "Position",
        "sub.level": "Sub",
        "noise.level": "Noise",
      },
    },
    {
      title: "Osc 2",
      plot: "osc2",
      selectorId: "osc2.wavetable",
      controlLabels: {
        "osc2.level": "Level",
        "osc2.position": "Position",
        "osc2.semitone": "Pitch",
        "osc2.detuneCents": "Detune",
      },
      isInUse: isOsc2InUse,
      unusedHint: "Turn up Level to hear it",
    },
    {
      title: "Timbre",
      plot: "mix",
      controlLabels: { fm: "FM", ring: "Ring mod", "osc2.semitone": "Osc 2 pitch", hardSync: "Hard sync" },
    },
    {
      title: "Voice",
      plot: "scope",
      selectorId: "voice.mode",
      controlLabels: { "voice.glideSeconds": "Glide", gainDb: "Volume" },
    },
  ],
  filter: [
    {
      title: "Filter",
      plot: "filter",
      selectorId: "filter.type",
      controlLabels: {
        "filter.cutoffHz": "Cutoff",
        "filter.resonance": "Resonance",
        "filter.envAmount": "Envelope",
      },
    },
  ],
  env: [
    {
      title: "Volume envelope",
      plot: "ampEnv",
      controlLabels: {
        "ampEnv.a": "Attack",
        "ampEnv.d": "Decay",
        "ampEnv.s": "Sustain",
        "ampEnv.r": "Release",
      },
    },
    {
      title: "Filter envelope",
      plot: "filtEnv",
      controlLabels: {
        "filtEnv.a": "Attack",
        "filtEnv.d": "Decay",
        "filtEnv.s": "Sustain",
        "filtEnv.r": "Release",
        "filter.envAmount": "Amount",
      },
      isInUse: (patch) => isSourceRouted(patch, "env2"),
      unusedHint: "Turn Amount to hear it",
    },
  ],
  lfo: [
    {
      title: "LFO",
      plot: "lfo",
      selectorId: "lfo.shape",
      controlLabels: {
        "lfo.rateHz": "Rate",
        "lfo.sync": "Sync",
        "mod.lfo.pitch": "Vibrato",
        "mod.lfo.filter.cutoffHz": "Wobble",
        "mod.lfo.amp.level": "Tremolo",
      },
      isInUse: (patch) => isSourceRouted(patch, "lfo"),
      unusedHint: "Add vibrato, wobble or tremolo",
    },
  ],
  fx: [
    createEffectPage("distortion", { "fx.distortion.drive": "Drive" }),
    createEffectPage("chorus", { "fx.chorus.rateHz": "Rate" }),
    createEffectPage("phaser", { "fx.phaser.rateHz": "Rate" }),
    createEffectPage("delay", { "fx.delay.timeSeconds": "Time", "fx.delay.feedback": "Feedback" }),
    createEffectPage("reverb", { "fx.reverb.decaySeconds": "Size" }),
  ],
};
