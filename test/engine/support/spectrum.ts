import { calculatePowerSpectrum } from "@/scripts/audio/fft";
import { mixToMono, type StereoAudio } from "@/scripts/audio/stereoAudio";

const FFT_SIZE = 32768;
/** The window's main lobe reaches this many bins to each side of a partial. */
const LOBE_BIN_COUNT = 8;

/** sin^12, whose side lobes are below -130 dB a few bins past the main lobe, and fall quickly from there. */
const WINDOW = Float64Array.from(
  { length: FFT_SIZE },
  (_, index) => Math.sin((Math.PI * index) / FFT_SIZE) ** 12,
);

function sumValues(values: Iterable<number>): number {
  let total = 0;
  for (const value of values) total += value;
  return total;
}

const NOISE_BANDWIDTH_BINS =
  (FFT_SIZE * sumValues(WINDOW.map((value) => value ** 2))) / sumValues(WINDOW) ** 2;

export type Spectrum = { powers: Float64Array; binHz: number };

/** Analyzes the mono sum of the last 32,768 frames. */
export function analyzeSpectrum(audio: StereoAudio): Spectrum {
  const powers = calculatePowerSpectrum(mixToMono(audio).subarray(-FFT_SIZE), WINDOW);
  return { powers, binHz: audio.sampleRateHz / FFT_SIZE };
}

export function measureBandDb({ powers, binHz }: Spectrum, lowHz: number, highHz: number): number {
  const band = powers.subarray(Math.round(lowHz / binHz), Math.round(highHz / binHz) + 1);
  return 10 * Math.log10(sumValues(band) / NOISE_BANDWIDTH_BINS);
}

/** Returns the peak level of the partial at `frequencyHz`, in dBFS. */
export function measurePartialDb(spectrum: Spectrum, frequencyHz: number): number {
  const lobeHz = LOBE_BIN_COUNT * spectrum.binHz;
  return measureBandDb(spectrum, frequencyHz - lobeHz, frequencyHz + lobeHz);
}

/** Returns the amplitudes of the first harmonics relative to the fundamental, to two decimals. */
export function measureHarmonics(spectrum: Spectrum, fundamentalHz: number, harmonicCount: number): number[] {
  const fundamentalDb = measurePartialDb(spectrum, fundamentalHz);
  return Array.from({ length: harmonicCount }, (_, index) => {
    const levelDb = measurePartialDb(spectrum, (index + 1) * fundamentalHz) - fundamentalDb;
    return Number((10 ** (levelDb / 20)).toFixed(2));
  });
}

function findStrongestBin(powers: Float64Array): number {
  return powers.reduce((strongest, power, bin) => (power > powers[strongest] ? bin : strongest), 0);
}

/** Returns the frequency of the strongest partial, by parabolic interpolation. */
export function measureStrongestHz({ powers, binHz }: Spectrum): number {
  const bin = findStrongestBin(powers);
  const [below, peak, above] = powers.slice(bin - 1, bin + 2).map(Math.log);
  return (bin + (below - above) / (2 * (below - 2 * peak + above))) * binHz;
}

/** Returns the strongest component up to Nyquist that is not a harmonic, relative to the strongest one. */
export function measureWorstAliasDb({ powers, binHz }: Spectrum, fundamentalHz: number): number {
  const aliasPowers = powers.map((power, bin) => {
    const distanceHz = Math.abs(bin * binHz - Math.round((bin * binHz) / fundamentalHz) * fundamentalHz);
    return distanceHz > (LOBE_BIN_COUNT + 3) * binHz ? power : 0;
  });
  return 10 * Math.log10(aliasPowers[findStrongestBin(aliasPowers)] / powers[findStrongestBin(powers)]);
}

/** Returns the largest change of level in a third-octave band that is within 30 dB of the loudest band. */
export function measureTimbreChangeDb(before: Spectrum, after: Spectrum): number {
  const edgesHz = Array.from({ length: 21 }, (_, index) => 120 * 2 ** (index / 3));
  const levelPairs = edgesHz.map((lowHz) =>
    [before, after].map((spectrum) => measureBandDb(spectrum, lowHz, lowHz * 2 ** (1 / 3))),
  );
  const floorDb = Math.max(...levelPairs.flat()) - 30;
  return Math.max(
    ...levelPairs.map(([first, second]) => Math.abs(Math.max(first, floorDb) - Math.max(second, floorDb))),
  );
}
