import { createStore, type StoreApi } from "zustand/vanilla";

import { getControlValue, setControlValue } from "@/domain/synth/controls";
import { canSetControl } from "@/domain/synth/modulation";
import type { ControlId, ControlValue, PatchParams } from "@/domain/synth/patchParams";

export type PatchState = {
  patch: PatchParams;
  /** The control that changed last. */
  lastControlId: ControlId | null;
  /** The number of drags in progress. The changes of one drag are one edit. */
  dragCount: number;
  setControl(controlId: ControlId, value: ControlValue): void;
  /** Restores the control's value in `startPatch`. */
  resetControl(controlId: ControlId): void;
  beginDrag(): void;
  endDrag(): void;
};

export type PatchStore = StoreApi<PatchState>;

export type ControlListener = (patch: PatchParams, controlId: ControlId) => void;

/**
 * Holds the patch of one editor. Each control subscribes to its own value, so a drag renders only that knob and the
 * plot. `onControlChange` runs before any subscriber, so the engine never waits for a render.
 */
export function createPatchStore(startPatch: PatchParams, onControlChange: ControlListener): PatchStore {
  return createStore<PatchState>()((set, get) => ({
    patch: startPatch,
    lastControlId: null,
    dragCount: 0,

    setControl(controlId, value) {
      const previousPatch = get().patch;
      if (getControlValue(previousPatch, controlId) === value) return;
      if (!canSetControl(previousPatch, controlId)) return;

      const patch = setControlValue(previousPatch, controlId, value);
      onControlChange(patch, controlId);
      set({ patch, lastControlId: controlId });
    },

    resetControl: (controlId) => get().setControl(controlId, getControlValue(startPatch, controlId)),
    beginDrag: () => set({ dragCount: get().dragCount + 1 }),
    endDrag: () => set({ dragCount: get().dragCount - 1 }),
  }));
}
