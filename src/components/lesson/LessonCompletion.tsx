import { StackActions, useNavigation } from "@react-navigation/native";

import type { Lesson } from "@/domain/course/steps";
import { getFeaturedPatch } from "@/domain/lesson/featuredPatch";
import { CompletionView } from "@/src/components/completion/CompletionView";
import { useOpenInFreePlay } from "@/src/components/free-play/useOpenInFreePlay";
import { getModuleDrawing } from "@/src/components/ui/line-art/drawings";
import type { Palette } from "@/src/components/ui/tokens";
import type { Reward } from "@/src/stores/progress/rewards";

type LessonCompletionProps = { lesson: Lesson; palette: Palette; reward: Reward };

export function LessonCompletion({ lesson, palette, reward }: LessonCompletionProps) {
  const { moduleId, title, outcome, steps } = lesson;
  const navigation = useNavigation();
  const { openPatch, confirmationSheet } = useOpenInFreePlay();
  const isPerfect = reward.xpLines.some(({ reason }) => reason === "perfectLesson");

  return (
    <>
      <CompletionView
        palette={palette}
        drawing={getModuleDrawing(moduleId)}
        title={isPerfect ? "Perfect lesson" : "Nice listening"}
        message={outcome}
        reward={reward}
        primaryAction={{
          label: "Continue",
          onPress: () => navigation.dispatch(StackActions.popTo("Module", { moduleId })),
        }}
        secondaryAction={{
          label: "Open this sound in Free Play",
          onPress: () => openPatch({ name: title, params: getFeaturedPatch(steps) }),
        }}
      />
      {confirmationSheet}
    </>
  );
}
