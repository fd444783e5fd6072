import { WAVETABLES } from "@/domain/synth/patchParams";

import { getWasmCore, readValues } from "./wasmCore";

const POINT_COUNT = 96;

/** Samples between the grid points, where the textbook waves have their edges, and scales the peak to 100. */
function reduceCycle(cycle: number[]): number[] {
  const points = Array.from(
    { length: POINT_COUNT },
    (_, index) => cycle[Math.round(((index + 0.5) * cycle.length) / POINT_COUNT)] ?? 0,
  );
  const peak = Math.max(...points.map(Math.abs));
  return points.map((point) => Math.round((100 * point) / peak));
}

/** Returns, as JSON, a small copy of every frame of the engine's wavetables. */
export function createDisplayCyclesJson(): string {
  const core = getWasmCore();
  const tables = WAVETABLES.map((wavetable, wavetableIndex) => {
    const rows = Array.from({ length: core.getWavetableFrameCount(wavetableIndex) }, (_, frameIndex) => {
      const cycle = readValues(core, core.getWavetableCycle(wavetableIndex, frameIndex));
      return `    ${JSON.stringify(reduceCycle(cycle))}`;
    });
    return `  "${wavetable}": [\n${rows.join(",\n")}\n  ]`;
  });
  return `{\n${tables.join(",\n")}\n}\n`;
}
