import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import type { z } from "zod";

import type { Sequence } from "@/domain/synth/sequence";
import {
  checkpointSchema,
  lessonSchema,
  type CheckpointFile,
  type LessonFile,
} from "@/src/data/course/lessonSchema";
import { parseContent } from "@/src/data/course/parseContent";
import { sequenceSchema } from "@/src/data/course/sequenceSchema";

// Scripts read content from disk, not through the generated index, so they see a file as soon as it is saved.
// Paths are relative to the repository root, where npm runs them.

export function listFileIds(directory: string, extension: string): string[] {
  const fileNames = existsSync(directory) ? readdirSync(directory) : [];
  return fileNames
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => path.basename(fileName, extension))
    .sort();
}

export function readJsonFile(filePath: string): unknown {
  const text = readFileSync(filePath, "utf8");
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Error(`${filePath}: ${String(error)}`);
  }
}

export function readContentFile<Schema extends z.ZodType>(schema: Schema, filePath: string): z.infer<Schema> {
  return parseContent(schema, readJsonFile(filePath), filePath);
}

export function readLessonFile(lessonId: string): LessonFile {
  return readContentFile(lessonSchema, `content/lessons/${lessonId}.json`);
}

export function readCheckpointFile(checkpointId: string): CheckpointFile {
  return readContentFile(checkpointSchema, `content/checkpoints/${checkpointId}.json`);
}

export function readSequence(sequenceId: string): Sequence {
  return readContentFile(sequenceSchema, `content/sequences/${sequenceId}.json`);
}
