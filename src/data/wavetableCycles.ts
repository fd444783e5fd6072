import { clamp } from "@/domain/math";
import type { Wavetable } from "@/domain/synth/patchParams";

import FRAMES from "./generated/wavetableCycles.json";

/** The peak of every generated frame. */
const FULL_SCALE = 100;

/** Returns one cycle of the engine's wave, in [-1, 1], for drawing. It blends frames as the engine does. */
export function getWavetableCycle(wavetable: Wavetable, position: number): number[] {
  const frames = FRAMES[wavetable];
  const framePosition = clamp(position, 0, 1) * (frames.length - 1);
  const lowerFrame = frames[Math.floor(framePosition)] ?? [];
  const upperFrame = frames[Math.ceil(framePosition)] ?? [];
  const morph = framePosition % 1;
  return lowerFrame.map(
    (lower, index) => (lower + ((upperFrame[index] ?? lower) - lower) * morph) / FULL_SCALE,
  );
}
