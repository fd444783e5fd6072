import { BACKING_LOUDNESS_LUFS } from "@/domain/course/mixLevels";
import { createSeededRandom } from "@/domain/random";

import { applyEdgeFades, applyGain, applyPan, findGainForLoudness, mapChannels, mixLoop } from "./mixing";
import { getLoopSeconds, type Part, type Score } from "./score";
import { applyBiquad, createHighPass } from "../audio/biquad";
import type { StereoAudio } from "../audio/stereoAudio";
import { renderNotes, type TimedNote } from "../engine/renderOffline";

export const SAMPLE_RATE_HZ = 48000;

/** Longer than any instrument's release and reverb. */
const TAIL_SECONDS = 4;
/** Separates a note from the next one, which retriggers a monophonic instrument. */
const NOTE_GAP_SECONDS = 0.015;
const MAX_VELOCITY_VARIATION = 0.12;

/** Each role is cut below its own register, so that only the kick and the bass occupy the low end. */
const HIGH_PASS_HZ: Record<Part["role"], number> = { drums: 40, bass: 45, harmony: 150 };

/** The mix is saturated at the loudness of a commercial master, which rounds only its drum peaks. */
const SATURATION_INPUT_LUFS = -16;

/** Prevents a click in a player that leaves a gap between loops. The first drum hit masks it in a gapless one. */
const EDGE_FADE_SECONDS = 0.002;

export type BackingMixes = { full: StereoAudio; noBass: StereoAudio };

function listTimedNotes(part: Part, tempoBpm: number, delaySeconds: number): TimedNote[] {
  const secondsPerBeat = 60 / tempoBpm;
  const random = createSeededRandom(part.instrument);
  return part.notes.map(({ noteNumber, velocity, startBeat, durationBeats }) => ({
    noteNumber,
    velocity: velocity * (1 - MAX_VELOCITY_VARIATION * random()),
    startSeconds: startBeat * secondsPerBeat + delaySeconds,
    durationSeconds: durationBeats * secondsPerBeat - NOTE_GAP_SECONDS,
  }));
}

/** Returns one part, filtered, panned and at its level, with the tails that follow the last bar. */
function renderStem(part: Part, score: Score): StereoAudio {
  const seconds = getLoopSeconds(score) + TAIL_SECONDS;
  const layers = part.layers.map(({ patch, delaySeconds }, layerIndex) => {
    const notes = listTimedNotes(part, score.tempoBpm, delaySeconds);
    return renderNotes({ patch, notes, seconds, sampleRateHz: SAMPLE_RATE_HZ, seed: layerIndex });
  });

  const highPass = createHighPass(HIGH_PASS_HZ[part.role], SAMPLE_RATE_HZ);
  const filtered = mapChannels(mixLoop(layers, seconds, SAMPLE_RATE_HZ), (samples) =>
    applyBiquad(samples, highPass),
  );
  const stem = applyPan(filtered, part.pan);
  return applyGain(stem, findGainForLoudness(stem, BACKING_LOUDNESS_LUFS + part.loudnessLu));
}

function applySaturation(audio: StereoAudio, inputGain: number): StereoAudio {
  return mapChannels(audio, (samples) => samples.map((sample) => Math.tanh(sample * inputGain)));
}

/** Both mixes take the full mix's gains, so that muting the bass changes no other part's level. */
function masterMixes({ full, noBass }: BackingMixes): BackingMixes {
  const inputGain = findGainForLoudness(full, SATURATION_INPUT_LUFS);
  const outputGain = findGainForLoudness(applySaturation(full, inputGain), BACKING_LOUDNESS_LUFS);
  const masterMix = (mix: StereoAudio) =>
    applyEdgeFades(applyGain(applySaturation(mix, inputGain), outputGain), EDGE_FADE_SECONDS);
  return { full: masterMix(full), noBass: masterMix(noBass) };
}

export function renderBacking(score: Score): BackingMixes {
  const mixStems = (stems: StereoAudio[]) => mixLoop(stems, getLoopSeconds(score), SAMPLE_RATE_HZ);
  const bassStems = score.parts.filter(({ role }) => role === "bass").map((part) => renderStem(part, score));
  const otherStems = score.parts.filter(({ role }) => role !== "bass").map((part) => renderStem(part, score));
  return masterMixes({ full: mixStems([...otherStems, ...bassStems]), noBass: mixStems(otherStems) });
}
