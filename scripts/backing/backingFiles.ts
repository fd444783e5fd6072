import { readFileSync } from "node:fs";

import { BACKING_LOUDNESS_LUFS } from "@/domain/course/mixLevels";

import type { Score } from "./score";
import { convertGainToDb, measurePeak } from "../audio/levels";
import { measureLoudnessLufs } from "../audio/loudness";
import type { StereoAudio } from "../audio/stereoAudio";
import { applyPhoneSpeaker } from "../audit/analysis/listeningModels";
import { calculateHash, roundTo } from "../content/generatedFiles";
import { readJsonFile } from "../content/readContent";

/** Measurements of a decoded MP3 file, stored so that tests need no decoder. */
export type BackingReport = {
  sourceHash: string;
  audioHash: string;
  frameCount: number;
  loudnessLufs: number;
  speakerLoudnessLufs: number;
  peakDb: number;
  /** The step from the last sample to the first. */
  loopStepDb: number;
};

export function getBackingPath(backingId: string): string {
  return `assets/backing/${backingId}.mp3`;
}

export function getReportPath(backingId: string): string {
  return `content/generated/backing-reports/${backingId}.json`;
}

export function readBackingReport(backingId: string): BackingReport {
  return readJsonFile(getReportPath(backingId)) as BackingReport;
}

export function hashScore(score: Score): string {
  return calculateHash(JSON.stringify([BACKING_LOUDNESS_LUFS, score]));
}

export function hashBackingFile(backingId: string): string {
  return calculateHash(readFileSync(getBackingPath(backingId)));
}

export function measureSpeakerLoudnessLufs(audio: StereoAudio): number {
  const samples = applyPhoneSpeaker(audio);
  return measureLoudnessLufs({ ...audio, left: samples, right: samples });
}

export function createBackingReport(backingId: string, score: Score, audio: StereoAudio): BackingReport {
  const channels = [audio.left, audio.right];
  const loopSteps = channels.map((samples) => samples[0]! - samples[samples.length - 1]!);
  return {
    sourceHash: hashScore(score),
    audioHash: hashBackingFile(backingId),
    frameCount: audio.left.length,
    loudnessLufs: roundTo(measureLoudnessLufs(audio), 1),
    speakerLoudnessLufs: roundTo(measureSpeakerLoudnessLufs(audio), 1),
    peakDb: roundTo(convertGainToDb(Math.max(...channels.map(measurePeak))), 1),
    loopStepDb: roundTo(convertGainToDb(measurePeak(loopSteps)), 1),
  };
}
