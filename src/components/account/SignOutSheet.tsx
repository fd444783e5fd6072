import { useState } from "react";
import { useStore } from "zustand";

import { Notice } from "@/src/components/playback/Notice";
import { Button } from "@/src/components/ui/Button";
import { formatCount } from "@/src/components/ui/formatting";
import { IconCircle } from "@/src/components/ui/IconCircle";
import { Sheet } from "@/src/components/ui/Sheet";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { useFreePlayEditor } from "@/src/hooks/useFreePlayEditor";
import { useRequest } from "@/src/hooks/useRequest";
import { useSessionActions } from "@/src/hooks/useSession";
import { selectIsEdited } from "@/src/stores/free-play/freePlayEditor";

/** Asks a second time when signing out would discard changes that did not sync. */
export function SignOutSheet({ onClose }: { onClose: () => void }) {
  const { signOut } = useSessionActions();
  const hasUnsavedEdit = useStore(useFreePlayEditor().store, selectIsEdited);
  const [unsyncedCount, setUnsyncedCount] = useState(0);
  const warning = `${formatCount(unsyncedCount, "change hasn't", "changes haven't")} synced`;
  useAnnouncement(unsyncedCount > 0 ? warning : undefined);

  const { mutate: requestSignOut, isPending } = useRequest(async (options: { discardUnsynced: boolean }) => {
    const result = await signOut(options);
    // The sheet would cover the notice of a failed write.
    if (result === null) onClose();
    else if (result.outcome === "unsynced") setUnsyncedCount(result.unsyncedCount);
  });

  if (unsyncedCount === 0) {
    return (
      <Sheet
        title="Sign out?"
        message="We'll sync first, then remove your progress from this phone. It comes back when you sign in."
        illustration={<IconCircle icon="right-from-bracket" size={56} />}
        onClose={onClose}
      >
        {hasUnsavedEdit && (
          <Notice
            icon="sliders"
            title="Free Play has an unsaved edit"
            message="Save it first, or it will be lost."
          />
        )}
        <Button
          label="Sync and sign out"
          isBusy={isPending}
          onPress={() => requestSignOut({ discardUnsynced: false })}
        />
        <Button label="Cancel" variant="link" isDisabled={isPending} onPress={onClose} />
      </Sheet>
    );
  }

  // The safe button comes first, so that a double tap on "Sync and sign out" discards nothing.
  return (
    <Sheet
      title={warning}
      message="What hasn't synced exists only on this phone. If you sign out now, it's gone for good."
      illustration={<IconCircle icon="cloud-arrow-up" size={56} />}
      onClose={onClose}
    >
      <Button label="Stay signed in" isDisabled={isPending} onPress={onClose} />
      <Button
        label="Discard and sign out"
        variant="destructive"
        isBusy={isPending}
        onPress={() => requestSignOut({ discardUnsynced: true })}
      />
    </Sheet>
  );
}
