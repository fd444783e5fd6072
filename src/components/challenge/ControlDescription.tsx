import { useStore } from "zustand";

import { getControlDefinition } from "@/domain/synth/controls";
import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";

import type { Challenge } from "./useMatchSounds";

/** Explains the control that was moved last. It reserves two lines, so that no knob shifts under a finger. */
export function ControlDescription({ step, store }: Pick<Challenge, "step" | "store">) {
  const controlId = useStore(store, ({ lastControlId }) => lastControlId ?? step.controls[0]);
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
