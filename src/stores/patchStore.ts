import { createStore, type StoreApi } from "zustand/vanilla";

import { getControlValue, setControlValue } from "@/domain/synth/controls";
import { canSetControl } from "@/domain/synth/modulation";
import type { ControlId, ControlValue, PatchParams } from "@/domain/synth/patchParams";

/** A number that changes on every frame cannot be read, and each change of a text lays out the screen again. */
const LABEL_INTERVAL_MS = 100;

export type PatchState = {
  patch: PatchParams;
  /** The patch that texts show. During a drag it changes at most once in `LABEL_INTERVAL_MS`. */
  labelPatch: PatchParams;
  /** The control that changed last. */
  lastControlId: ControlId | null;
  /** The number of drags in progress. The changes of one drag are one edit. */
  dragCount: number;
  setControl(controlId: ControlId, value: ControlValue): void;
  /** Replaces the whole patch, without calling the control listener. */
  setPatch(patch: PatchParams): void;
  /** Restores the control's value in `startPatch`. */
  resetControl(controlId: ControlId): void;
  beginDrag(): void;
  endDrag(): void;
};

export type PatchStore = StoreApi<PatchState>;

export type ControlListener = (patch: PatchParams, controlId: ControlId) => void;

/**
 * Holds the patch of one editor. Each control subscribes to its own value, so a drag renders only that knob's
 * texts. `onControlChange` runs before any subscriber, so the engine never waits for a render.
 */
export function createPatchStore(startPatch: PatchParams, onControlChange: ControlListener): PatchStore {
  let labelTimer: ReturnType<typeof setTimeout> | undefined;

  function endLabelInterval() {
    clearTimeout(labelTimer);
    labelTimer = undefined;
  }

  return createStore<PatchState>()((set, get) => {
    function startLabelInterval() {
      labelTimer = setTimeout(() => {
        endLabelInterval();
        const { patch, labelPatch } = get();
        if (patch === labelPatch) return;
        set({ labelPatch: patch });
        startLabelInterval();
      }, LABEL_INTERVAL_MS);
    }

    return {
      patch: startPatch,
      labelPatch: startPatch,
      lastControlId: null,
      dragCount: 0,

      setControl(controlId, value) {
        const { patch: previousPatch, labelPatch, dragCount } = get();
        if (getControlValue(previousPatch, controlId) === value) return;
        if (!canSetControl(previousPatch, controlId)) return;

        const patch = setControlValue(previousPatch, controlId, value);
        onControlChange(patch, controlId);
        const isLabelDue = labelTimer === undefined;
        set({ patch, labelPatch: isLabelDue ? patch : labelPatch, lastControlId: controlId });
        if (isLabelDue && dragCount > 0) startLabelInterval();
      },

      setPatch: (patch) => set({ patch, labelPatch: patch }),
      resetControl: (controlId) => get().setControl(controlId, getControlValue(startPatch, controlId)),
      beginDrag: () => set({ dragCount: get().dragCount + 1 }),

      endDrag() {
        endLabelInterval();
        set(({ patch, dragCount }) => ({ labelPatch: patch, dragCount: dragCount - 1 }));
      },
    };
  });
}
