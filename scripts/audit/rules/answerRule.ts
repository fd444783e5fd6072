import type { AbChoiceStep, IdentifyEffectStep, Step } from "@/domain/course/steps";
import { isSignInaudible } from "@/domain/patch-match/grading";
import { getControlValue } from "@/domain/synth/controls";
import type { ControlId, PatchParams } from "@/domain/synth/patchParams";

import { getAbSounds, getHiddenPatch } from "./questionSounds";
import { LISTENING_MODELS } from "../analysis/listeningModels";
import { addSubject, formatValue, type Finding } from "../check";
import { parseClaims, type Claim } from "../claims";
import type { Listener } from "../Listener";
import { CONTROL_MEASURES, MEASURES, type MeasureId } from "../measures/measures";

/** The sound that a claim is about, and the one that it is compared with. */
type Pair = [PatchParams, PatchParams];

function joinFindings(findings: Finding[]): Finding {
  return {
    isPassed: findings.every(({ isPassed }) => isPassed),
    message: findings.map(({ message }) => message).join("; "),
  };
}

function rankByMeasure(measureId: MeasureId, sign: number, pair: Pair, listener: Listener): Finding {
  const { unit, resolution } = MEASURES[measureId];
  const findings = LISTENING_MODELS.map((model) => {
    const [value = 0, otherValue = 0] = pair.map((patch) =>
      listener.measureQuantity(measureId, patch, model),
    );
    return {
      isPassed: sign * (value - otherValue) >= resolution,
      message: `${measureId} is ${formatValue(value)} against ${formatValue(otherValue)} ${unit} (${model})`,
    };
  });
  return joinFindings(findings);
}

/** Compares the control's values and, where a measure follows the control, the audio as well. */
function rankByControl(controlId: ControlId, sign: number, pair: Pair, listener: Listener): Finding {
  const [value = 0, otherValue = 0] = pair.map((patch) => {
    const signedValue = Number(getControlValue(patch, controlId));
    return isSignInaudible(controlId, patch) ? Math.abs(signedValue) : signedValue;
  });
  const patchFinding = {
    isPassed: sign * (value - otherValue) > 0,
    message: `${controlId} is ${formatValue(value)} against ${formatValue(otherValue)}`,
  };
  const measureId = CONTROL_MEASURES[controlId];
  if (!measureId || Math.min(value, otherValue) < 0) return patchFinding;
  return joinFindings([patchFinding, rankByMeasure(measureId, sign, pair, listener)]);
}

function evaluateClaim(
  claim: Claim,
  patch: PatchParams,
  otherPatch: PatchParams | undefined,
  listener: Listener,
): Finding {
  if (claim.kind === "name") {
    const isMatch = claim.test(patch);
    return {
      isPassed: isMatch !== claim.isNegated,
      message: `the patch is ${isMatch ? "" : "not "}${claim.name}`,
    };
  }
  if (!otherPatch) throw new Error(`"${claim.text}" compares two sounds, so the step needs a patchB`);

  switch (claim.kind) {
    case "measure":
      return rankByMeasure(claim.measureId, claim.sign, [patch, otherPatch], listener);
    case "control":
      return rankByControl(claim.controlId, claim.sign, [patch, otherPatch], listener);
    case "change": {
      const isChanged =
        getControlValue(patch, claim.controlId) !== getControlValue(otherPatch, claim.controlId);
      return {
        isPassed: isChanged !== claim.isNegated,
        message: `${claim.controlId} is ${isChanged ? "changed" : "the same"}`,
      };
    }
  }
}

type Expectation = {
  claims: string;
  isTrue: boolean;
  label: string;
  patch: PatchParams;
  otherPatch?: PatchParams;
};

function checkExpectation(
  { claims, isTrue, label, patch, otherPatch }: Expectation,
  listener: Listener,
): Finding {
  const evidence = joinFindings(
    parseClaims(claims).map((claim) => evaluateClaim(claim, patch, otherPatch, listener)),
  );
  return addSubject(`"${claims}" must be ${isTrue} of ${label}`, {
    ...evidence,
    isPassed: evidence.isPassed === isTrue,
  });
}

function listAbExpectations(step: AbChoiceStep): Expectation[] {
  const { correctPatch, otherPatch } = getAbSounds(step);
  return [
    { claims: step.measure, isTrue: true, label: step.correct, patch: correctPatch, otherPatch },
    {
      claims: step.measure,
      isTrue: false,
      label: "the wrong sound",
      patch: otherPatch,
      otherPatch: correctPatch,
    },
  ];
}

/** Each option describes its own sound, and no wrong option describes the hidden one. */
function listIdentifyExpectations(step: IdentifyEffectStep): Expectation[] {
  return step.options.flatMap(({ id, patch }) => {
    const shared = { claims: id, otherPatch: step.referencePatch };
    const hiddenExpectation = {
      ...shared,
      isTrue: id === step.correct,
      label: "the hidden sound",
      patch: getHiddenPatch(step),
    };
    return id === step.correct
      ? [hiddenExpectation]
      : [hiddenExpectation, { ...shared, isTrue: true, label: "its option's patch", patch }];
  });
}

/** Rule 1: the expected answer is right. */
export function checkAnswer(step: Step, listener: Listener): Finding[] {
  if (step.kind !== "abChoice" && step.kind !== "identifyEffect") return [];
  const expectations = step.kind === "abChoice" ? listAbExpectations(step) : listIdentifyExpectations(step);
  return expectations.map((expectation) => checkExpectation(expectation, listener));
}
