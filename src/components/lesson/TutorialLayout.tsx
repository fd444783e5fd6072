import type { ReactNode } from "react";

import type { Step } from "@/domain/course/steps";
import { StepHeading } from "@/src/components/player/StepHeading";
import { StepKeyboard } from "@/src/components/player/StepKeyboard";
import { StepFooter, StepLayout } from "@/src/components/player/StepLayout";
import { TransportBar, TransportChips } from "@/src/components/player/TransportChips";
import type { StepPlayback } from "@/src/components/player/useStepPlayback";
import { Button } from "@/src/components/ui/Button";
import { useScaledScreenSize } from "@/src/hooks/useScaledScreenSize";

export type TutorialActions = {
  onContinue: () => void;
  /** Set for a learner who may skip to the questions. */
  onSkip?: () => void;
};

type TutorialLayoutProps = TutorialActions & {
  step: Step;
  overline: string;
  stepPlayback: StepPlayback;
  children: ReactNode;
};

/** What narration steps and try steps share. */
export function TutorialLayout({
  step,
  overline,
  stepPlayback,
  onContinue,
  onSkip,
  children,
}: TutorialLayoutProps) {
  const isCompactScreen = useScaledScreenSize() === "compact";
  const skipLink = onSkip && (
    <Button label="Skip to the questions" variant="lightLink" className="-my-1.5" onPress={onSkip} />
  );

  const footer = (
    <StepFooter>
      <StepKeyboard stepPlayback={stepPlayback} />
      {isCompactScreen ? (
        <TransportBar stepPlayback={stepPlayback} hasKeyboard>
          <Button label="Continue" variant="light" className="grow" onPress={onContinue} />
        </TransportBar>
      ) : (
        <Button label="Continue" variant="light" onPress={onContinue} />
      )}
      {!isCompactScreen && skipLink}
    </StepFooter>
  );

  return (
    <StepLayout
      heading={<StepHeading step={step} overline={overline} caption={step.narration} />}
      footer={footer}
      scrollTrigger={stepPlayback.isKeyboardOn}
    >
      {children}
      {isCompactScreen ? skipLink : <TransportChips stepPlayback={stepPlayback} hasKeyboard />}
    </StepLayout>
  );
}
