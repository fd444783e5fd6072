import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState } from "react";

import { Button } from "@/src/components/ui/Button";
import { Sheet } from "@/src/components/ui/Sheet";

export type LeaveConfirmationProps = {
  title: string;
  message: string;
  /** When it is set, the learner can also leave without their changes. */
  onDiscard?: () => void;
};

/** While it is mounted, every way out of the screen asks first, Android's back button included. */
export function LeaveConfirmation({ title, message, onDiscard }: LeaveConfirmationProps) {
  const navigation = useNavigation();
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setLeaveAction(data.action));

  if (!leaveAction) return null;

  const closeSheet = () => setLeaveAction(null);
  const leaveScreen = () => {
    closeSheet();
    navigation.dispatch(leaveAction);
  };
  const discardChanges = () => {
    onDiscard?.();
    leaveScreen();
  };

  return (
    <Sheet title={title} message={message} onClose={closeSheet}>
      <Button label="Keep going" onPress={closeSheet} />
      <Button label="Leave" variant={onDiscard ? "secondary" : "link"} onPress={leaveScreen} />
      {onDiscard && <Button label="Discard my changes" variant="link" onPress={discardChanges} />}
    </Sheet>
  );
}
