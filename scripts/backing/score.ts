import { setControlValue } from "@/domain/synth/controls";
import { createPatch } from "@/domain/synth/patch";
import type { PatchParams } from "@/domain/synth/patchParams";
import type { SequenceNote } from "@/domain/synth/sequence";

import { applySwing, BEATS_PER_BAR, parsePattern } from "./notation";
import {
  instrumentsSchema,
  scoreSchema,
  type InstrumentFile,
  type PartFile,
  type ScoreFile,
} from "./scoreSchema";
import { listFileIds, readContentFile } from "../content/readContent";

export type Layer = { patch: PatchParams; delaySeconds: number };

export type Part = Pick<PartFile, "instrument" | "role" | "loudnessLu" | "pan"> & {
  layers: Layer[];
  notes: SequenceNote[];
};

export type Score = Pick<ScoreFile, "actId" | "tempoBpm" | "scale"> & {
  id: string;
  lengthBeats: number;
  parts: Part[];
};

const SCORE_DIRECTORY = "content/backing";
const INSTRUMENT_DIRECTORY = `${SCORE_DIRECTORY}/instruments`;
const SILENT_BAR = ".";

function readInstrument({ instrument: instrumentId, role }: PartFile): InstrumentFile {
  const filePath = `${INSTRUMENT_DIRECTORY}/${role === "drums" ? "drums" : "pitched"}.json`;
  const instrument = readContentFile(instrumentsSchema, filePath)[instrumentId];
  if (!instrument) throw new Error(`${filePath} has no instrument "${instrumentId}"`);
  return instrument;
}

function listPartNotes(part: PartFile, instrument: InstrumentFile): SequenceNote[] {
  return part.bars.flatMap((patternName, barIndex) => {
    if (patternName === SILENT_BAR) return [];
    const pattern = part.patterns[patternName];
    if (!pattern) throw new Error(`Part "${part.instrument}" has no pattern "${patternName}"`);
    return parsePattern(pattern, instrument.note).map((note) => ({
      ...note,
      startBeat: barIndex * BEATS_PER_BAR + note.startBeat,
    }));
  });
}

function resolvePart(part: PartFile, swingBeats: number): Part {
  const instrument = readInstrument(part);
  return {
    instrument: part.instrument,
    role: part.role,
    loudnessLu: part.loudnessLu,
    pan: part.pan,
    layers: instrument.layers.map(({ patch, delaySeconds }) => ({
      // The engine applies velocity only through the matrix, and every instrument follows its pattern's accents.
      patch: setControlValue(createPatch(patch), "mod.velocity.amp.level", 1),
      delaySeconds,
    })),
    notes: listPartNotes(part, instrument).map((note) => applySwing(note, swingBeats)),
  };
}

export function listScoreIds(): string[] {
  return listFileIds(SCORE_DIRECTORY, ".json");
}

/** Reads a backing track's file, and expands its patterns and instruments into notes and patches. */
export function readScore(scoreId: string): Score {
  const filePath = `${SCORE_DIRECTORY}/${scoreId}.json`;
  const { actId, tempoBpm, scale, swingBeats, parts } = readContentFile(scoreSchema, filePath);

  const barCount = Math.max(...parts.map(({ bars }) => bars.length));
  const shortPart = parts.find(({ bars }) => bars.length < barCount);
  if (shortPart)
    throw new Error(
      `${filePath}: part "${shortPart.instrument}" must have ${barCount} bars, got ${shortPart.bars.length}`,
    );

  return {
    id: scoreId,
    actId,
    tempoBpm,
    scale,
    lengthBeats: barCount * BEATS_PER_BAR,
    parts: parts.map((part) => resolvePart(part, swingBeats)),
  };
}

export function getLoopSeconds({ lengthBeats, tempoBpm }: Score): number {
  return (lengthBeats * 60) / tempoBpm;
}
