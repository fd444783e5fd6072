import type { Checkpoint, GradedStep, Lesson } from "@/domain/course/steps";
import type { Sequence } from "@/domain/synth/sequence";

import { readBundledFile } from "./bundledFiles";
import { findQuestionSummary } from "./lessonIndex";
import { checkpointSchema, lessonSchema } from "./lessonSchema";
import { parseContent } from "./parseContent";
import { getCheckpointId, resolveCheckpoint, resolveLesson, type ContentSources } from "./resolveContent";
import { sequenceSchema } from "./sequenceSchema";
import { CHECKPOINT_FILES, LESSON_FILES, SEQUENCE_FILES, TRIM_FILES } from "../generated/contentFiles";

const sequenceCache = new Map<string, Sequence>();

/** Returns one object for each id, so that playback can tell by identity that a step keeps the sequence. */
export function loadSequence(sequenceId: string): Sequence {
  const sequence =
    sequenceCache.get(sequenceId) ??
    parseContent(
      sequenceSchema,
      readBundledFile(SEQUENCE_FILES, sequenceId),
      `content/sequences/${sequenceId}.json`,
    );
  sequenceCache.set(sequenceId, sequence);
  return sequence;
}

function getSources(contentId: string): ContentSources {
  return { trims: readBundledFile(TRIM_FILES, contentId), getSequence: loadSequence };
}

export function loadLesson(lessonId: string): Lesson {
  const file = parseContent(
    lessonSchema,
    readBundledFile(LESSON_FILES, lessonId),
    `content/lessons/${lessonId}.json`,
  );
  return resolveLesson(file, getSources(lessonId));
}

export function loadCheckpoint(actId: number): Checkpoint {
  const checkpointId = getCheckpointId(actId);
  const json = readBundledFile(CHECKPOINT_FILES, checkpointId);
  return resolveCheckpoint(
    parseContent(checkpointSchema, json, `content/checkpoints/${checkpointId}.json`),
    getSources(checkpointId),
  );
}

/** Loads one question with its lesson, for a review or a placement test. */
export function loadQuestion(stepId: string): { lesson: Lesson; step: GradedStep } {
  const summary = findQuestionSummary(stepId);
  const lesson = summary && loadLesson(summary.lesson.id);
  const step = lesson?.steps.find(({ id }) => id === stepId);
  if (!lesson || !step || !("explanation" in step))
    throw new Error(`stepId "${stepId}" is not a question of the course`);
  return { lesson, step };
}
