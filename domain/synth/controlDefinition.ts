import type { Taper } from "./tapers";

export const SYNTH_SECTIONS = ["osc", "filter", "env", "lfo", "mod", "fx"] as const;
export type SynthSection = (typeof SYNTH_SECTIONS)[number];

export type Unit = "percent" | "hertz" | "seconds" | "cents" | "semitones" | "decibels";

type ControlText = {
  section: SynthSection;
  /** The short name under a knob: "Cutoff". */
  label: string;
  /** The name that is unique in the synth, for feedback and screen readers: "Filter cutoff". */
  name: string;
  /** One sentence for a learner who has not met the control. */
  description: string;
};

export type NumberControl = ControlText & {
  kind: "number";
  min: number;
  max: number;
  defaultValue: number;
  taper: Taper;
  unit: Unit;
  /** Set when only whole numbers are valid. */
  isInteger?: boolean;
  /** Completes "Yours is ..." when the value is above the target. */
  tooHigh: string;
  /** Completes "Yours is ..." when the value is below the target. */
  tooLow: string;
};

export type ChoiceOption = { value: string; label: string };

export type ChoiceControl = ControlText & {
  kind: "choice";
  /** The engine receives a choice as its index in this list. */
  options: readonly ChoiceOption[];
  defaultValue: string;
  /** Completes "Try a different ...". */
  noun: string;
};

export type SwitchControl = ControlText & { kind: "switch"; defaultValue: boolean };

export type ControlDefinition = NumberControl | ChoiceControl | SwitchControl;
