export type StereoAudio = { left: Float32Array; right: Float32Array; sampleRateHz: number };

export function createSilence(seconds: number, sampleRateHz: number): StereoAudio {
  const frameCount = Math.round(seconds * sampleRateHz);
  return { left: new Float32Array(frameCount), right: new Float32Array(frameCount), sampleRateHz };
}

/** Returns the mean of the two channels. */
export function mixToMono({ left, right }: StereoAudio): Float32Array {
  const mono = new Float32Array(left.length);
  for (let index = 0; index < mono.length; index++) mono[index] = (left[index]! + right[index]!) / 2;
  return mono;
}

/** Returns a view that shares its samples with `audio`. */
export function sliceAudio(audio: StereoAudio, startSeconds: number, endSeconds = Infinity): StereoAudio {
  const { left, right, sampleRateHz } = audio;
  const start = Math.round(startSeconds * sampleRateHz);
  const end = Math.round(endSeconds * sampleRateHz);
  return { left: left.subarray(start, end), right: right.subarray(start, end), sampleRateHz };
}

/** Concatenates parts that have the same sample rate. */
export function joinAudio(parts: readonly StereoAudio[]): StereoAudio {
  const sampleRates = [...new Set(parts.map((part) => part.sampleRateHz))];
  const [sampleRateHz] = sampleRates;
  if (sampleRateHz === undefined || sampleRates.length > 1)
    throw new RangeError(`parts must have one sample rate, got [${sampleRates.join(", ")}]`);

  const frameCount = parts.reduce((sum, part) => sum + part.left.length, 0);
  const audio = createSilence(frameCount / sampleRateHz, sampleRateHz);
  let offset = 0;
  for (const { left, right } of parts) {
    audio.left.set(left, offset);
    audio.right.set(right, offset);
    offset += left.length;
  }
  return audio;
}
