import { Asset } from "expo-asset";

import wasmAsset from "@/modules/synth/wasm/build/synth.wasm";
import type { SynthBinding, SynthCoreBinding } from "@/src/services/audio/synthBinding";
import { SCOPE_SAMPLE_COUNT, SPECTRUM_BAND_COUNT, SPECTRUM_FLOOR_DB } from "@/src/services/audio/synthEngine";
import { withTimeout } from "@/src/services/withTimeout";

/** Served from dev/public. */
const PROCESSOR_URL = "/synthProcessor.js";
/** Before the page's first tap, a browser leaves `resume` pending instead of rejecting it. */
const RESUME_TIMEOUT_MS = 10_000;

type CoreCall = { method: keyof SynthCoreBinding; args: (number | readonly number[])[] };
type Plots = Record<"getScopeSamples" | "getSpectrum", readonly number[]>;

const SILENT_PLOTS: Plots = {
  getScopeSamples: Array<number>(SCOPE_SAMPLE_COUNT).fill(0),
  getSpectrum: Array<number>(SPECTRUM_BAND_COUNT).fill(SPECTRUM_FLOOR_DB),
};

/** Resolves once the processor has created its engine. */
async function createSynthNode(context: AudioContext): Promise<AudioWorkletNode> {
  const [response] = await Promise.all([
    fetch(Asset.fromModule(wasmAsset).uri),
    context.audioWorklet.addModule(PROCESSOR_URL),
  ]);
  const wasmModule = await WebAssembly.compile(await response.arrayBuffer());
  const node = new AudioWorkletNode(context, "synth", {
    numberOfInputs: 0,
    outputChannelCount: [2],
    processorOptions: { wasmModule },
  });
  await new Promise((resolve, reject) => {
    node.port.onmessage = resolve;
    node.onprocessorerror = () => reject(new Error("The synth AudioWorklet failed to create its engine"));
  });
  return node;
}

/** The wasm core in an AudioWorklet. A plot getter returns the reply to its previous call. */
export function createWorkletBinding(context: AudioContext): SynthBinding {
  let loadingNode: Promise<AudioWorkletNode> | undefined;
  let node: AudioWorkletNode | undefined;
  let shouldOutput = false;
  let plots = SILENT_PLOTS;
  const pendingCalls: CoreCall[] = [];

  function sendPendingCalls(): void {
    node?.port.postMessage(pendingCalls.splice(0));
  }

  /** Calls made together travel in one message, so no audio is rendered between them. */
  function callCore(method: CoreCall["method"], ...args: CoreCall["args"]): void {
    if (pendingCalls.length === 0) queueMicrotask(sendPendingCalls);
    pendingCalls.push({ method, args });
  }

  function getPlot(method: keyof Plots): readonly number[] {
    if (!node || !shouldOutput) return SILENT_PLOTS[method];
    callCore(method);
    return plots[method];
  }

  async function loadNode(): Promise<AudioWorkletNode> {
    try {
      node = await createSynthNode(context);
    } catch (error) {
      // The next `startOutput` tries again.
      loadingNode = undefined;
      throw error;
    }
    node.port.onmessage = ({ data }: MessageEvent<{ method: keyof Plots; values: number[] }>) => {
      plots = { ...plots, [data.method]: data.values };
    };
    sendPendingCalls();
    return node;
  }

  return {
    async startOutput() {
      shouldOutput = true;
      loadingNode ??= loadNode();
      const [loadedNode] = await Promise.all([
        loadingNode,
        withTimeout(context.resume(), RESUME_TIMEOUT_MS, "Resuming the AudioContext"),
      ]);
      if (shouldOutput) loadedNode.connect(context.destination);
    },
    stopOutput() {
      shouldOutput = false;
      node?.disconnect();
    },
    setOutputGainDb: (gainDb) => callCore("setOutputGainDb", gainDb),
    setPatch: (values) => callCore("setPatch", values),
    setParameter: (controlIndex, value) => callCore("setParameter", controlIndex, value),
    resetEffects: () => callCore("resetEffects"),
    startNote: (noteNumber, velocity) => callCore("startNote", noteNumber, velocity),
    stopNote: (noteNumber) => callCore("stopNote", noteNumber),
    stopAllNotes: () => callCore("stopAllNotes"),
    startSequence: (tempoBpm, lengthBeats, noteValues) =>
      callCore("startSequence", tempoBpm, lengthBeats, noteValues),
    stopSequence: () => callCore("stopSequence"),
    syncTransport: (positionSeconds) => callCore("syncTransport", positionSeconds, context.currentTime),
    getScopeSamples: () => getPlot("getScopeSamples"),
    getSpectrum: () => getPlot("getSpectrum"),
  };
}
