import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/src/components/ui/Button";
import { Entrance } from "@/src/components/ui/Entrance";
import { Icon, type IconName } from "@/src/components/ui/Icon";
import { CONTENT_COLUMN_CLASSES } from "@/src/components/ui/ScreenLayout";
import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { useIsCompactScreen } from "@/src/hooks/useIsCompactScreen";

/** With large text on a short phone, the explanation scrolls so that the sounds stay within reach. */
const MAX_TEXT_HEIGHT_FRACTION = 0.36;

/** A consequence of the answer, such as a heart won back. */
export type ResultNote = { icon: IconName; text: string };

type ResultPanelProps = {
  isCorrect: boolean;
  title: string;
  explanation: string;
  note?: ResultNote;
  onContinue: () => void;
};

/** Explains an answer. It is not a modal, so the sounds above it can still be played. */
export function ResultPanel({ isCorrect, title, explanation, note, onContinue }: ResultPanelProps) {
  const { bottom: bottomInset } = useSafeAreaInsets();
  const maxTextHeight = useWindowDimensions().height * MAX_TEXT_HEIGHT_FRACTION;
  const isCompactScreen = useIsCompactScreen();
  const color = isCorrect ? COLORS.success : COLORS.error;
  useAnnouncement(
    `${isCorrect ? "Correct" : "Incorrect"}. ${title}. ${explanation} ${note?.text ?? ""}`.trim(),
  );

  return (
    <Entrance fromOffsetY={48} style={{ marginBottom: -bottomInset }}>
      <View className="mt-1 rounded-t-[28px] bg-surface" style={{ paddingBottom: bottomInset }}>
        <View className={`${CONTENT_COLUMN_CLASSES} pb-3 ${isCompactScreen ? "gap-2 pt-3.5" : "gap-3 pt-5"}`}>
          <ScrollView
            bounces={false}
            contentContainerClassName={isCompactScreen ? "gap-1" : "gap-2 px-1"}
            style={{ maxHeight: maxTextHeight }}
          >
            <View className="flex-row items-center gap-2">
              <Icon name={isCorrect ? "circle-check" : "circle-xmark"} size={22} color={color} />
              <Text variant="heading" role="heading" color={color} className="flex-1">
                {title}
              </Text>
            </View>
            <Text>{explanation}</Text>
            {note && (
              <View className="flex-row items-center gap-2">
                <Icon name={note.icon} size={12} color={COLORS.secondaryText} />
                <Text variant="small" color={COLORS.secondaryText} className="flex-1">
                  {note.text}
                </Text>
              </View>
            )}
          </ScrollView>
          <Button label={isCorrect ? "Continue" : "Got it"} onPress={onContinue} />
        </View>
      </View>
    </Entrance>
  );
}
