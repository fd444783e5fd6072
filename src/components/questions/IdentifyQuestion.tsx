import { useState } from "react";
import { View } from "react-native";

import type { IdentifyEffectStep, IdentifyOption } from "@/domain/course/steps";
import { shuffleItems } from "@/domain/random";
import { useSubmitAnswer, type AnswerProps } from "@/src/components/player/answers";
import { PlotSlot } from "@/src/components/player/PlotSlot";
import { SoundButton, SoundButtonGroup } from "@/src/components/player/SoundButton";
import { SoundSegments } from "@/src/components/player/SoundSegments";
import { getSoundIcon, isSoundPlaying } from "@/src/components/player/soundStatus";
import { getStepPlotKind } from "@/src/components/player/stepPlot";
import { TransportChips } from "@/src/components/player/TransportChips";
import { useSoundSwitch } from "@/src/components/player/useSoundSwitch";
import { useStepPlayback } from "@/src/components/player/useStepPlayback";
import { Plot } from "@/src/components/synth/plots/Plot";
import { Button } from "@/src/components/ui/Button";
import { usePlayback } from "@/src/hooks/usePlayback";

import { ChoiceLayout } from "./ChoiceLayout";
import { HiddenSoundCard } from "./HiddenSoundCard";

function getCorrectOption({ id, options, correct }: IdentifyEffectStep): IdentifyOption {
  const correctOption = options.find((option) => option.id === correct);
  if (!correctOption) throw new Error(`Step "${id}" has no option with id "${correct}"`);
  return correctOption;
}

function getVerdictProps(
  option: IdentifyOption,
  correctOption: IdentifyOption,
  pickedOption: IdentifyOption | null,
) {
  if (option === correctOption) {
    return {
      label: `${option.label}, the right answer`,
      verdictIcon: "circle-check",
      isOutlined: true,
    } as const;
  }
  return option === pickedOption
    ? ({ label: `${option.label}, your answer`, verdictIcon: "circle-xmark" } as const)
    : {};
}

/** Plays a hidden sound, after its reference if it has one, and asks for its name. After the answer, every option can be heard. */
export function IdentifyQuestion({
  step: unshuffledStep,
  onAnswer,
  ...layoutProps
}: AnswerProps & { step: IdentifyEffectStep }) {
  const [step] = useState(() => ({
    ...unshuffledStep,
    options: shuffleItems(unshuffledStep.options, Math.random),
  }));
  const [reference] = useState(() => step.referencePatch && { patch: step.referencePatch });
  const [pickedOption, setPickedOption] = useState<IdentifyOption | null>(null);
  const [isAnswered, setIsAnswered] = useState(false);
  const submitAnswer = useSubmitAnswer(onAnswer);
  const correctOption = getCorrectOption(step);
  const { stopSequence } = usePlayback();
  const stepPlayback = useStepPlayback(step);
  const sounds = useSoundSwitch<Pick<IdentifyOption, "patch">>(stepPlayback, {
    initialSound: reference ?? correctOption,
    unheardSounds: reference ? [reference, correctOption] : [correctOption],
    getPatch: ({ patch }) => patch,
  });

  const isCorrect = pickedOption === correctOption;
  const isHeard = sounds.unheardSounds.length === 0;
  const pickLabel = pickedOption ? `Choose ${pickedOption.label}` : "Pick an answer";

  function choosePickedOption() {
    setIsAnswered(true);
    submitAnswer({ isCorrect, tryNumber: 1 });
  }

  function renderOption(option: IdentifyOption) {
    if (!isAnswered) {
      return (
        <SoundButton
          key={option.id}
          text={option.label}
          isSelected={option === pickedOption}
          onPress={() => setPickedOption(option)}
        />
      );
    }
    return (
      <SoundButton
        key={option.id}
        text={option.label}
        icon={getSoundIcon(isSoundPlaying(sounds, option))}
        isSelected={option === sounds.selectedSound}
        onPress={() => sounds.selectSound(option)}
        {...getVerdictProps(option, correctOption, pickedOption)}
      />
    );
  }

  return (
    <ChoiceLayout
      step={step}
      correctName={correctOption.label}
      isCorrect={isAnswered ? isCorrect : null}
      answerButton={
        <Button
          label={isHeard ? pickLabel : "Listen first"}
          variant="light"
          isDisabled={!isHeard || !pickedOption}
          onPress={choosePickedOption}
        />
      }
      stickyContent={
        reference && (
          <SoundSegments sounds={sounds} labeledSounds={{ Before: reference, After: correctOption }} />
        )
      }
      {...layoutProps}
    >
      <PlotSlot>
        {isAnswered ? (
          <Plot
            kind={getStepPlotKind(step)}
            controlId={step.controls[0]}
            patch={sounds.selectedSound.patch}
          />
        ) : (
          <HiddenSoundCard
            isPlaying={sounds.isPlaying}
            onPress={sounds.isPlaying ? stopSequence : stepPlayback.playSound}
          />
        )}
      </PlotSlot>
      <View className="grow justify-center">
        <SoundButtonGroup label="Answers">{step.options.map(renderOption)}</SoundButtonGroup>
      </View>
      <TransportChips stepPlayback={stepPlayback} />
    </ChoiceLayout>
  );
}
