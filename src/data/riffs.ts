import type { PatchParams } from "@/domain/synth/patchParams";
import type { Sequence } from "@/domain/synth/sequence";

import { loadSequence } from "./course/loadContent";
import { SEQUENCE_FILES } from "./generated/contentFiles";

const SLOW_ATTACK_SECONDS = 0.15;
const HEAVY_SUB_LEVEL = 0.4;
const LOW_SUSTAIN_LEVEL = 0.25;

/** Returns the id of a sequence that suits the kind of sound: a pad, a bass, a lead, a pluck or keys. */
function chooseRiffId(patch: PatchParams): string {
  const isPolyphonic = patch.voice.mode === "poly";
  if (patch.ampEnv.a > SLOW_ATTACK_SECONDS) return isPolyphonic ? "act6-chords" : "act6-held";
  if (patch.sub.level >= HEAVY_SUB_LEVEL) return "act3-bass";
  if (!isPolyphonic) return "act5-lead";
  return patch.ampEnv.s < LOW_SUSTAIN_LEVEL ? "act2-pluck" : "act4-keys";
}

type RiffSource = { params: PatchParams; sequenceId?: string | null };

/** `sequenceId` can come from a draft that an earlier release stored, so the sequence may no longer exist. */
export function loadRiff({ params, sequenceId }: RiffSource): Sequence {
  return loadSequence(sequenceId && sequenceId in SEQUENCE_FILES.loaders ? sequenceId : chooseRiffId(params));
}
