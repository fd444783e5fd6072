import { View } from "react-native";

import type { ControlId, PatchParams } from "@/domain/synth/patchParams";
import { getSoundIcon, getSoundStatusText } from "@/src/components/player/soundStatus";
import { StaticPlot } from "@/src/components/synth/plots/StaticPlot";
import { Entrance } from "@/src/components/ui/Entrance";
import { Icon } from "@/src/components/ui/Icon";
import { IconCircle } from "@/src/components/ui/IconCircle";
import { usePalette } from "@/src/components/ui/palette";
import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";
import { Touchable } from "@/src/components/ui/Touchable";
import { useIsCompactScreen } from "@/src/hooks/useIsCompactScreen";

import { describeControl } from "./describeControl";

const LARGE_LETTER_STYLE = { fontSize: 64, lineHeight: 72 };

type RevealedSound = { patch: PatchParams; controlIds: ControlId[]; isCorrect: boolean };

type LetterCardProps = {
  letter: string;
  isSelected: boolean;
  isPlaying: boolean;
  /** Set after the answer. Until then the card knows nothing about its sound. */
  revealed?: RevealedSound;
  onPress: () => void;
};

function describeSound({ patch, controlIds }: RevealedSound): string[] {
  return controlIds.map((controlId) => describeControl(patch, controlId));
}

function getLabel(letter: string, revealed: RevealedSound | undefined): string {
  if (!revealed) return `Sound ${letter}`;
  return `Sound ${letter}${revealed.isCorrect ? ", the right answer" : ""}: ${describeSound(revealed).join(", ")}`;
}

function HiddenFace({ letter, isSelected, isPlaying }: LetterCardProps) {
  const palette = usePalette();
  const isCompactScreen = useIsCompactScreen();
  const color = isSelected ? palette.shade : COLORS.white;

  return (
    <>
      <Text variant="display" color={color} style={!isCompactScreen && LARGE_LETTER_STYLE}>
        {letter}
      </Text>
      <IconCircle
        icon={getSoundIcon(isPlaying)}
        size={isCompactScreen ? 44 : 56}
        color={isSelected ? COLORS.white : palette.base}
        backgroundColor={isSelected ? palette.base : COLORS.white}
      />
      <Text color={color}>{getSoundStatusText(isPlaying)}</Text>
    </>
  );
}

function RevealedFace({ letter, isPlaying, revealed }: LetterCardProps & { revealed: RevealedSound }) {
  const palette = usePalette();
  const isCompactScreen = useIsCompactScreen();

  return (
    <>
      <View className="w-full flex-row items-center gap-2">
        <Text variant={isCompactScreen ? "title" : "display"} color={COLORS.white}>
          {letter}
        </Text>
        <View className="flex-1">
          {revealed.isCorrect && <Icon name="circle-check" size={20} color={COLORS.accent} />}
        </View>
        <IconCircle
          icon={getSoundIcon(isPlaying)}
          size={isCompactScreen ? 30 : 36}
          color={isPlaying ? palette.shade : COLORS.white}
          backgroundColor={isPlaying ? COLORS.white : palette.base}
        />
      </View>
      <Entrance fromScale={0.9} style={{ width: "100%" }}>
        <StaticPlot
          patch={revealed.patch}
          controlId={revealed.controlIds[0]}
          width={140}
          height={isCompactScreen ? 52 : 88}
        />
      </Entrance>
      <Text variant={isCompactScreen ? "smallBold" : "bodyBold"} color={COLORS.white} className="text-center">
        {describeSound(revealed).join("\n")}
      </Text>
    </>
  );
}

/** Sound A or sound B. */
export function LetterCard(props: LetterCardProps) {
  const { letter, isSelected, revealed, onPress } = props;
  const palette = usePalette();
  const fillColor = isSelected && !revealed ? COLORS.white : palette.shade;
  const isOutlined = revealed ? revealed.isCorrect : isSelected;

  return (
    <Touchable
      label={getLabel(letter, revealed)}
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="flex-1 items-center justify-around gap-1 rounded-3xl border-4 px-3 py-2"
      style={{ backgroundColor: fillColor, borderColor: isOutlined ? COLORS.accent : fillColor }}
    >
      {revealed ? <RevealedFace {...props} revealed={revealed} /> : <HiddenFace {...props} />}
    </Touchable>
  );
}
