import { applyLoudnessTrim, type LoudnessTrim } from "@/domain/course/loudnessTrim";
import type { Checkpoint, Lesson, Step } from "@/domain/course/steps";
import { getControlValue, setControlValue } from "@/domain/synth/controls";
import { createPatch, INIT_PATCH, mergePatch } from "@/domain/synth/patch";
import type { ControlId, PatchOverrides, PatchParams } from "@/domain/synth/patchParams";
import type { Sequence } from "@/domain/synth/sequence";

import { getAct, getControlsTaughtThroughAct } from "./course";
import type { CheckpointFile, LessonFile, StepFile } from "./lessonSchema";

/** By step id, a trim for each sound: the examples, A and B, the options and reference, or the one editable sound. */
export type StepTrims = Record<string, LoudnessTrim[]>;

export type ContentSources = { trims: StepTrims; getSequence: (sequenceId: string) => Sequence };

/** The trim generator resolves content with no trims, in order to measure it. */
const NO_TRIM: LoudnessTrim = { gainDb: 0 };

export function copyControls(
  source: PatchParams,
  destination: PatchParams,
  controlIds: ControlId[],
): PatchParams {
  return controlIds.reduce(
    (patch, controlId) => setControlValue(patch, controlId, getControlValue(source, controlId)),
    destination,
  );
}

function resolveStep(step: StepFile, lesson: LessonFile, sources: ContentSources): Step {
  const basePatch = mergePatch(createPatch(lesson.basePatch), step.basePatch ?? {});
  const getPatch = (overrides: PatchOverrides = {}) => mergePatch(basePatch, overrides);
  const getTrim = (soundIndex: number) => sources.trims[step.id]?.[soundIndex] ?? NO_TRIM;
  const getSound = (overrides: PatchOverrides | undefined, soundIndex: number) =>
    applyLoudnessTrim(getPatch(overrides), getTrim(soundIndex));

  const { id, title, narration, controls, plot, isLoudnessSubject } = step;
  const sequence = sources.getSequence(step.sequence ?? lesson.sequence);
  const base = { id, title, narration, controls, plot, isLoudnessSubject, sequence, choices: lesson.choices };

  switch (step.kind) {
    case "narration": {
      const examples = (step.examples ?? []).map(({ label, patch }, index) => ({
        label,
        patch: getSound(patch, index),
      }));
      return { ...base, kind: step.kind, examples, patch: examples[0]?.patch ?? getSound(step.patchA, 0) };
    }
    case "try":
      return { ...base, kind: step.kind, startPatch: getPatch(step.patchA), trim: getTrim(0) };
    case "abChoice":
      return {
        ...base,
        kind: step.kind,
        patchA: getSound(step.patchA, 0),
        patchB: getSound(step.patchB, 1),
        correct: step.correct,
        measure: step.measure,
        explanation: step.explanation,
      };
    case "identifyEffect":
      return {
        ...base,
        kind: step.kind,
        referencePatch: step.patchB && getSound(step.patchB, step.options.length),
        options: step.options.map((option, index) => ({
          ...option,
          patch: getSound(option.patch ?? step.patchA, index),
        })),
        correct: step.correct,
        explanation: step.explanation,
      };
    case "patchMatch": {
      const targetPatch = getPatch(step.targetPatch);
      return {
        ...base,
        kind: step.kind,
        targetPatch,
        startPatch: copyControls(getPatch(step.patchA), targetPatch, controls),
        gradedControls: controls,
        tolerance: step.tolerance ?? {},
        trim: getTrim(0),
        explanation: step.explanation,
      };
    }
  }
}

/** Expands a lesson's sparse patches and sequence ids into complete, playable steps. */
export function resolveLesson(file: LessonFile, sources: ContentSources): Lesson {
  const { id, moduleId, title, outcome, narrationAsset, backingTrackAsset } = file;
  const steps = file.steps.map((step) => resolveStep(step, file, sources));
  return { id, moduleId, title, outcome, narrationAsset, backingTrackAsset, steps };
}

/** The id of a checkpoint's file, step and trims. */
export function getCheckpointId(actId: number): string {
  return `act-${actId}`;
}

export function resolveCheckpoint(file: CheckpointFile, sources: ContentSources): Checkpoint {
  const { actId, description, backingTrackAsset } = file;
  const name = getAct(actId).checkpointName;
  const id = getCheckpointId(actId);
  return {
    actId,
    name,
    description,
    backingTrackAsset,
    step: {
      id,
      kind: "patchMatch",
      title: `Build the ${name}`,
      sequence: sources.getSequence(file.sequence),
      controls: getControlsTaughtThroughAct(actId),
      gradedControls: file.gradedControls,
      tolerance: file.tolerance ?? {},
      limits: file.limits,
      targetPatch: createPatch(file.targetPatch),
      startPatch: INIT_PATCH,
      trim: sources.trims[id]?.[0] ?? NO_TRIM,
      explanation: file.explanation,
    },
  };
}
