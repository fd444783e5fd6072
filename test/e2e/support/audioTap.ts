import type { Page } from "@playwright/test";

declare global {
  var synthAnalyser: AnalyserNode | undefined;
}

/** Attaches an analyser to the AudioWorklet's output when the app creates it. The app takes no part in this. */
export async function installAudioTap(page: Page) {
  await page.addInitScript(() => {
    globalThis.AudioWorkletNode = class extends AudioWorkletNode {
      constructor(context: BaseAudioContext, name: string, options?: AudioWorkletNodeOptions) {
        super(context, name, options);
        globalThis.synthAnalyser = new AnalyserNode(context, { fftSize: 16384, smoothingTimeConstant: 0 });
      }

      // The app stops its output by disconnecting everything, so the analyser joins each new connection.
      connect(destination: AudioNode | AudioParam) {
        super.connect(globalThis.synthAnalyser!);
        return super.connect(destination as AudioNode);
      }
    };
  });
}

export type SynthOutput = { rms: number; binWidthHz: number; binPowers: number[] };

/** Returns the level and the spectrum of about the last third of a second that left the AudioWorklet. */
export function readSynthOutput(page: Page): Promise<SynthOutput> {
  return page.evaluate(() => {
    const analyser = globalThis.synthAnalyser;
    if (!analyser) return { rms: 0, binWidthHz: 1, binPowers: [] };

    const samples = new Float32Array(analyser.fftSize);
    const levelsDb = new Float32Array(analyser.frequencyBinCount);
    analyser.getFloatTimeDomainData(samples);
    analyser.getFloatFrequencyData(levelsDb);
    return {
      rms: Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length),
      binWidthHz: analyser.context.sampleRate / analyser.fftSize,
      binPowers: Array.from(levelsDb, (levelDb) => 10 ** (levelDb / 10)),
    };
  });
}

export function getBandLevelDb({ binPowers, binWidthHz }: SynthOutput, minHz: number, maxHz: number): number {
  const bandPowers = binPowers.slice(Math.floor(minHz / binWidthHz), Math.ceil(maxHz / binWidthHz) + 1);
  return 10 * Math.log10(bandPowers.reduce((sum, power) => sum + power, 0));
}
