import { Button } from "@/src/components/ui/Button";

import { BlockedView } from "./BlockedView";

export function SaveFailedView({ onRetry }: { onRetry: () => void }) {
  return (
    <BlockedView
      icon="floppy-disk"
      title="Not saved yet"
      message="You finished, but your phone couldn't store the result. Free up some space, then try again."
    >
      <Button label="Save again" variant="light" onPress={onRetry} />
    </BlockedView>
  );
}
