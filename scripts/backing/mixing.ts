import { convertDbToGain } from "../audio/levels";
import { measureLoudnessLufs } from "../audio/loudness";
import { createSilence, type StereoAudio } from "../audio/stereoAudio";

export function mapChannels(
  audio: StereoAudio,
  transformSamples: (samples: Float32Array) => Float32Array,
): StereoAudio {
  return { ...audio, left: transformSamples(audio.left), right: transformSamples(audio.right) };
}

export function applyGain(audio: StereoAudio, gain: number): StereoAudio {
  return mapChannels(audio, (samples) => samples.map((sample) => sample * gain));
}

export function findGainForLoudness(audio: StereoAudio, targetLufs: number): number {
  const loudnessLufs = measureLoudnessLufs(audio);
  if (!Number.isFinite(loudnessLufs)) throw new Error(`Cannot normalize silent audio to ${targetLufs} LUFS`);
  return convertDbToGain(targetLufs - loudnessLufs);
}

/** Pans at constant power. `pan` is in [-1, 1], and 0 leaves the audio unchanged. */
export function applyPan(audio: StereoAudio, pan: number): StereoAudio {
  return {
    ...audio,
    left: audio.left.map((sample) => sample * Math.sqrt(1 - pan)),
    right: audio.right.map((sample) => sample * Math.sqrt(1 + pan)),
  };
}

/** Sums `sources`. Samples after `seconds` wrap to the start, so that tails continue across a loop point. */
export function mixLoop(sources: StereoAudio[], seconds: number, sampleRateHz: number): StereoAudio {
  const mix = createSilence(seconds, sampleRateHz);
  for (const { left, right } of sources) {
    for (let index = 0; index < left.length; index++) {
      const loopIndex = index % mix.left.length;
      mix.left[loopIndex]! += left[index]!;
      mix.right[loopIndex]! += right[index]!;
    }
  }
  return mix;
}

/** Fades in from the first sample and out to the last. */
export function applyEdgeFades(audio: StereoAudio, fadeSeconds: number): StereoAudio {
  const fadeFrameCount = fadeSeconds * audio.sampleRateHz;
  const lastIndex = audio.left.length - 1;
  return mapChannels(audio, (samples) =>
    samples.map(
      (sample, index) => (sample * Math.min(index, lastIndex - index, fadeFrameCount)) / fadeFrameCount,
    ),
  );
}
