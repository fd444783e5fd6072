import type { PatchMatchStep } from "../course/steps";
import { clamp } from "../math";
import { gradeControl, type MatchGoal } from "./grading";
import type { ChoiceOption, NumberControl } from "../synth/controlDefinition";
import { getControlDefinition, setControlValue } from "../synth/controls";
import { formatControlValue } from "../synth/formatting";
import type { ValueRange } from "../synth/modulation";
import type { ControlId, ControlValue, PatchParams } from "../synth/patchParams";
import { denormalizeValue, normalizeValue } from "../synth/tapers";

export const FAILED_TRIES_BEFORE_HINT = 3;

/** As fractions of the knob's travel. A region starts on the grid, so that its center is not the answer. */
const REGION_WIDTH = 0.25;
const REGION_GRID = 0.125;

/** Only a knob's hint has a region. */
export type Hint = { controlId: ControlId; text: string; region?: ValueRange };

function getRegion(definition: NumberControl, targetValue: number): ValueRange {
  const centeredStart = normalizeValue(definition, targetValue) - REGION_WIDTH / 2;
  const start = clamp(Math.round(centeredStart / REGION_GRID) * REGION_GRID, 0, 1 - REGION_WIDTH);
  return {
    minValue: denormalizeValue(definition, start),
    maxValue: denormalizeValue(definition, start + REGION_WIDTH),
  };
}

/** Options are paired in list order, so the position in the pair is no clue. */
function getOptionPair(options: ChoiceOption[], targetValue: ControlValue): string[] {
  const targetIndex = options.findIndex(({ value }) => value === targetValue);
  const startIndex = Math.min(targetIndex - (targetIndex % 2), options.length - 2);
  return options.slice(startIndex, startIndex + 2).map(({ label }) => label);
}

export function getHint(
  goal: MatchGoal & Pick<PatchMatchStep, "choices">,
  attemptPatch: PatchParams,
  controlId: ControlId,
): Hint {
  const definition = getControlDefinition(controlId);
  const { targetValue } = gradeControl(goal, attemptPatch, controlId);

  switch (definition.kind) {
    case "switch":
      return { controlId, text: `${definition.name} is ${targetValue ? "on" : "off"} in the target.` };
    case "choice": {
      const options = definition.options.filter(
        ({ value }) => goal.choices?.[controlId]?.includes(value) ?? true,
      );
      return { controlId, text: `It's either ${getOptionPair(options, targetValue).join(" or ")}.` };
    }
    case "number": {
      const region = getRegion(definition, Number(targetValue));
      const formatValue = (value: number) =>
        formatControlValue(setControlValue({ ...goal.targetPatch, mod: [] }, controlId, value), controlId);
      return {
        controlId,
        region,
        text: `It's between ${formatValue(region.minValue)} and ${formatValue(region.maxValue)}.`,
      };
    }
  }
}
