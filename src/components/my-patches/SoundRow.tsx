import { memo, type ReactNode } from "react";
import { View } from "react-native";

import type { Sound } from "@/src/stores/free-play/freePlayEditor";

import type { Preview, PreviewStatus } from "./usePreview";
import { LiveTrace } from "../synth/plots/LiveTrace";
import { PatchThumbnail, THUMBNAIL_DRAWING_SIZE, ThumbnailFrame } from "../synth/plots/PatchThumbnail";
import { Text } from "../ui/Text";
import { COLORS, type Palette } from "../ui/tokens";
import { Touchable } from "../ui/Touchable";

type SoundDetails = Sound & { soundId: string; subtitle: string; tag?: string; palette: Palette };

type PreviewButtonProps = SoundDetails &
  Pick<Preview, "startPreview" | "stopPreview"> & { status: PreviewStatus };

/** Its props keep their identity, so a preview or a keystroke renders only the rows that change. */
const PreviewButton = memo(function PreviewButton(props: PreviewButtonProps) {
  const { soundId, name, params, sequenceId, subtitle, tag, palette, status, startPreview, stopPreview } =
    props;
  const isPlaying = status === "playing";

  return (
    <Touchable
      label={[name, subtitle, tag, isPlaying && "Playing"].filter(Boolean).join(", ")}
      accessibilityHint={isPlaying ? "Stops the sound" : "Plays the sound"}
      onPress={() => (isPlaying ? stopPreview() : startPreview(soundId, { name, params, sequenceId }))}
      className="flex-1 flex-row items-center gap-3 py-3 pr-1"
    >
      {isPlaying ? (
        <ThumbnailFrame color={palette.shade}>
          <LiveTrace kind="scope" size={THUMBNAIL_DRAWING_SIZE} />
        </ThumbnailFrame>
      ) : (
        <PatchThumbnail patch={params} palette={palette} />
      )}
      <View className="flex-1 items-start">
        <Text variant="bodyBold" numberOfLines={2} color={status === "idle" ? COLORS.text : palette.base}>
          {name}
        </Text>
        <Text variant="small" color={COLORS.secondaryText}>
          {subtitle}
        </Text>
      </View>
      {tag !== undefined && (
        <View className="rounded-full px-2.5 py-0.5" style={{ backgroundColor: palette.tint }}>
          <Text variant="smallBold" color={palette.base}>
            {tag}
          </Text>
        </View>
      )}
    </Touchable>
  );
});

type SoundRowProps = SoundDetails & {
  preview: Preview;
  /** The first and last rows of a group round the corners of its card. */
  isFirst: boolean;
  isLast: boolean;
  trailing: ReactNode;
};

/** A tap plays the sound, and its thumbnail becomes an oscilloscope meanwhile. */
export function SoundRow({ preview, isFirst, isLast, trailing, ...details }: SoundRowProps) {
  return (
    <View
      className={`bg-surface pl-3 pr-1 ${isFirst ? "rounded-t-card" : ""} ${isLast ? "rounded-b-card" : ""}`}
    >
      {!isFirst && <View className="mr-2 h-px bg-divider" />}
      <View className="flex-row items-center">
        <PreviewButton
          {...details}
          status={preview.getStatus(details.soundId)}
          startPreview={preview.startPreview}
          stopPreview={preview.stopPreview}
        />
        {trailing}
      </View>
    </View>
  );
}
