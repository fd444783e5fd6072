import FFT from "fft.js";

import { createHannWindow } from "@/scripts/audio/fft";
import { SAMPLE_RATE_HZ } from "@/scripts/content/renderLoop";

/** Transforms frames of one size without allocating, because the audit analyzes millions of them. */
export class SpectrumAnalyzer {
  readonly binHz: number;
  private readonly fft: FFT;
  private readonly window: Float64Array;
  private readonly frame: Float64Array;
  private readonly transform: Float64Array;
  private readonly powers: Float64Array;

  constructor(readonly frameSize: number) {
    this.binHz = SAMPLE_RATE_HZ / frameSize;
    this.fft = new FFT(frameSize);
    // Scaled so that a full-scale sine on a bin has a power of 1.
    this.window = createHannWindow(frameSize).map((weight) => (4 * weight) / frameSize);
    this.frame = new Float64Array(frameSize);
    this.transform = new Float64Array(2 * frameSize);
    this.powers = new Float64Array(frameSize / 2);
  }

  /** Returns the power of each bin in the frame that begins at `startIndex`. The next call overwrites the result. */
  analyzeFrame(samples: Float32Array, startIndex: number): Float64Array {
    const { frame, window, transform, powers } = this;
    for (let index = 0; index < frame.length; index++)
      frame[index] = samples[startIndex + index]! * window[index]!;
    this.fft.realTransform(transform, frame);
    for (let bin = 0; bin < powers.length; bin++) {
      const real = transform[2 * bin]!;
      const imaginary = transform[2 * bin + 1]!;
      powers[bin] = real * real + imaginary * imaginary;
    }
    return powers;
  }

  /** Returns the start index of each whole frame of `samples`. */
  listFrameStarts(samples: Float32Array, hopSize: number): number[] {
    const frameCount = Math.floor((samples.length - this.frameSize) / hopSize) + 1;
    return Array.from({ length: frameCount }, (_, frameIndex) => frameIndex * hopSize);
  }
}
