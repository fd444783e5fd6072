import * as fc from "fast-check";

import { CONTROL_IDS, getControlDefinition, getControlValue, setControlValue } from "../../synth/controls";
import { INIT_PATCH } from "../../synth/patch";
import { MAX_MATRIX_SLOTS } from "../../synth/patchParams";
import { denormalizeValue, normalizeValue } from "../../synth/tapers";
import { getFeedback } from "../feedback";
import { gradeControl, gradePatch } from "../grading";
import { getHint } from "../hint";

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 300 };
const KNOB_INCREMENT = 0.025;
const MAX_TRY_COUNT = 400;

function getValueAt(controlId, position) {
  const definition = getControlDefinition(controlId);
  if (definition.kind === "switch") return position > 0.5;
  if (definition.kind === "choice")
    return definition.options[Math.round(position * (definition.options.length - 1))].value;
  const value = denormalizeValue(definition, position);
  return definition.isInteger ? Math.round(value) : value;
}

const positionArbitrary = fc.integer({ min: 0, max: 1000 }).map((thousandths) => thousandths / 1000);

const challengeArbitrary = fc
  .record({
    controls: fc.uniqueArray(
      fc.record({ id: fc.constantFrom(...CONTROL_IDS), target: positionArbitrary, start: positionArbitrary }),
      { selector: ({ id }) => id, minLength: 1, maxLength: MAX_MATRIX_SLOTS },
    ),
    lfo: fc.record({ shape: fc.constantFrom("sine", "saw"), sync: fc.boolean(), rateHz: fc.constant(2) }),
  })
  .map(({ controls, lfo }) => {
    const buildPatch = (side) =>
      controls.reduce(
        (patch, control) => setControlValue(patch, control.id, getValueAt(control.id, control[side])),
        { ...INIT_PATCH, lfo: { ...lfo } },
      );
    const gradedControls = controls.map(({ id }) => id);
    return {
      gradedControls,
      tolerance: {},
      targetPatch: buildPatch("target"),
      startPatch: buildPatch("start"),
    };
  });

/** Moves the named control one step, knowing only the feedback. */
function getNextValue(patch, { controlId, correction }) {
  const definition = getControlDefinition(controlId);
  const value = getControlValue(patch, controlId);
  if (definition.kind === "switch") return !value;
  if (definition.kind === "choice") {
    const values = definition.options.map((option) => option.value);
    return values[(values.indexOf(value) + 1) % values.length];
  }
  const sign = correction === "increase" ? 1 : -1;
  if (definition.isInteger) return value + sign;
  return denormalizeValue(definition, normalizeValue(definition, value) + sign * KNOB_INCREMENT);
}

function followFeedback(challenge) {
  let patch = challenge.startPatch;
  for (let tryIndex = 0; tryIndex < MAX_TRY_COUNT; tryIndex++) {
    const feedback = getFeedback(challenge, patch);
    if (!feedback) break;
    patch = setControlValue(patch, feedback.controlId, getNextValue(patch, feedback));
  }
  return patch;
}

it("always reaches a pass by following the feedback", () => {
  fc.assert(
    fc.property(challengeArbitrary, (challenge) => gradePatch(challenge, followFeedback(challenge)).isPass),
    PROPERTY_OPTIONS,
  );
});

it("always reaches a pass by following the feedback from beyond the limits", () => {
  const limits = { "ampEnv.s": [0.55], "mod.lfo.amp.level": [-0.49, 0.64], "lfo.shape": ["saw", "square"] };
  const controlIds = ["filter.cutoffHz", ...Object.keys(limits)];
  const goal = { targetPatch: INIT_PATCH, gradedControls: ["filter.cutoffHz"], tolerance: {}, limits };

  fc.assert(
    fc.property(fc.tuple(...controlIds.map(() => positionArbitrary)), (positions) => {
      const startPatch = controlIds.reduce(
        (patch, controlId, index) =>
          setControlValue(patch, controlId, getValueAt(controlId, positions[index])),
        INIT_PATCH,
      );
      return gradePatch(goal, followFeedback({ ...goal, startPatch })).isPass;
    }),
    PROPERTY_OPTIONS,
  );
});

it("always passes the target itself", () => {
  fc.assert(
    fc.property(challengeArbitrary, (challenge) => gradePatch(challenge, challenge.targetPatch).isPass),
    PROPERTY_OPTIONS,
  );
});

it("always has the target inside a knob's hint region", () => {
  fc.assert(
    fc.property(challengeArbitrary, (challenge) => {
      const [controlId] = challenge.gradedControls;
      fc.pre(getControlDefinition(controlId).kind === "number");
      const { region } = getHint(challenge, challenge.startPatch, controlId);
      const { targetValue } = gradeControl(challenge, challenge.startPatch, controlId);

      return region.minValue <= targetValue && targetValue <= region.maxValue;
    }),
    PROPERTY_OPTIONS,
  );
});
