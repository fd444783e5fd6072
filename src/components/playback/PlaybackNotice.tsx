import { useHeadphoneHint } from "@/src/hooks/useHeadphoneHint";
import { usePlayback, usePlaybackState } from "@/src/hooks/usePlayback";

import { Notice } from "./Notice";

/** Offers Resume after an interruption, a retry after a failed start, or the headphone hint. Otherwise it is empty. */
export function PlaybackNotice({ className }: { className?: string }) {
  const { resume } = usePlayback();
  const status = usePlaybackState((state) => state.status);
  const { isVisible: isHintVisible, dismissHint } = useHeadphoneHint();

  if (status === "interrupted") {
    return (
      <Notice
        icon="pause"
        title="Sound paused"
        message="Pick up where you left off."
        actionLabel="Resume"
        onAction={resume}
        className={className}
      />
    );
  }
  if (status === "failed") {
    return (
      <Notice
        icon="volume-xmark"
        title="Sound didn't start"
        message="A call or another app may be using it."
        actionLabel="Try again"
        onAction={resume}
        className={className}
      />
    );
  }
  if (!isHintVisible) return null;
  return (
    <Notice
      icon="headphones"
      title="Headphones help"
      message="The speaker works, too."
      actionLabel="OK"
      onAction={dismissHint}
      className={className}
    />
  );
}
