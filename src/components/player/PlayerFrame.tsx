import { useNavigation } from "@react-navigation/native";
import { useKeepAwake } from "expo-keep-awake";
import type { ReactNode } from "react";
import { View } from "react-native";

import { PlaybackNotice } from "@/src/components/playback/PlaybackNotice";
import { PlaybackProvider } from "@/src/components/playback/PlaybackProvider";
import { IconButton } from "@/src/components/ui/IconButton";
import { ProgressBar } from "@/src/components/ui/ProgressBar";
import { Screen } from "@/src/components/ui/Screen";
import { CONTENT_COLUMN_CLASSES } from "@/src/components/ui/ScreenLayout";
import { COLORS, type Palette } from "@/src/components/ui/tokens";
import type { PlaybackAssetIds } from "@/src/hooks/useScreenPlayback";

import { LeaveConfirmation, type LeaveConfirmationProps } from "./LeaveConfirmation";

type PlayerFrameProps = PlaybackAssetIds & {
  palette: Palette;
  /** In [0, 1]. */
  progressFraction: number;
  /** Ends the header: a `HeartCounter` or a `HeaderStatus`. */
  status?: ReactNode;
  /** Without it, the screen can be left at once. */
  leaveConfirmation?: LeaveConfirmationProps;
  /** One step's view. */
  children?: ReactNode;
};

/** The full-bleed screen around every lesson, challenge, review and drill. Its sound carries on between steps. */
export function PlayerFrame({
  palette,
  progressFraction,
  status,
  leaveConfirmation,
  children,
  ...assetIds
}: PlayerFrameProps) {
  const navigation = useNavigation();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <PlaybackProvider {...assetIds}>
      <Screen palette={palette} isFullBleed contentMode="bare">
        <View className={`${CONTENT_COLUMN_CLASSES} pt-1`}>
          <View className="-ml-3 flex-row items-center gap-1">
            <IconButton
              icon="xmark"
              label="Close"
              color={COLORS.white}
              iconSize={22}
              onPress={navigation.goBack}
            />
            <ProgressBar
              label="Progress"
              fraction={progressFraction}
              color={COLORS.white}
              trackColor={COLORS.translucentWhite}
              className="flex-1"
            />
            {status}
          </View>
          <PlaybackNotice className="mb-1" />
        </View>
        {children}
        {leaveConfirmation && <LeaveConfirmation {...leaveConfirmation} />}
      </Screen>
    </PlaybackProvider>
  );
}
