import { getKnobPosition, getKnobValue } from "@/domain/synth/knobPositions";
import type { ControlId, Envelope } from "@/domain/synth/patchParams";
import type { Size } from "@/src/hooks/useLayoutSize";
import type { PatchStore } from "@/src/stores/patchStore";

import { getEnvelopePoints, type EnvelopeId, STAGE_WIDTH_RANGE } from "../../synth/plots/envelopeLayout";

/** Leaves room for a handle at each edge of the graph. */
export const GRAPH_INSET = 9;

export type TimedStage = "a" | "d" | "r";

/** `x` and `y` are in points. */
type Handle = { stage: TimedStage; x: number; y: number };

export function getHandles(envelope: Envelope, { width, height }: Size): Handle[] {
  return getEnvelopePoints(envelope).map(({ stage, x, level }) => ({
    stage,
    x: GRAPH_INSET + x * (width - 2 * GRAPH_INSET),
    y: GRAPH_INSET + (1 - level) * (height - 2 * GRAPH_INSET),
  }));
}

/** A touch anywhere on the graph takes the nearest handle, so the finger need not cover it. */
export function createEnvelopeDrag(store: PatchStore, envelopeId: EnvelopeId, size: Size) {
  let startPatch = store.getState().patch;
  let stage: TimedStage = "a";

  function offsetKnob(controlId: ControlId, positionOffset: number) {
    const position = getKnobPosition(startPatch, controlId) + positionOffset;
    store.getState().setControl(controlId, getKnobValue(startPatch, controlId, position));
  }

  return {
    getStage: () => stage,

    selectNearestHandle(x: number, y: number) {
      const getDistance = (handle: Handle) => Math.hypot(handle.x - x, handle.y - y);
      startPatch = store.getState().patch;
      stage = getHandles(startPatch[envelopeId], size).reduce((nearest, handle) =>
        getDistance(handle) < getDistance(nearest) ? handle : nearest,
      ).stage;
    },

    /** The decay's handle also sets the sustain level. */
    moveHandle(translationX: number, translationY: number) {
      offsetKnob(
        `${envelopeId}.${stage}`,
        translationX / ((size.width - 2 * GRAPH_INSET) * STAGE_WIDTH_RANGE),
      );
      if (stage === "d") offsetKnob(`${envelopeId}.s`, -translationY / (size.height - 2 * GRAPH_INSET));
    },
  };
}
