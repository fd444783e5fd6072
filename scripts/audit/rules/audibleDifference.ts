import { isSignInaudible } from "@/domain/patch-match/grading";
import { CONTROL_IDS, getControlValue } from "@/domain/synth/controls";
import type { ControlId, PatchParams } from "@/domain/synth/patchParams";

import { LISTENING_MODELS, type ListeningModel } from "../analysis/listeningModels";
import { getBandCenterHz } from "../analysis/melSpectrogram";
import { findNarrowest, findWidest, formatValue, type Finding } from "../check";
import type { Listener } from "../Listener";
import { CONTROL_MEASURES, MEASURES, type MeasureId } from "../measures/measures";

const MIN_DIFFERENCE_DB = 3;
const MIN_RATIO = 1.3;
/** A ratio is measured on one isolated note, so the movement must also show this much on the sequence. */
const MIN_MOVEMENT_DB = 1;

export function listChangedControls(first: PatchParams, second: PatchParams): ControlId[] {
  return CONTROL_IDS.filter(
    (controlId) =>
      controlId !== "gainDb" && getControlValue(first, controlId) !== getControlValue(second, controlId),
  );
}

export function isRatioMeasure(measureId: MeasureId | undefined): measureId is MeasureId {
  return measureId !== undefined && MEASURES[measureId].ratioFloor !== undefined;
}

function checkLargestDifference(
  differencesDb: number[],
  minDifferenceDb: number,
  model: ListeningModel,
): Finding {
  const differenceDb = Math.max(...differencesDb);
  const bandHz = Math.round(getBandCenterHz(differencesDb.indexOf(differenceDb)));
  const location = differenceDb > 0 ? ` at ${bandHz} Hz` : "";
  return {
    isPassed: differenceDb >= minDifferenceDb,
    margin: differenceDb / minDifferenceDb - 1,
    message: `differs by ${differenceDb.toFixed(2)} dB${location} (${model}), needs ${minDifferenceDb}`,
  };
}

/** Returns one finding for each listening model. It subtracts what two renders of `first` differ by. */
export function compareBands(first: PatchParams, second: PatchParams, listener: Listener): Finding[] {
  return LISTENING_MODELS.map((model) => {
    const chancesDb = listener.measureChanceDifferences(first, model);
    const excessesDb = listener
      .measureDifferences(first, second, model)
      .map((differenceDb, bandIndex) => differenceDb - chancesDb[bandIndex]!);
    return checkLargestDifference(excessesDb, MIN_DIFFERENCE_DB, model);
  });
}

/** A sound is told from another when it lies outside the chance variation of either one. */
function compareSpectra(first: PatchParams, second: PatchParams, listener: Listener): Finding {
  const finding = findNarrowest(compareBands(first, second, listener));
  return finding.isPassed
    ? finding
    : findWidest([finding, findNarrowest(compareBands(second, first, listener))]);
}

export function compareRatio(
  measureId: MeasureId,
  first: PatchParams,
  second: PatchParams,
  listener: Listener,
): Finding {
  const { unit, ratioFloor = 0 } = MEASURES[measureId];
  const ratioFindings = LISTENING_MODELS.map((model) => {
    const values = [first, second].map((patch) => listener.measureQuantity(measureId, patch, model));
    const ratio = Math.max(...values, ratioFloor) / Math.max(Math.min(...values), ratioFloor);
    return {
      isPassed: ratio >= MIN_RATIO,
      margin: Math.log(ratio) / Math.log(MIN_RATIO) - 1,
      message: `${measureId} is ${values.map(formatValue).join(" against ")} ${unit} (${model}), a ratio of ${ratio.toFixed(2)}, needs ${MIN_RATIO}`,
    };
  });
  const sequenceFindings = LISTENING_MODELS.map((model) =>
    checkLargestDifference(listener.measureDifferences(first, second, model), MIN_MOVEMENT_DB, model),
  );
  return findNarrowest([...ratioFindings, ...sequenceFindings]);
}

/** Returns the rate or pitch that a control scales. A control that changes sign reverses a movement instead. */
export function findRatioMeasure(
  controlId: ControlId,
  first: PatchParams,
  second: PatchParams,
): MeasureId | undefined {
  const measureId = CONTROL_MEASURES[controlId];
  const isReversed =
    Number(getControlValue(first, controlId)) * Number(getControlValue(second, controlId)) < 0 &&
    !isSignInaudible(controlId, first);
  return isRatioMeasure(measureId) && !isReversed ? measureId : undefined;
}

/** Applies rule 2 to two trimmed patches. The controls that differ decide whether the subject is a rate or a pitch. */
export function compareSounds(first: PatchParams, second: PatchParams, listener: Listener): Finding {
  const measureIds = new Set(
    listChangedControls(first, second).map((controlId) => findRatioMeasure(controlId, first, second)),
  );
  if (measureIds.size === 0) return compareSpectra(first, second, listener);
  return findWidest(
    [...measureIds].map((measureId) =>
      measureId ? compareRatio(measureId, first, second, listener) : compareSpectra(first, second, listener),
    ),
  );
}
