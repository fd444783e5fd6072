import { useState } from "react";
import { View } from "react-native";

import { createPatch } from "@/domain/synth/patch";
import { PlaybackNotice } from "@/src/components/playback/PlaybackNotice";
import { PlaybackProvider } from "@/src/components/playback/PlaybackProvider";
import { Plot } from "@/src/components/synth/plots/Plot";
import { Button } from "@/src/components/ui/Button";
import { Chip } from "@/src/components/ui/Chip";
import { PageHeading } from "@/src/components/ui/PageHeading";
import { Screen } from "@/src/components/ui/Screen";
import { COLORS } from "@/src/components/ui/tokens";
import { loadSequence } from "@/src/data/course/loadContent";
import { useIsSequencePlaying, usePlayback } from "@/src/hooks/usePlayback";
import { useScaledScreenSize } from "@/src/hooks/useScaledScreenSize";
import { useSessionActions } from "@/src/hooks/useSession";

import { OnboardingHeader } from "./OnboardingHeader";
import type { OnboardingStepProps } from "./onboardingRoutes";
import { SoundHelpSheet } from "./SoundHelpSheet";

/** A softened saw, whose harmonics carry on a phone's speaker. */
const TEST_TONE_PATCH = createPatch({ filter: { cutoffHz: 2400 }, ampEnv: { a: 0.01, r: 0.3 } });
const TEST_TONE_SEQUENCE_ID = "act1-lead";
const PLOT_HEIGHTS = { compact: 150, regular: 260, large: 560 };

function SoundCheck({ onFinish }: { onFinish: () => void }) {
  const playback = usePlayback();
  const isPlaying = useIsSequencePlaying();
  const plotHeight = PLOT_HEIGHTS[useScaledScreenSize()];
  const [hasPlayed, setHasPlayed] = useState(false);
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  function playTone() {
    playback.setPatch(TEST_TONE_PATCH);
    playback.playSequence(loadSequence(TEST_TONE_SEQUENCE_ID));
    setHasPlayed(true);
  }

  function openHelp() {
    playTone();
    setIsHelpOpen(true);
  }

  const footer = hasPlayed ? (
    <>
      <Button label="I can hear it" variant="light" onPress={onFinish} />
      <Button label="I can't hear it" variant="lightLink" onPress={openHelp} />
    </>
  ) : (
    <>
      <Button label="Play the test tone" icon="play" variant="light" onPress={playTone} />
      <Button label="Skip the sound check" variant="lightLink" onPress={onFinish} />
    </>
  );

  return (
    <Screen isFullBleed header={<OnboardingHeader stepNumber={3} isFullBleed />} footer={footer}>
      <PageHeading title="Sound check" color={COLORS.white}>
        Meet your synth, and set a comfortable volume. Headphones help, but the speaker works too.
      </PageHeading>
      <PlaybackNotice />
      <View className="grow justify-center gap-3">
        <Plot kind={isPlaying ? "scope" : "wave"} patch={TEST_TONE_PATCH} height={plotHeight} />
        <View className="min-h-11 items-center">
          {isPlaying && <Chip text="Stop" icon="stop" onPress={() => playback.stopSequence()} />}
          {hasPlayed && !isPlaying && <Chip text="Play again" icon="play" onPress={playTone} />}
        </View>
      </View>
      {isHelpOpen && <SoundHelpSheet onClose={() => setIsHelpOpen(false)} onContinue={onFinish} />}
    </Screen>
  );
}

export function SoundCheckStep({ route }: OnboardingStepProps<"SoundCheck">) {
  const { updateProfile } = useSessionActions();
  const { experienceLevel } = route.params;

  return (
    <PlaybackProvider>
      <SoundCheck onFinish={() => updateProfile({ experienceLevel })} />
    </PlaybackProvider>
  );
}
