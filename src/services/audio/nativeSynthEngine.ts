import { AppState } from "react-native";

import { getNativeSynth } from "@/modules/synth/spec/NativeSynth";

import { createSynthEngine } from "./createSynthEngine";
import type { SynthEngine } from "./synthEngine";

/** Call it once: the engine lives as long as the app. */
export function createNativeSynthEngine(): SynthEngine {
  const nativeSynth = getNativeSynth();
  AppState.addEventListener("change", (appState) => {
    if (appState === "background") nativeSynth.suspendOutput();
  });
  return createSynthEngine(nativeSynth);
}
