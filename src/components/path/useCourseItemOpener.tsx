import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import type { CourseItem } from "@/domain/access/courseAccess";
import { HeartsSheet } from "@/src/components/hearts/HeartsSheet";
import { ConfirmSheet } from "@/src/components/ui/ConfirmSheet";
import { IconCircle } from "@/src/components/ui/IconCircle";
import { useCourseAccess } from "@/src/hooks/useAccess";
import { useHearts } from "@/src/hooks/useProgress";
import type { PaywallDestination } from "@/src/navigation/routes";

import { describePrerequisite } from "./courseItemText";

function getPaywallDestination(item: CourseItem): PaywallDestination {
  return item.kind === "lesson"
    ? { name: "Module", params: { moduleId: item.moduleId } }
    : { name: "Checkpoint", params: { actId: item.actId } };
}

/** `openItem` starts a lesson or a checkpoint, or else shows what blocks it. The caller renders `blockerSheet`. */
export function useCourseItemOpener() {
  const navigation = useNavigation();
  const { nextItem, getLessonState, getCheckpointState } = useCourseAccess();
  const { isOutOfHearts } = useHearts();
  const [blocker, setBlocker] = useState<"hearts" | "order" | null>(null);
  const clearBlocker = () => setBlocker(null);

  function openItem(item: CourseItem) {
    const state = item.kind === "lesson" ? getLessonState(item.lessonId) : getCheckpointState(item.actId);
    clearBlocker();

    if (state === "proLocked") navigation.navigate("Paywall", { destination: getPaywallDestination(item) });
    else if (state === "orderLocked") setBlocker("order");
    else if (item.kind === "checkpoint") navigation.navigate("Checkpoint", { actId: item.actId });
    else if (isOutOfHearts) setBlocker("hearts");
    else navigation.navigate("Lesson", { lessonId: item.lessonId });
  }

  const blockerSheet = (
    <>
      {blocker === "hearts" && <HeartsSheet onClose={clearBlocker} />}
      {blocker === "order" && nextItem && (
        <ConfirmSheet
          title="One step at a time"
          message={describePrerequisite(nextItem)}
          illustration={<IconCircle icon="lock" size={56} />}
          confirmLabel="Take me there"
          cancelLabel="Not now"
          onConfirm={() => openItem(nextItem)}
          onClose={clearBlocker}
        />
      )}
    </>
  );

  return { openItem, blockerSheet };
}
