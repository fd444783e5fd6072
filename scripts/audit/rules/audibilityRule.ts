import type { AbChoiceStep, IdentifyEffectStep, Step } from "@/domain/course/steps";
import { mergePatch } from "@/domain/synth/patch";
import { EFFECTS, type PatchParams } from "@/domain/synth/patchParams";
import { listStepSounds } from "@/scripts/content/stepSounds";

import { compareRatio, compareSounds, findRatioMeasure, isRatioMeasure } from "./audibleDifference";
import { getAbSounds, getHiddenPatch } from "./questionSounds";
import { addAdvice, addSubject, type Finding } from "../check";
import { parseClaims, type Claim } from "../claims";
import type { Listener } from "../Listener";
import type { MeasureId } from "../measures/measures";
import { isEffectOn } from "../names";

const ADVICE = "Widen the difference, or use a brighter wave or a sequence with longer notes or rests";

function checkNamedEffects(claims: Claim[], patch: PatchParams, listener: Listener): Finding[] {
  const names = claims.flatMap((claim) => (claim.kind === "name" ? [claim.name] : []));
  return EFFECTS.filter((effect) => names.includes(effect) && isEffectOn(patch, effect)).map((effect) => {
    const dryPatch = mergePatch(patch, { fx: { [effect]: { on: false } } });
    return addSubject(`${effect} against the dry sound`, compareSounds(patch, dryPatch, listener));
  });
}

function findSubjectMeasure(claim: Claim, first: PatchParams, second: PatchParams): MeasureId | undefined {
  if (claim.kind === "control") return findRatioMeasure(claim.controlId, first, second);
  return claim.kind === "measure" ? claim.measureId : undefined;
}

function checkAbChoice(step: AbChoiceStep, listener: Listener): Finding[] {
  const { correctPatch, otherPatch } = getAbSounds(step);
  const claims = parseClaims(step.measure);
  const ratioFindings = claims
    .map((claim) => findSubjectMeasure(claim, correctPatch, otherPatch))
    .filter(isRatioMeasure)
    .map((measureId) => compareRatio(measureId, correctPatch, otherPatch, listener));
  const findings =
    ratioFindings.length > 0 ? ratioFindings : [compareSounds(correctPatch, otherPatch, listener)];
  return [
    ...findings.map((finding) => addSubject("the correct sound against the other", finding)),
    ...[correctPatch, otherPatch].flatMap((patch) => checkNamedEffects(claims, patch, listener)),
  ];
}

function checkIdentify(step: IdentifyEffectStep, listener: Listener): Finding[] {
  const hiddenPatch = getHiddenPatch(step);
  const wrongOptions = step.options.filter(({ id }) => id !== step.correct);
  const findings = listStepSounds({ ...step, options: wrongOptions }).map(({ label, patch }) =>
    addSubject(`the hidden sound against ${label}`, compareSounds(hiddenPatch, patch, listener)),
  );
  return [...findings, ...checkNamedEffects(parseClaims(step.correct), hiddenPatch, listener)];
}

/** Rule 2: the difference is audible. Rule 4 applies the same comparison to a patch match. */
export function checkAudibility(step: Step, listener: Listener): Finding[] {
  if (step.kind !== "abChoice" && step.kind !== "identifyEffect") return [];
  const findings = step.kind === "abChoice" ? checkAbChoice(step, listener) : checkIdentify(step, listener);
  return findings.map((finding) => addAdvice(finding, ADVICE));
}
