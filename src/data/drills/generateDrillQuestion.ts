import drillTrimsJson from "@/content/generated/drillTrims.json";
import { interpolateCurve } from "@/domain/course/loudnessTrim";
import type { AbChoiceStep, IdentifyEffectStep } from "@/domain/course/steps";
import { convertDifficultyToDifference } from "@/domain/drills/staircase";
import { pickItem, shuffleItems, type RandomSource } from "@/domain/random";
import type { PatchParams } from "@/domain/synth/patchParams";

import { insertDifference } from "./differenceText";
import {
  calculateAxisLength,
  createCategoryAxis,
  createControlAxis,
  createDrillPatch,
  getTrimKey,
  listVariants,
  REFERENCE_AXIS,
  type DrillAxis,
  type DrillVariant,
} from "./drillAxes";
import { createDrillSequence } from "./drillSequences";
import type { Category, ComparisonSkill, DrillSkill, NamingSkill, PairSkill } from "./skillTypes";

const DRILL_TRIMS: Record<string, number[]> = drillTrimsJson;

export type DrillQuestion = AbChoiceStep | IdentifyEffectStep;
type QuestionBody<Step> = Omit<Step, "id" | "sequence">;
type QuestionSetup = { variant: DrillVariant; keyShift: number; difficulty: number; random: RandomSource };

function createSound({ variant, keyShift }: QuestionSetup, axis: DrillAxis, position: number): PatchParams {
  const trimKey = getTrimKey(variant, axis);
  const gainCurve = DRILL_TRIMS[trimKey];
  if (!gainCurve) throw new Error(`No drill trim has key "${trimKey}". Run npm run generate:drill-trims.`);
  return {
    ...createDrillPatch({ variant, keyShift, axis, position }),
    gainDb: interpolateCurve(gainCurve, position),
  };
}

/** The pair lies at a random point of the axis, so neither sound gives the answer away alone. */
function createComparison(skill: ComparisonSkill, setup: QuestionSetup): QuestionBody<AbChoiceStep> {
  const axis = createControlAxis(skill);
  const distance = convertDifficultyToDifference(skill.range, setup.difficulty) / calculateAxisLength(skill);
  const lowerPosition = setup.random() * (1 - distance);
  return {
    kind: "abChoice",
    title: skill.question,
    narration: skill.caption,
    controls: [skill.controlId],
    patchA: createSound(setup, axis, lowerPosition + distance),
    patchB: createSound(setup, axis, lowerPosition),
    correct: "A",
    measure: `more ${skill.controlId}`,
    explanation: skill.explanation,
  };
}

function createPair(skill: PairSkill, setup: QuestionSetup): QuestionBody<AbChoiceStep> {
  const firstIndex = Math.floor(setup.random() * (skill.categories.length - 1));
  const neighbors = skill.categories.slice(firstIndex, firstIndex + 2);
  const [correct, other] = shuffleItems(neighbors, setup.random) as [Category, Category];
  const [correctName, otherName] = [correct, other].map(({ label }) => label.toLowerCase());
  return {
    kind: "abChoice",
    title: `Which is the ${correctName}?`,
    narration: `Listen for ${correct.cue}.`,
    controls: [correct.controlId],
    patchA: createSound(setup, createCategoryAxis(skill, correct), setup.difficulty),
    patchB: createSound(setup, createCategoryAxis(skill, other), setup.difficulty),
    correct: "A",
    measure: `is ${correct.id}`,
    explanation: `{correct} has ${correct.cue}. {other} is the ${otherName}: ${other.cue}. ${skill.strengthText}`,
  };
}

function createNaming(skill: NamingSkill, setup: QuestionSetup): QuestionBody<IdentifyEffectStep> {
  const correct = pickItem(skill.categories, setup.random);
  return {
    kind: "identifyEffect",
    title: skill.question,
    narration: skill.caption,
    controls: [correct.controlId],
    plot: skill.plot,
    referencePatch: skill.hasReference ? createSound(setup, REFERENCE_AXIS, 0) : undefined,
    options: skill.categories.map((category) => ({
      id: category.id,
      label: category.label,
      patch: createSound(setup, createCategoryAxis(skill, category), setup.difficulty),
    })),
    correct: correct.id,
    explanation: `Listen for ${correct.cue}. ${skill.strengthText}`,
  };
}

function createQuestionBody(skill: DrillSkill, setup: QuestionSetup) {
  switch (skill.kind) {
    case "comparison":
      return createComparison(skill, setup);
    case "pair":
      return createPair(skill, setup);
    case "naming":
      return createNaming(skill, setup);
  }
}

/** Draws a base patch, a pattern and a key. `difficulty` is in [0, 1]. The question's view shuffles the answers. */
export function generateDrillQuestion(
  skill: DrillSkill,
  difficulty: number,
  random: RandomSource,
): DrillQuestion {
  const variant = pickItem(listVariants(skill), random);
  const keyShift = pickItem(variant.keyShifts, random);
  const body = createQuestionBody(skill, { variant, keyShift, difficulty, random });
  const difference = convertDifficultyToDifference(skill.range, difficulty);
  return {
    ...body,
    id: `drill-${variant.id}`,
    sequence: createDrillSequence(variant.pattern, skill.rootNote + keyShift),
    explanation: insertDifference(body.explanation, skill.unit, difference),
  };
}
