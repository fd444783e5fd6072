import type { NarrationStep } from "@/domain/course/steps";
import { estimateSpeechSeconds } from "@/domain/lesson/captions";
import { PlotSlot } from "@/src/components/player/PlotSlot";
import { SoundButton, SoundButtonGroup } from "@/src/components/player/SoundButton";
import { getSoundIcon, isSoundPlaying } from "@/src/components/player/soundStatus";
import { getStepPlotKind } from "@/src/components/player/stepPlot";
import { useSoundSwitch } from "@/src/components/player/useSoundSwitch";
import { useStepPlayback } from "@/src/components/player/useStepPlayback";
import { describeControl } from "@/src/components/questions/describeControl";
import { Plot } from "@/src/components/synth/plots/Plot";
import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";

import { TutorialLayout, type TutorialActions } from "./TutorialLayout";

/** Shows a sound while the narration explains it. Examples play in turn, and can then be tapped. */
export function NarrationStepView({ step, ...actions }: TutorialActions & { step: NarrationStep }) {
  const { examples, controls, narration = "" } = step;
  const stepPlayback = useStepPlayback(step);
  const sounds = useSoundSwitch<Pick<NarrationStep, "patch">>(stepPlayback, {
    initialSound: examples[0] ?? step,
    unheardSounds: examples,
    getPatch: ({ patch }) => patch,
    autoplaySeconds: estimateSpeechSeconds(narration) / Math.max(examples.length, 1),
  });
  const { patch } = sounds.selectedSound;

  return (
    <TutorialLayout step={step} overline="Hear it" stepPlayback={stepPlayback} {...actions}>
      <PlotSlot>
        <Plot kind={getStepPlotKind(step)} controlId={controls[0]} patch={patch} />
      </PlotSlot>
      {controls.length > 0 && (
        <Text variant="bodyBold" color={COLORS.white} isTabular className="text-center">
          {controls.map((controlId) => describeControl(patch, controlId)).join(" · ")}
        </Text>
      )}
      {examples.length > 0 && (
        <SoundButtonGroup label="Examples">
          {examples.map((example) => (
            <SoundButton
              key={example.label}
              text={example.label}
              icon={getSoundIcon(isSoundPlaying(sounds, example))}
              isSelected={example === sounds.selectedSound}
              onPress={() => sounds.selectSound(example)}
            />
          ))}
        </SoundButtonGroup>
      )}
    </TutorialLayout>
  );
}
