import { View } from "react-native";

import { useMaxLabelScale } from "@/src/components/synth/useMaxLabelScale";
import { Icon } from "@/src/components/ui/Icon";
import { IconButton } from "@/src/components/ui/IconButton";
import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";
import { Touchable } from "@/src/components/ui/Touchable";
import { useIsScreenReaderEnabled } from "@/src/hooks/useIsScreenReaderEnabled";
import { usePlayback, usePlaybackState } from "@/src/hooks/usePlayback";
import { useSetting, useUpdateSettings } from "@/src/hooks/useSettings";

/** Skips, replays and mutes a step's narration. Under a screen reader there is none to control. */
export function NarrationControls({ stepId }: { stepId: string }) {
  const { hasNarration, playNarration, stopNarration } = usePlayback();
  const isSpeaking = usePlaybackState(({ cue }) => cue !== null);
  const isMuted = useSetting("isNarrationMuted");
  const isVolumeZero = useSetting("narrationVolume") === 0;
  const updateSettings = useUpdateSettings();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const maxLabelScale = useMaxLabelScale();

  if (isScreenReaderEnabled || isVolumeZero || !hasNarration(stepId)) return null;

  return (
    <View className="-mr-3 flex-row items-center">
      {!isMuted && (
        <Touchable
          label={isSpeaking ? "Skip narration" : "Replay narration"}
          onPress={() => (isSpeaking ? stopNarration() : playNarration(stepId))}
          className="min-h-11 flex-row items-center gap-1.5 pl-3 pr-1"
        >
          <Icon name={isSpeaking ? "forward-step" : "rotate-left"} size={12} color={COLORS.white} />
          <Text variant="smallBold" color={COLORS.white} maxFontSizeMultiplier={maxLabelScale}>
            {isSpeaking ? "Skip narration" : "Replay"}
          </Text>
        </Touchable>
      )}
      <IconButton
        icon={isMuted ? "volume-xmark" : "volume-high"}
        label={isMuted ? "Unmute narration" : "Mute narration"}
        iconSize={16}
        color={COLORS.white}
        onPress={() => void updateSettings({ isNarrationMuted: !isMuted })}
      />
    </View>
  );
}
