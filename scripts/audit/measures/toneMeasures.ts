import { mergePatch } from "@/domain/synth/patch";
import type { PatchParams } from "@/domain/synth/patchParams";

import { removeTimeEffects, type Probe } from "./probe";
import { sumValues } from "./tracks";
import { convertPowerToDb } from "../analysis/power";
import { SpectrumAnalyzer } from "../analysis/spectrumAnalyzer";

/** Its 3 Hz bins separate the partials of a sub oscillator under a bass note. */
const analyzer = new SpectrumAnalyzer(16384);
/** Longer than a frame, so that the start and the end of the note weigh as much as its middle. */
const PADDING_SECONDS = 0.35;
const HOLD_SECONDS = 1.2;

type Bin = { harmonicNumber: number; powerShare: number };

/** Returns the spectrum of one whole note. The harmonic number is fractional, and the shares add up to 1. */
function measureSpectrum(patch: PatchParams, probe: Probe): Bin[] {
  const note = { startSeconds: PADDING_SECONDS, durationSeconds: HOLD_SECONDS };
  const samples = probe.renderNotes(removeTimeEffects(patch), [note], HOLD_SECONDS + 2 * PADDING_SECONDS);
  const powers = new Array<number>(analyzer.frameSize / 2).fill(0);
  for (const startIndex of analyzer.listFrameStarts(samples, analyzer.frameSize / 4)) {
    analyzer.analyzeFrame(samples, startIndex).forEach((power, bin) => (powers[bin]! += power));
  }
  const totalPower = sumValues(powers);
  return powers.map((power, bin) => ({
    harmonicNumber: (bin * analyzer.binHz) / probe.noteHz,
    powerShare: power / totalPower,
  }));
}

function averageOverPower(spectrum: Bin[], getValue: (harmonicNumber: number) => number): number {
  return sumValues(spectrum.map(({ harmonicNumber, powerShare }) => powerShare * getValue(harmonicNumber)));
}

/** The share of the power in the odd overtones, less the share in the even ones. */
export function measureHollownessPercent(patch: PatchParams, probe: Probe): number {
  return averageOverPower(measureSpectrum(patch, probe), (harmonicNumber) => {
    if (harmonicNumber < 1.5) return 0;
    return Math.round(harmonicNumber) % 2 === 1 ? 100 : -100;
  });
}

/** The mean wavelength. A sine is at 100, and a sine an octave below the note is at 200. */
export function measureWeightPercent(patch: PatchParams, probe: Probe): number {
  const LOWEST_HARMONIC_NUMBER = 0.25;
  return averageOverPower(
    measureSpectrum(patch, probe),
    (harmonicNumber) => 100 / Math.max(harmonicNumber, LOWEST_HARMONIC_NUMBER),
  );
}

/** The share of the power in the odd harmonics of the octave below, from which a small speaker implies that octave. */
export function measureSubOctaveDb(patch: PatchParams, probe: Probe): number {
  const isSubHarmonic = (harmonicNumber: number) => Math.round(2 * harmonicNumber) % 2 === 1;
  return convertPowerToDb(
    averageOverPower(measureSpectrum(patch, probe), (harmonicNumber) =>
      Number(isSubHarmonic(harmonicNumber)),
    ),
  );
}

/** The standard deviation of the spectrum. */
export function measureBandwidthOctaves(patch: PatchParams, probe: Probe): number {
  const spectrum = measureSpectrum(patch, probe).slice(1);
  const meanOctave = averageOverPower(spectrum, Math.log2);
  return Math.sqrt(
    averageOverPower(spectrum, (harmonicNumber) => (Math.log2(harmonicNumber) - meanOctave) ** 2),
  );
}

/** How far resonance lifts the partial that it lifts most above the one that it lifts least. */
export function measureResonanceDb(patch: PatchParams, probe: Probe): number {
  const MIN_POWER_SHARE = 1e-6;
  const flatSpectrum = measureSpectrum(mergePatch(patch, { filter: { resonance: 0 } }), probe);
  const gains = measureSpectrum(patch, probe).flatMap(({ powerShare }, bin) => {
    const flatShare = flatSpectrum[bin]!.powerShare;
    return flatShare > MIN_POWER_SHARE ? [powerShare / flatShare] : [];
  });
  return convertPowerToDb(Math.max(...gains) / Math.min(...gains));
}

/** The share of the power that lies between the partials. Partials are narrow, so a block's median bin is noise. */
export function measureNoisinessDb(patch: PatchParams, probe: Probe): number {
  const BLOCK_SIZE = 256;
  const shares = measureSpectrum(patch, probe).map(({ powerShare }) => powerShare);
  const medians = Array.from({ length: shares.length / BLOCK_SIZE }, (_, blockIndex) => {
    const block = Float64Array.from(shares.slice(blockIndex * BLOCK_SIZE, (blockIndex + 1) * BLOCK_SIZE));
    return block.sort()[BLOCK_SIZE / 2]!;
  });
  return convertPowerToDb(sumValues(medians) * BLOCK_SIZE);
}

/** How far the wave is from repeating within three cycles of the note, as it does at an octave, a fifth or a fourth. */
export function measureInharmonicityPercent(patch: PatchParams, probe: Probe): number {
  const spectrum = measureSpectrum(patch, probe);
  const correlations = [1, 2, 3].map((cycleCount) =>
    averageOverPower(spectrum, (harmonicNumber) => Math.cos(2 * Math.PI * harmonicNumber * cycleCount)),
  );
  return 100 * (1 - Math.max(...correlations));
}
