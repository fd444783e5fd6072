import { useStore } from "zustand";

import { canSetControl } from "@/domain/synth/modulation";
import { MAX_MATRIX_SLOTS, type ControlId } from "@/domain/synth/patchParams";
import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";
import type { PatchStore } from "@/src/stores/patchStore";

/** Says why some of `controlIds` are disabled, when they are. */
export function FullMatrixNote({ store, controlIds }: { store: PatchStore; controlIds: ControlId[] }) {
  const canSetAll = useStore(store, ({ patch }) =>
    controlIds.every((controlId) => canSetControl(patch, controlId)),
  );
  if (canSetAll) return null;

  return (
    <Text variant="small" role="alert" color={COLORS.white} className="text-center">
      A patch holds {MAX_MATRIX_SLOTS} routes. Double-tap one that you don&apos;t need to clear it.
    </Text>
  );
}
