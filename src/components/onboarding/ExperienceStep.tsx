import { useState } from "react";
import { View } from "react-native";

import { EXPERIENCE_LEVELS, type ExperienceLevel } from "@/domain/sync/records";
import { Button } from "@/src/components/ui/Button";
import { sampleSine } from "@/src/components/ui/line-art/curves";
import type { Drawing } from "@/src/components/ui/line-art/drawing";
import { DRAWINGS } from "@/src/components/ui/line-art/drawings";
import { LineArt } from "@/src/components/ui/line-art/LineArt";
import { PageHeading } from "@/src/components/ui/PageHeading";
import { RadioCard } from "@/src/components/ui/RadioCard";
import { Screen } from "@/src/components/ui/Screen";
import { Text } from "@/src/components/ui/Text";
import { COLORS, getActPalette, type Palette } from "@/src/components/ui/tokens";
import { useScaledScreenSize } from "@/src/hooks/useScaledScreenSize";

import { OnboardingHeader } from "./OnboardingHeader";
import type { OnboardingStepProps } from "./onboardingRoutes";

type LevelOption = { title: string; description: string; drawing: Drawing; palette: Palette };

const LEVEL_OPTIONS: Record<ExperienceLevel, LevelOption> = {
  new: {
    title: "I'm new to synths",
    description: "Start from one simple wave. No music theory needed.",
    drawing: [(x) => sampleSine(3 * x)],
    palette: getActPalette(1),
  },
  producer: {
    title: "I already produce",
    description: "Learn to hear why a patch works. Skip to the questions when you like.",
    drawing: DRAWINGS.lead,
    palette: getActPalette(4),
  },
};

const ART_HEIGHTS = { regular: 80, large: 160 };

type LevelCardProps = { option: LevelOption; isSelected: boolean; onSelect: () => void };

function LevelCard({ option: { title, description, drawing, palette }, ...radioProps }: LevelCardProps) {
  const screenSize = useScaledScreenSize();
  const illustration = screenSize !== "compact" && (
    <View className="rounded-xl p-6" style={{ backgroundColor: palette.tint }}>
      <LineArt drawing={drawing} width={282} height={ART_HEIGHTS[screenSize]} color={palette.base} />
    </View>
  );

  return (
    <RadioCard label={`${title}. ${description}`} illustration={illustration} {...radioProps}>
      <View className="flex-1 gap-0.5">
        <Text variant="subheading">{title}</Text>
        <Text color={COLORS.secondaryText}>{description}</Text>
      </View>
    </RadioCard>
  );
}

export function ExperienceStep({ navigation }: OnboardingStepProps<"Experience">) {
  const [experienceLevel, setExperienceLevel] = useState<ExperienceLevel>("new");

  return (
    <Screen
      header={<OnboardingHeader stepNumber={1} />}
      footer={
        <Button label="Continue" onPress={() => navigation.navigate("Reminder", { experienceLevel })} />
      }
    >
      <PageHeading title="Where do you start?">You can change this later in Profile.</PageHeading>
      <View role="radiogroup" aria-label="Experience level" className="gap-3">
        {EXPERIENCE_LEVELS.map((level) => (
          <LevelCard
            key={level}
            option={LEVEL_OPTIONS[level]}
            isSelected={level === experienceLevel}
            onSelect={() => setExperienceLevel(level)}
          />
        ))}
      </View>
    </Screen>
  );
}
