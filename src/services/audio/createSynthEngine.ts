import { CONTROL_IDS } from "@/domain/synth/controls";

import type { SynthBinding } from "./synthBinding";
import { encodeControlValue, encodePatch, encodeSequenceNotes } from "./synthEncoding";
import type { SynthEngine } from "./synthEngine";

export function createSynthEngine(binding: SynthBinding): SynthEngine {
  return {
    startOutput: () => binding.startOutput(),
    stopOutput: () => binding.stopOutput(),
    setOutputGainDb: (gainDb) => binding.setOutputGainDb(gainDb),
    setPatch: (patch) => binding.setPatch(encodePatch(patch)),
    setParameter: (controlId, value) =>
      binding.setParameter(CONTROL_IDS.indexOf(controlId), encodeControlValue(controlId, value)),
    resetEffects: () => binding.resetEffects(),
    startNote: (noteNumber, velocity) => binding.startNote(noteNumber, velocity),
    stopNote: (noteNumber) => binding.stopNote(noteNumber),
    stopAllNotes: () => binding.stopAllNotes(),
    startSequence: ({ tempoBpm, lengthBeats, notes }) =>
      binding.startSequence(tempoBpm, lengthBeats, encodeSequenceNotes(notes)),
    stopSequence: () => binding.stopSequence(),
    syncTransport: (positionSeconds) => binding.syncTransport(positionSeconds),
    getScopeSamples: () => binding.getScopeSamples(),
    getSpectrum: () => binding.getSpectrum(),
  };
}
