import type { ReactNode } from "react";
import { View } from "react-native";

import type { Sound } from "@/src/stores/free-play/freePlayEditor";

import type { Preview } from "./usePreview";
import { LiveTrace } from "../synth/plots/LiveTrace";
import { PatchDrawing, THUMBNAIL_DRAWING_SIZE, ThumbnailFrame } from "../synth/plots/PatchThumbnail";
import { Deferred } from "../ui/Deferred";
import { Text } from "../ui/Text";
import { COLORS, type Palette } from "../ui/tokens";
import { Touchable } from "../ui/Touchable";

/** What a list passes to each of its rows. */
export type ListRowProps = {
  preview: Preview;
  /** The first and last rows of a group round the corners of its card. */
  isFirst: boolean;
  isLast: boolean;
};

type SoundRowProps = ListRowProps & {
  soundId: string;
  name: string;
  /** Parsing a stored patch takes time, so the row first appears without it. */
  getSound: () => Sound;
  subtitle: string;
  tag?: string;
  palette: Palette;
  trailing: ReactNode;
};

function SoundDrawing({ getSound, palette }: Pick<SoundRowProps, "getSound" | "palette">) {
  return <PatchDrawing patch={getSound().params} color={palette.base} />;
}

/** A tap plays the sound, and its thumbnail becomes an oscilloscope meanwhile. */
export function SoundRow(props: SoundRowProps) {
  const { soundId, name, getSound, subtitle, tag, palette, preview, isFirst, isLast, trailing } = props;
  const { getStatus, startPreview, stopPreview } = preview;
  const status = getStatus(soundId);
  const isPlaying = status === "playing";

  return (
    <View
      className={`flex-row items-center bg-surface pl-3 pr-1 ${isFirst ? "rounded-t-card" : ""} ${isLast ? "rounded-b-card" : ""}`}
    >
      {!isFirst && <View className="absolute inset-x-3 top-0 h-px bg-divider" />}
      <Touchable
        label={[name, subtitle, tag, isPlaying && "Playing"].filter(Boolean).join(", ")}
        accessibilityHint={isPlaying ? "Stops the sound" : "Plays the sound"}
        onPress={() => (isPlaying ? stopPreview() : startPreview(soundId, getSound()))}
        className="flex-1 flex-row items-center gap-3 py-3 pr-1"
      >
        <ThumbnailFrame color={isPlaying ? palette.shade : palette.tint}>
          <Deferred>
            {isPlaying ? (
              <LiveTrace kind="scope" size={THUMBNAIL_DRAWING_SIZE} />
            ) : (
              <SoundDrawing getSound={getSound} palette={palette} />
            )}
          </Deferred>
        </ThumbnailFrame>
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
      {trailing}
    </View>
  );
}
