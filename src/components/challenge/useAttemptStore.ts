import { useEffect, useEffectEvent, useState } from "react";

import type { PatchMatchStep } from "@/domain/course/steps";
import { getControlValue } from "@/domain/synth/controls";
import type { PatchParams } from "@/domain/synth/patchParams";
import { createPatchStore, type PatchStore } from "@/src/stores/patchStore";

/** `draftPatch` can come from a release with another target, so only the step's own controls take its values. */
function createAttemptStore({ startPatch, controls }: PatchMatchStep, draftPatch = startPatch): PatchStore {
  // Each view subscribes to the store for its own sound, so the store needs no listener.
  const store = createPatchStore(startPatch, () => {});
  for (const controlId of controls)
    store.getState().setControl(controlId, getControlValue(draftPatch, controlId));
  return store;
}

/** Holds the learner's patch for the component's lifetime. `onEdit` runs once for a whole drag, at its end. */
export function useAttemptStore(
  step: PatchMatchStep,
  draftPatch?: PatchParams,
  onEdit?: (patch: PatchParams) => void,
): PatchStore {
  const [store] = useState(() => createAttemptStore(step, draftPatch));
  const reportEdit = useEffectEvent((patch: PatchParams) => onEdit?.(patch));
  useEffect(() => {
    return store.subscribe(({ patch, dragCount }) => {
      if (dragCount === 0) reportEdit(patch);
    });
  }, [store]);
  return store;
}
