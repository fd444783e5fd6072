import { View } from "react-native";

import type { Step } from "@/domain/course/steps";
import { useMaxLabelScale } from "@/src/components/synth/useMaxLabelScale";
import { Entrance } from "@/src/components/ui/Entrance";
import { usePalette } from "@/src/components/ui/palette";
import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { useScaledScreenSize } from "@/src/hooks/useScaledScreenSize";

import { Caption } from "./Caption";
import { NarrationControls } from "./NarrationControls";

const TITLE_VARIANTS = { compact: "heading", regular: "title", large: "display" } as const;

type StepHeadingProps = {
  step: Pick<Step, "id" | "title">;
  overline: string;
  caption?: string;
  /** Makes the caption smaller, to leave room for many controls. */
  isDense?: boolean;
};

export function StepHeading({ step, overline, caption, isDense = false }: StepHeadingProps) {
  const palette = usePalette();
  const screenSize = useScaledScreenSize();
  const maxLabelScale = useMaxLabelScale();
  const hasSmallCaption = screenSize === "compact" || (screenSize === "regular" && isDense);
  useAnnouncement(step.title);

  return (
    <Entrance fromOffsetY={8}>
      <View className="z-10 min-h-11 flex-row items-center">
        <Text
          variant="overline"
          color={palette.tint}
          maxFontSizeMultiplier={maxLabelScale}
          className="flex-1"
        >
          {overline}
        </Text>
        {caption !== undefined && <NarrationControls stepId={step.id} />}
      </View>
      <View className={screenSize === "compact" ? "-mt-2.5 gap-1 pb-1" : "-mt-2.5 gap-2 pb-2.5"}>
        <Text variant={TITLE_VARIANTS[screenSize]} role="heading" color={COLORS.white}>
          {step.title}
        </Text>
        {caption !== undefined && <Caption text={caption} variant={hasSmallCaption ? "body" : "large"} />}
      </View>
    </Entrance>
  );
}
