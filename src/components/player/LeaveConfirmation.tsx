import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState } from "react";

import { Button } from "@/src/components/ui/Button";
import { Sheet } from "@/src/components/ui/Sheet";

export type LeaveConfirmationText = { title: string; message: string };

/** While it is mounted, every way out of the screen asks first, Android's back button included. */
export function LeaveConfirmation({ title, message }: LeaveConfirmationText) {
  const navigation = useNavigation();
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setLeaveAction(data.action));

  if (!leaveAction) return null;

  const closeSheet = () => setLeaveAction(null);
  const leaveScreen = () => {
    closeSheet();
    navigation.dispatch(leaveAction);
  };

  return (
    <Sheet title={title} message={message} onClose={closeSheet}>
      <Button label="Keep going" onPress={closeSheet} />
      <Button label="Leave" variant="link" onPress={leaveScreen} />
    </Sheet>
  );
}
