import { useState } from "react";
import { View } from "react-native";

import type { AbChoiceStep } from "@/domain/course/steps";
import { shuffleAbChoice } from "@/domain/lesson/abChoice";
import { useSubmitAnswer, type AnswerProps } from "@/src/components/player/answers";
import { ResultPanel } from "@/src/components/player/ResultPanel";
import { isSoundPlaying } from "@/src/components/player/soundStatus";
import { StepHeading } from "@/src/components/player/StepHeading";
import { StepFooter, StepLayout } from "@/src/components/player/StepLayout";
import { TransportChips } from "@/src/components/player/TransportChips";
import { useSoundSwitch } from "@/src/components/player/useSoundSwitch";
import { useStepPlayback } from "@/src/components/player/useStepPlayback";
import { Button } from "@/src/components/ui/Button";

import { LetterCard } from "./LetterCard";

type Letter = AbChoiceStep["correct"];
const LETTERS: readonly Letter[] = ["A", "B"];

export function AbChoiceQuestion({
  overline = "Listen",
  note,
  onAnswer,
  onContinue,
  ...props
}: AnswerProps & { step: AbChoiceStep }) {
  const [step] = useState(() => shuffleAbChoice(props.step, Math.random));
  const [answerLetter, setAnswerLetter] = useState<Letter | null>(null);
  const submitAnswer = useSubmitAnswer(onAnswer);
  const getPatch = (letter: Letter) => (letter === "A" ? step.patchA : step.patchB);
  const stepPlayback = useStepPlayback(step);
  const sounds = useSoundSwitch(stepPlayback, { initialSound: "A", unheardSounds: LETTERS, getPatch });

  const isAnswered = answerLetter !== null;
  const isCorrect = answerLetter === step.correct;
  const hasHeardBoth = sounds.unheardSounds.length === 0;

  function chooseSelectedSound() {
    setAnswerLetter(sounds.selectedSound);
    submitAnswer({ isCorrect: sounds.selectedSound === step.correct, tryNumber: 1 });
  }

  const footer = isAnswered ? (
    <ResultPanel
      isCorrect={isCorrect}
      title={isCorrect ? `Yes, it's ${step.correct}` : `It was ${step.correct}`}
      explanation={step.explanation}
      note={note}
      onContinue={onContinue}
    />
  ) : (
    <StepFooter>
      <Button
        label={hasHeardBoth ? `Choose ${sounds.selectedSound}` : "Listen to both"}
        variant="light"
        isDisabled={!hasHeardBoth}
        onPress={chooseSelectedSound}
      />
    </StepFooter>
  );

  return (
    <StepLayout
      heading={
        <StepHeading step={step} overline={overline} caption={isAnswered ? undefined : step.narration} />
      }
      footer={footer}
    >
      <View className="grow justify-center">
        <View role="radiogroup" aria-label="Sounds" className="max-h-[340px] grow flex-row gap-3">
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
    </StepLayout>
  );
}
