import fs from "node:fs";

import { WASM_PATH } from "./paths";

/** An address in the module's memory. */
type Pointer = number;

/** The exports of modules/synth/wasm/exports.cpp. */
export type WasmCore = {
  memory: WebAssembly.Memory;
  _initialize(): void;
  getValueBuffer(): Pointer;
  getMaxValueCount(): number;
  getMaxFrameCount(): number;
  createEngine(sampleRateHz: number, seed: number): Pointer;
  destroyEngine(engine: Pointer): void;
  setSampleRate(engine: Pointer, sampleRateHz: number): void;
  setOutputGainDb(engine: Pointer, gainDb: number): void;
  setPatch(engine: Pointer, valueCount: number): void;
  setParameter(engine: Pointer, controlIndex: number, value: number): void;
  resetEffects(engine: Pointer): void;
  startNote(engine: Pointer, noteNumber: number, velocity: number): void;
  stopNote(engine: Pointer, noteNumber: number): void;
  stopAllNotes(engine: Pointer): void;
  startSequence(engine: Pointer, tempoBpm: number, lengthBeats: number, valueCount: number): void;
  stopSequence(engine: Pointer): void;
  syncTransport(engine: Pointer, positionSeconds: number, monotonicSeconds: number): void;
  getScopeSamples(engine: Pointer): number;
  getSpectrum(engine: Pointer): number;
  getIdleSeconds(engine: Pointer): number;
  render(engine: Pointer, frameCount: number, monotonicSeconds: number, latencySeconds: number): Pointer;
  getWavetableFrameCount(wavetableIndex: number): number;
  getWavetableCycle(wavetableIndex: number, frameIndex: number): number;
};

let sharedCore: WasmCore | undefined;

/** Returns the process's one instance, whose engines share the wavetables. */
export function getWasmCore(): WasmCore {
  if (sharedCore) return sharedCore;
  if (!fs.existsSync(WASM_PATH)) throw new Error(`${WASM_PATH} does not exist. Run npm run build:wasm.`);

  sharedCore = new WebAssembly.Instance(new WebAssembly.Module(fs.readFileSync(WASM_PATH)))
    .exports as WasmCore;
  sharedCore._initialize();
  return sharedCore;
}

/** Copies an array argument into the value buffer, and returns its length. */
export function writeValues(core: WasmCore, values: readonly number[]): number {
  new Float64Array(core.memory.buffer, core.getValueBuffer(), core.getMaxValueCount()).set(values);
  return values.length;
}

/** Copies an array result out of the value buffer. */
export function readValues(core: WasmCore, valueCount: number): number[] {
  return Array.from(new Float64Array(core.memory.buffer, core.getValueBuffer(), valueCount));
}
