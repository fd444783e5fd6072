import { findSpokenLength } from "@/domain/lesson/captions";
import { usePalette } from "@/src/components/ui/palette";
import { Text, type TextVariant } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";
import { usePlaybackState } from "@/src/hooks/usePlayback";

/** While narration plays, the sentences that it has not reached are dimmer. */
export function Caption({ text, variant }: { text: string; variant: TextVariant }) {
  const palette = usePalette();
  const spokenLength = usePlaybackState(({ cue, cueFraction }) =>
    cue ? findSpokenLength(text, cueFraction) : text.length,
  );

  return (
    <Text variant={variant} color={COLORS.white}>
      {text.slice(0, spokenLength)}
      <Text variant={variant} color={palette.tint}>
        {text.slice(spokenLength)}
      </Text>
    </Text>
  );
}
