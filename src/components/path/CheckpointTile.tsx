import type { AccessState } from "@/domain/access/courseAccess";
import { XP_AMOUNTS } from "@/domain/progress/xp";
import { getCheckpointDrawing } from "@/src/components/ui/line-art/drawings";
import type { Act } from "@/src/data/course/course";

import { Tile } from "./Tile";
import { useCourseItemOpener } from "./useCourseItemOpener";

const REWARD_TEXT = `+${XP_AMOUNTS.checkpoint} XP`;

const DETAILS: Record<AccessState, string> = {
  proLocked: "With Pro",
  orderLocked: REWARD_TEXT,
  available: REWARD_TEXT,
  inProgress: REWARD_TEXT,
  complete: "Built by you",
};

type CheckpointTileProps = { act: Act; state: AccessState; isWide: boolean };

export function CheckpointTile({ act, state, isWide }: CheckpointTileProps) {
  const { openItem, blockerSheet } = useCourseItemOpener();

  return (
    <>
      <Tile
        overline="Checkpoint"
        title={act.checkpointName}
        detail={DETAILS[state]}
        drawing={getCheckpointDrawing(act.id)}
        state={state}
        isDark
        isWide={isWide}
        onPress={() => openItem({ kind: "checkpoint", actId: act.id })}
      />
      {blockerSheet}
    </>
  );
}
