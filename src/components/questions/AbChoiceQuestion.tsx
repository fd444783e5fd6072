import { useState } from "react";
import { View } from "react-native";

import type { AbChoiceStep } from "@/domain/course/steps";
import { shuffleAbChoice } from "@/domain/lesson/abChoice";
import { useSubmitAnswer, type AnswerProps } from "@/src/components/player/answers";
import { isSoundPlaying } from "@/src/components/player/soundStatus";
import { TransportChips } from "@/src/components/player/TransportChips";
import { useSoundSwitch, type SoundSwitch } from "@/src/components/player/useSoundSwitch";
import { useStepPlayback } from "@/src/components/player/useStepPlayback";
import { Button } from "@/src/components/ui/Button";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";

import { ChoiceLayout } from "./ChoiceLayout";
import { LetterCard } from "./LetterCard";

type Letter = AbChoiceStep["correct"];
const LETTERS: readonly Letter[] = ["A", "B"];

/** Leads through both sounds before it offers a choice. */
function AnswerButton({ sounds, onChoose }: { sounds: SoundSwitch<Letter>; onChoose: () => void }) {
  const { selectedSound, unheardSounds, selectSound } = sounds;
  const [unheardLetter] = unheardSounds;
  useAnnouncement(selectedSound === "B" && unheardSounds.includes("B") ? "Now playing: B" : undefined);

  if (unheardSounds.includes(selectedSound)) {
    return <Button label={`Listening to ${selectedSound}`} variant="shade" isDisabled onPress={onChoose} />;
  }
  if (unheardLetter) {
    return (
      <Button
        label={`Now hear ${unheardLetter}`}
        variant="shade"
        onPress={() => selectSound(unheardLetter)}
      />
    );
  }
  return <Button label={`Choose ${selectedSound}`} variant="light" onPress={onChoose} />;
}

export function AbChoiceQuestion({
  step: unshuffledStep,
  onAnswer,
  ...layoutProps
}: AnswerProps & { step: AbChoiceStep }) {
  const [step] = useState(() => shuffleAbChoice(unshuffledStep, Math.random));
  const [answerLetter, setAnswerLetter] = useState<Letter | null>(null);
  const submitAnswer = useSubmitAnswer(onAnswer);
  const getPatch = (letter: Letter) => (letter === "A" ? step.patchA : step.patchB);
  const stepPlayback = useStepPlayback(step);
  const sounds = useSoundSwitch<Letter>(stepPlayback, {
    initialSound: "A",
    unheardSounds: LETTERS,
    getPatch,
  });

  const isAnswered = answerLetter !== null;

  function chooseSelectedSound() {
    setAnswerLetter(sounds.selectedSound);
    submitAnswer({ isCorrect: sounds.selectedSound === step.correct, tryNumber: 1 });
  }

  return (
    <ChoiceLayout
      step={step}
      correctName={step.correct}
      isCorrect={answerLetter && answerLetter === step.correct}
      answerButton={<AnswerButton sounds={sounds} onChoose={chooseSelectedSound} />}
      {...layoutProps}
    >
      <View className="grow justify-center">
        <View
          role="radiogroup"
          aria-label="Sounds"
          className="max-h-[340px] grow flex-row gap-3 sm:max-h-[560px]"
        >
          {LETTERS.map((letter) => (
            <LetterCard
              key={letter}
              letter={letter}
              isSelected={letter === sounds.selectedSound}
              isPlaying={isSoundPlaying(sounds, letter)}
              revealed={
                isAnswered
                  ? { patch: getPatch(letter), controlIds: step.controls, isCorrect: letter === step.correct }
                  : undefined
              }
              onPress={() => sounds.selectSound(letter)}
            />
          ))}
        </View>
      </View>
      <TransportChips stepPlayback={stepPlayback} />
    </ChoiceLayout>
  );
}
