import type { PlotKind } from "@/domain/course/steps";
import type { DifferenceRange } from "@/domain/drills/staircase";
import type { ControlId, PatchOverrides } from "@/domain/synth/patchParams";

import type { DrillPattern } from "./drillSequences";

/** A difference in `octaves` or `ratio` is the base-2 logarithm of a ratio. They differ only in their wording. */
export type DifferenceUnit = "octaves" | "ratio" | "percent";

/** In every text, `{gap}` stands for a difference in the learner's words. */
type SkillBase = {
  /** Stored in drill rounds, so it never changes once released. */
  id: string;
  title: string;
  /** The module that teaches the skill. */
  moduleId: number;
  unit: DifferenceUnit;
  range: DifferenceRange;
  /** What a learner with a threshold of `{gap}` can do. */
  thresholdText: string;
  basePatches: readonly PatchOverrides[];
  patterns: readonly DrillPattern[];
  /** The MIDI note on which the patterns are built, before a question shifts the key. */
  rootNote: number;
  /** Set where delayed copies of a note add or cancel by its pitch, so that loudness jumps from key to key. */
  hasTrimPerKey?: boolean;
};

/** Asks which of two sounds has more of one control. The pair lies anywhere between `minValue` and `maxValue`. */
export type ComparisonSkill = SkillBase & {
  kind: "comparison";
  controlId: ControlId;
  minValue: number;
  maxValue: number;
  question: string;
  caption: string;
  explanation: string;
};

export type Category = {
  /** A name from docs/course-vocabulary.md, which the audit verifies. */
  id: string;
  label: string;
  /** Completes "Listen for ...". */
  cue: string;
  controlId: ControlId;
  /** `strength` is the skill's difference. At 1 the category is obvious, and toward 0 all categories sound alike. */
  getOverrides(strength: number): PatchOverrides;
};

/** Plays two categories that are neighbors in the list, and asks which one has a name. */
export type PairSkill = SkillBase & { kind: "pair"; categories: readonly Category[]; strengthText: string };

/** Plays one category and asks for its name. */
export type NamingSkill = SkillBase & {
  kind: "naming";
  categories: readonly Category[];
  strengthText: string;
  question: string;
  caption: string;
  plot?: PlotKind;
  /** Plays the base patch first, as Before. */
  hasReference: boolean;
};

export type DrillSkill = ComparisonSkill | PairSkill | NamingSkill;
