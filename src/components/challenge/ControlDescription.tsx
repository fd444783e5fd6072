import { useState } from "react";
import { useStore } from "zustand";

import { getControlDefinition } from "@/domain/synth/controls";
import type { ControlId } from "@/domain/synth/patchParams";
import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";

import type { Challenge } from "./useMatchSounds";

type ControlDescriptionProps = Pick<Challenge, "store"> & { initialControlId?: ControlId };

/** Explains `initialControlId`, then each control that moves. It reserves two lines, so that no knob shifts under a finger. */
export function ControlDescription({ store, initialControlId }: ControlDescriptionProps) {
  const [initialPatch] = useState(store.getState().patch);
  const controlId = useStore(store, ({ patch, lastControlId }) =>
    patch === initialPatch ? initialControlId : lastControlId,
  );
  if (!controlId) return null;
  const { name, description } = getControlDefinition(controlId);

  return (
    <Text variant="small" color={COLORS.white} className="min-h-9 text-center">
      <Text variant="smallBold" color={COLORS.white}>
        {name}:
      </Text>{" "}
      {description}
    </Text>
  );
}
