import { View } from "react-native";

import { Entrance } from "@/src/components/ui/Entrance";
import type { IconName } from "@/src/components/ui/Icon";
import { IconCircle } from "@/src/components/ui/IconCircle";
import { usePalette } from "@/src/components/ui/palette";
import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";
import { Touchable } from "@/src/components/ui/Touchable";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { useIsCompactScreen } from "@/src/hooks/useIsCompactScreen";

type NoticeProps = {
  icon: IconName;
  title: string;
  message: string;
  /** The notice has a button when this is set. */
  actionLabel?: string;
  onAction?: () => void;
  className?: string;
};

/** A white card that is announced to screen readers and blocks nothing. */
export function Notice({ icon, title, message, actionLabel, onAction, className = "" }: NoticeProps) {
  const palette = usePalette();
  const isCompactScreen = useIsCompactScreen();
  useAnnouncement(`${title}. ${message}`);

  return (
    <Entrance fromScale={0.96}>
      <View
        className={`flex-row items-center rounded-card bg-surface px-3 ${isCompactScreen ? "gap-2 py-2" : "gap-3 py-3"} ${className}`}
      >
        <IconCircle icon={icon} size={isCompactScreen ? 32 : 40} />
        <View accessible role="alert" className="flex-1">
          <Text variant="bodyBold">{title}</Text>
          <Text variant="small" color={COLORS.secondaryText}>
            {message}
          </Text>
        </View>
        {actionLabel !== undefined && (
          <Touchable
            label={actionLabel}
            onPress={() => onAction?.()}
            className="min-h-11 justify-center rounded-full px-4"
            style={{ backgroundColor: palette.base }}
          >
            <Text variant="smallBold" color={COLORS.white}>
              {actionLabel}
            </Text>
          </Touchable>
        )}
      </View>
    </Entrance>
  );
}
