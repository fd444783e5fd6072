import { gradePatch, isSteppedControl, type ControlGrade, type MatchGoal } from "./grading";
import { getKnobWords } from "./knobWords";
import type { NumberControl } from "../synth/controlDefinition";
import { getControlDefinition } from "../synth/controls";
import { isControlInactive } from "../synth/inactiveControls";
import type {
  ControlId,
  FilterType,
  LfoShape,
  PatchParams,
  VoiceMode,
  Wavetable,
} from "../synth/patchParams";
import { DESTINATIONS, isRouteId, ROUTES } from "../synth/routes";

type Advice = {
  /** "Filter cutoff too high" */
  headline: string;
  /** "Yours is brighter." */
  detail: string;
  /** What the learner has to do to the control. */
  correction: "increase" | "decrease" | "change";
};

export type MatchFeedback = Advice & { controlId: ControlId; matchCount: number; gradedCount: number };

const WAVETABLE_CHARACTERS: Record<Wavetable, string> = {
  sine: "pure and smooth",
  triangle: "soft with a faint edge",
  saw: "full and buzzy",
  square: "hollow",
  organ: "like an organ",
  vowel: "like a voice",
  metallic: "like struck metal",
  digital: "glassy",
};

/** Each entry completes "Yours is ...". */
const OPTION_CHARACTERS: Partial<Record<ControlId, Record<string, string>>> = {
  "osc1.wavetable": WAVETABLE_CHARACTERS,
  "osc2.wavetable": WAVETABLE_CHARACTERS,
  "filter.type": {
    lp: "keeping only the lows",
    hp: "keeping only the highs",
    bp: "keeping only a middle slice",
  } satisfies Record<FilterType, string>,
  "lfo.shape": {
    sine: "swaying smoothly",
    triangle: "rising and falling in straight lines",
    saw: "ramping and snapping back",
    square: "jumping between two levels",
    sampleAndHold: "stepping at random",
  } satisfies Record<LfoShape, string>,
  "voice.mode": {
    poly: "letting notes overlap",
    mono: "cutting off each note to restart",
    legato: "joining the notes together",
  } satisfies Record<VoiceMode, string>,
};

/** Keeps the capitals of an acronym, as in "LFO rate". */
function lowercaseName(name: string): string {
  return name.replace(/^[A-Z](?=[a-z])/, (letter) => letter.toLowerCase());
}

/** Completes "Yours is ...". */
function describeKnobSound(definition: NumberControl, grade: ControlGrade, targetPatch: PatchParams): string {
  const { controlId } = grade;
  const attemptValue = Number(grade.attemptValue);
  const targetValue = Number(grade.targetValue);

  if (isRouteId(controlId) && attemptValue * targetValue < 0) {
    return `moving the ${DESTINATIONS[ROUTES[controlId].dest].label} the opposite way`;
  }
  const { tooHigh, tooLow, isMagnitude } = getKnobWords(definition, controlId, targetPatch);
  const isAbove = isMagnitude ? Math.abs(attemptValue) > Math.abs(targetValue) : attemptValue > targetValue;
  return isAbove ? tooHigh : tooLow;
}

function getAdvice(grade: ControlGrade, targetPatch: PatchParams): Advice {
  const { controlId, attemptValue, targetValue } = grade;
  const definition = getControlDefinition(controlId);

  switch (definition.kind) {
    case "switch":
      return {
        headline: `Try turning ${lowercaseName(definition.name)} ${targetValue ? "on" : "off"}`,
        detail: targetValue
          ? "The target has it, and yours doesn't."
          : "Yours has it, and the target doesn't.",
        correction: "change",
      };
    case "choice":
      return {
        headline: `Try a different ${definition.noun}`,
        detail: `Yours is ${OPTION_CHARACTERS[controlId]?.[String(attemptValue)]}, and the target isn't.`,
        correction: "change",
      };
    case "number": {
      const isTooHigh = attemptValue > targetValue;
      return {
        headline: isSteppedControl(controlId, targetPatch)
          ? `Try a different ${lowercaseName(definition.name)}`
          : `${definition.name} too ${isTooHigh ? "high" : "low"}`,
        detail: `Yours is ${describeKnobSound(definition, grade, targetPatch)}.`,
        correction: isTooHigh ? "decrease" : "increase",
      };
    }
  }
}

function isInactiveOnlyInAttempt(
  controlId: ControlId,
  attemptPatch: PatchParams,
  targetPatch: PatchParams,
): boolean {
  return isControlInactive(attemptPatch, controlId) && !isControlInactive(targetPatch, controlId);
}

/** Describes the failing control with the largest gap. Returns null for a pass. */
export function getFeedback(goal: MatchGoal, attemptPatch: PatchParams): MatchFeedback | null {
  const { controlGrades } = gradePatch(goal, attemptPatch);
  const furthestGrade = controlGrades.find(({ isMatch }) => !isMatch);
  if (!furthestGrade) return null;

  const advice = getAdvice(furthestGrade, goal.targetPatch);
  return {
    ...advice,
    detail: isInactiveOnlyInAttempt(furthestGrade.controlId, attemptPatch, goal.targetPatch)
      ? "It does nothing in yours yet, so hear it in Compare."
      : advice.detail,
    controlId: furthestGrade.controlId,
    matchCount: controlGrades.filter(({ isMatch }) => isMatch).length,
    gradedCount: controlGrades.length,
  };
}
