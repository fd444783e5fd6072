import { useLayoutEffect, useState } from "react";

import type { PatchParams } from "@/domain/synth/patchParams";
import { createPatchStore, type ControlListener, type PatchStore } from "@/src/stores/patchStore";

function createConnection(startPatch: PatchParams, initialListener: ControlListener) {
  let listener = initialListener;
  return {
    store: createPatchStore(startPatch, (patch, controlId) => listener(patch, controlId)),
    setListener(nextListener: ControlListener) {
      listener = nextListener;
    },
  };
}

/** Creates one store for the component's lifetime. It calls the `onControlChange` of the latest render. */
export function usePatchStore(startPatch: PatchParams, onControlChange: ControlListener): PatchStore {
  const [{ store, setListener }] = useState(() => createConnection(startPatch, onControlChange));
  useLayoutEffect(() => setListener(onControlChange));
  return store;
}
