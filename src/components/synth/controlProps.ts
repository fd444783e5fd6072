import type { ValueRange } from "@/domain/synth/modulation";
import type { ControlId } from "@/domain/synth/patchParams";
import type { PatchStore } from "@/src/stores/patchStore";

export const KNOB_DIAMETERS = { tiny: 50, small: 68, medium: 92, large: 152 } as const;

export type ControlSize = keyof typeof KNOB_DIAMETERS;

export type ControlProps = {
  store: PatchStore;
  controlId: ControlId;
  size?: ControlSize;
  /** Replaces the parameter table's label, where the context makes a shorter one clear. */
  label?: string;
  isHighlighted?: boolean;
  isDisabled?: boolean;
  /** Marks a region of a knob. */
  hint?: ValueRange;
  /** Limits a selector to these options. */
  optionValues?: readonly string[];
};
