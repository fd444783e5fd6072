import { existsSync, readFileSync } from "node:fs";

import type { Narration } from "@/src/data/course/courseAudio";
import type { LessonFile } from "@/src/data/course/lessonSchema";

import { applyRespellings, selectPronunciations, type Lexicon } from "./lexicon";
import { calculateHash, writeJsonFile } from "../content/generatedFiles";
import { readJsonFile } from "../content/readContent";

export type SpokenLine = { stepId: string; text: string };

/** Everything that decides what a lesson's narration says. */
export type Transcript = { assetId: string; lines: SpokenLine[]; pronunciations: Lexicon["pronunciations"] };

export type Voice = "synthetic" | "recorded";

type CueFile = Pick<Narration, "cues"> & { voice: Voice; transcriptHash: string; audioHash: string };

export function createTranscript({ narrationAsset, steps }: LessonFile, lexicon: Lexicon): Transcript {
  const lines = steps.flatMap(({ id, narration }) =>
    narration ? [{ stepId: id, text: applyRespellings(narration, lexicon) }] : [],
  );
  const pronunciations = selectPronunciations(lines.map(({ text }) => text).join(" "), lexicon);
  return { assetId: narrationAsset, lines, pronunciations };
}

/** The lexicon does not affect a recording. */
export function hashTranscript({ lines, pronunciations }: Transcript, voice: Voice): string {
  return calculateHash(JSON.stringify(voice === "synthetic" ? [lines, pronunciations] : lines));
}

export function getAudioPath(assetId: string): string {
  return `assets/narration/${assetId}.mp3`;
}

function getCuePath(assetId: string): string {
  return `content/generated/cues/${assetId}.json`;
}

function hashAudio(assetId: string): string {
  return calculateHash(readFileSync(getAudioPath(assetId)));
}

export function readCueFile(assetId: string): CueFile | undefined {
  return existsSync(getCuePath(assetId)) ? (readJsonFile(getCuePath(assetId)) as CueFile) : undefined;
}

/** Call it after the audio file is written. */
export function writeCueFile(transcript: Transcript, voice: Voice, cues: Narration["cues"]): void {
  const { assetId } = transcript;
  const file: CueFile = {
    voice,
    transcriptHash: hashTranscript(transcript, voice),
    audioHash: hashAudio(assetId),
    cues,
  };
  writeJsonFile(getCuePath(assetId), file);
}

/** True when the audio file exists, and it and its cues were made from this transcript. */
export function isNarrationCurrent(transcript: Transcript): boolean {
  const cueFile = readCueFile(transcript.assetId);
  if (!cueFile || !existsSync(getAudioPath(transcript.assetId))) return false;
  return (
    cueFile.transcriptHash === hashTranscript(transcript, cueFile.voice) &&
    cueFile.audioHash === hashAudio(transcript.assetId)
  );
}
