import { execFileSync } from "node:child_process";

import type { StereoAudio } from "../audio/stereoAudio";
import { decodeWav, encodeWav } from "../audio/wav";

/** An average bitrate, because a constant one has too few bits for the drum hit at the loop point. */
const ENCODER_OPTIONS = ["-codec:a", "libmp3lame", "-abr", "1", "-b:a", "145k"];

function runFfmpeg(options: string[], input?: Buffer): Buffer {
  return execFileSync("ffmpeg", ["-loglevel", "error", "-y", ...options], { input, maxBuffer: Infinity });
}

/** The file's LAME header states the encoder's delay and padding, which a gapless decoder removes. */
export function writeMp3(filePath: string, audio: StereoAudio): void {
  runFfmpeg(["-i", "pipe:0", ...ENCODER_OPTIONS, "-id3v2_version", "0", filePath], encodeWav(audio));
}

export function readMp3(filePath: string): StereoAudio {
  return decodeWav(runFfmpeg(["-i", filePath, "-codec:a", "pcm_f32le", "-f", "wav", "pipe:1"]));
}
