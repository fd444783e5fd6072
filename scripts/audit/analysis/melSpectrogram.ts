import { mixToMono, type StereoAudio } from "@/scripts/audio/stereoAudio";
import { SAMPLE_RATE_HZ } from "@/scripts/content/renderLoop";

import { calculateSpeakerPowerGain, type ListeningModel } from "./listeningModels";
import { SpectrumAnalyzer } from "./spectrumAnalyzer";

const BAND_COUNT = 40;
export const FRAME_SIZE = 2048;
export const HOP_SECONDS = 0.025;
const MAX_FREQUENCY_HZ = 16000;

/** For each band, its power in each frame. */
export type Spectrogram = Float32Array[];

type MelFilter = { firstBin: number; weights: Float64Array };

const analyzer = new SpectrumAnalyzer(FRAME_SIZE);

/** Bands are evenly spaced in mels. Each is a triangle that reaches the centers of its neighbors. */
export function getBandCenterHz(bandIndex: number): number {
  return 700 * ((1 + MAX_FREQUENCY_HZ / 700) ** ((bandIndex + 1) / (BAND_COUNT + 1)) - 1);
}

function createFilterBank(calculatePowerGain: (frequencyHz: number) => number): MelFilter[] {
  return Array.from({ length: BAND_COUNT }, (_, bandIndex) => {
    const lowHz = getBandCenterHz(bandIndex - 1);
    const centerHz = getBandCenterHz(bandIndex);
    const highHz = getBandCenterHz(bandIndex + 1);
    const firstBin = Math.ceil(lowHz / analyzer.binHz);
    const weights = Float64Array.from(
      { length: Math.ceil(highHz / analyzer.binHz) - firstBin },
      (_, offset) => {
        const frequencyHz = (firstBin + offset) * analyzer.binHz;
        const rise = (frequencyHz - lowHz) / (centerHz - lowHz);
        const fall = (highHz - frequencyHz) / (highHz - centerHz);
        return Math.min(rise, fall) * calculatePowerGain(frequencyHz);
      },
    );
    return { firstBin, weights };
  });
}

const FULL_RANGE_BANK = createFilterBank(() => 1);
const PHONE_SPEAKER_BANK = createFilterBank(calculateSpeakerPowerGain);

function applyFilter(binPowers: Float64Array, { firstBin, weights }: MelFilter): number {
  let power = 0;
  for (let offset = 0; offset < weights.length; offset++)
    power += binPowers[firstBin + offset]! * weights[offset]!;
  return power;
}

/** Returns one spectrogram for each bank, from one transform of each frame. */
function applyBanks(samples: Float32Array, banks: MelFilter[][], hopSeconds = HOP_SECONDS): Spectrogram[] {
  const frameStarts = analyzer.listFrameStarts(samples, Math.round(hopSeconds * SAMPLE_RATE_HZ));
  const spectrograms = banks.map((bank) => bank.map(() => new Float32Array(frameStarts.length)));
  const filters = banks.flat();
  const bands = spectrograms.flat();
  frameStarts.forEach((startIndex, frameIndex) => {
    const binPowers = analyzer.analyzeFrame(samples, startIndex);
    for (let index = 0; index < filters.length; index++)
      bands[index]![frameIndex] = applyFilter(binPowers, filters[index]!);
  });
  return spectrograms;
}

export function calculateMonoSpectrogram(samples: Float32Array, hopSeconds?: number): Spectrogram {
  return applyBanks(samples, [FULL_RANGE_BANK], hopSeconds)[0]!;
}

/** Returns half the difference of the channels, or undefined when they are equal. */
function extractSide({ left, right }: StereoAudio): Float32Array | undefined {
  const getBytes = (samples: Float32Array) =>
    Buffer.from(samples.buffer, samples.byteOffset, samples.byteLength);
  if (getBytes(left).equals(getBytes(right))) return undefined;

  const side = new Float32Array(left.length);
  for (let index = 0; index < side.length; index++) side[index] = (left[index]! - right[index]!) / 2;
  return side;
}

function addSpectrograms(first: Spectrogram, second: Spectrogram): Spectrogram {
  return first.map((band, bandIndex) =>
    band.map((power, frameIndex) => power + second[bandIndex]![frameIndex]!),
  );
}

/** At full range, a band has the mean power of the two channels, which is the mid power plus the side power. */
export function calculateSpectrograms(audio: StereoAudio): Record<ListeningModel, Spectrogram> {
  if (audio.sampleRateHz !== SAMPLE_RATE_HZ)
    throw new RangeError(`sampleRateHz must be ${SAMPLE_RATE_HZ}, got ${audio.sampleRateHz}`);

  const side = extractSide(audio);
  const banks = [FULL_RANGE_BANK, PHONE_SPEAKER_BANK];
  const [midBands = [], speakerBands = []] = applyBanks(side ? mixToMono(audio) : audio.left, banks);
  return {
    "full range": side ? addSpectrograms(midBands, calculateMonoSpectrogram(side)) : midBands,
    "phone speaker": speakerBands,
  };
}
