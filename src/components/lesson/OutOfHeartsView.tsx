import { useEffect, useState } from "react";

import { HeartsSheet } from "@/src/components/hearts/HeartsSheet";
import { BlockedView } from "@/src/components/player/BlockedView";
import { Button } from "@/src/components/ui/Button";
import { usePlayback } from "@/src/hooks/usePlayback";

/** The lesson carries on by itself as soon as the learner has a heart again. */
export function OutOfHeartsView() {
  const { stopSequence } = usePlayback();
  const [isSheetOpen, setIsSheetOpen] = useState(true);

  useEffect(() => stopSequence(), [stopSequence]);

  return (
    <BlockedView
      icon="heart-crack"
      title="Lesson paused"
      message="Your place is saved. You only need one heart."
    >
      <Button label="Get a heart" variant="light" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <HeartsSheet onClose={() => setIsSheetOpen(false)} />}
    </BlockedView>
  );
}
