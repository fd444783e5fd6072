import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { NARRATION_LOUDNESS_LUFS } from "@/domain/course/mixLevels";
import type { Narration } from "@/src/data/course/courseAudio";

import { getAudioPath, type Transcript } from "./narrationFiles";
import { runProgram } from "./runProgram";
import { roundTo } from "../content/generatedFiles";

const SAMPLE_RATE_HZ = 24000;
const PCM_FORMAT = ["-f", "f32le", "-ac", "1", "-ar", String(SAMPLE_RATE_HZ)];
const PCM_BYTES_PER_SECOND = SAMPLE_RATE_HZ * Float32Array.BYTES_PER_ELEMENT;
/** A player that stops late must not reach the next cue. */
const GAP_SECONDS = 1;

/** Removes rumble, lifts the consonants for a phone speaker, and evens out the level. */
const VOICE_FILTERS =
  "highpass=f=80,equalizer=f=3200:t=q:w=1:g=3,acompressor=ratio=3:threshold=-24dB:attack=5:release=80";
const LOUDNESS_FILTER = `loudnorm=I=${NARRATION_LOUDNESS_LUFS}:TP=-1.5:LRA=11`;

type Clip = { stepId: string; pcm: Buffer };

/** Joins mono 32-bit clips, with silence after each, and returns the position of each in the result. */
export function joinClips(clips: Clip[]): { pcm: Buffer; cues: Narration["cues"] } {
  const gap = Buffer.alloc(GAP_SECONDS * PCM_BYTES_PER_SECOND);
  const cues: Narration["cues"] = {};
  let startSeconds = 0;
  for (const { stepId, pcm } of clips) {
    const endSeconds = startSeconds + pcm.length / PCM_BYTES_PER_SECOND;
    cues[stepId] = { startSeconds: roundTo(startSeconds, 3), endSeconds: roundTo(endSeconds, 3) };
    startSeconds = endSeconds + GAP_SECONDS;
  }
  return { pcm: Buffer.concat(clips.flatMap(({ pcm }) => [pcm, gap])), cues };
}

function runFfmpeg(options: string[]) {
  return runProgram("ffmpeg", ["-hide_banner", "-nostats", "-nostdin", "-y", ...options]);
}

async function decodeClips(
  stepIds: string[],
  clipDirectory: string,
  temporaryDirectory: string,
): Promise<Clip[]> {
  const getPcmPath = (stepId: string) => path.join(temporaryDirectory, `${stepId}.pcm`);
  await runFfmpeg([
    ...stepIds.flatMap((stepId) => ["-i", path.join(clipDirectory, `${stepId}.wav`)]),
    ...stepIds.flatMap((stepId, inputIndex) => [
      "-map",
      `${inputIndex}:a`,
      ...PCM_FORMAT,
      getPcmPath(stepId),
    ]),
  ]);
  return stepIds.map((stepId) => ({ stepId, pcm: readFileSync(getPcmPath(stepId)) }));
}

/** Runs the first pass of `loudnorm`, and returns its measurements as options for the second. */
async function measureLoudnessOptions(inputOptions: string[]): Promise<string> {
  const filters = `${VOICE_FILTERS},${LOUDNESS_FILTER}:print_format=json`;
  const { stderr } = await runFfmpeg([...inputOptions, "-af", filters, "-f", "null", "-"]);
  const measured: Record<string, string> = JSON.parse(
    stderr.slice(stderr.lastIndexOf("{"), stderr.lastIndexOf("}") + 1),
  );
  return [
    `measured_I=${measured.input_i}`,
    `measured_TP=${measured.input_tp}`,
    `measured_LRA=${measured.input_lra}`,
    `measured_thresh=${measured.input_thresh}`,
    `offset=${measured.target_offset}`,
  ].join(":");
}

/** Masters the `STEP_ID.wav` files of `clipDirectory` into the lesson's MP3 file, and returns its cues. */
export async function masterNarration(
  { assetId, lines }: Transcript,
  clipDirectory: string,
  temporaryDirectory: string,
): Promise<Narration["cues"]> {
  const stepIds = lines.map(({ stepId }) => stepId);
  const { pcm, cues } = joinClips(await decodeClips(stepIds, clipDirectory, temporaryDirectory));
  const joinedPath = path.join(temporaryDirectory, `${assetId}.pcm`);
  writeFileSync(joinedPath, pcm);

  const inputOptions = [...PCM_FORMAT, "-i", joinedPath];
  const filters = `${VOICE_FILTERS},${LOUDNESS_FILTER}:${await measureLoudnessOptions(inputOptions)}`;
  const audioPath = getAudioPath(assetId);
  mkdirSync(path.dirname(audioPath), { recursive: true });
  await runFfmpeg([
    ...inputOptions,
    "-af",
    filters,
    "-ar",
    String(SAMPLE_RATE_HZ),
    "-b:a",
    "40k",
    "-bitexact",
    audioPath,
  ]);
  return cues;
}
