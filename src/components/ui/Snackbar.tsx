import { View } from "react-native";

import { useAnnouncement } from "@/src/hooks/useAnnouncement";

import { Entrance } from "./Entrance";
import { Text } from "./Text";
import { COLORS } from "./tokens";
import { Touchable } from "./Touchable";

type SnackbarProps = { message: string; actionLabel: string; onAction: () => void };

export function Snackbar({ message, actionLabel, onAction }: SnackbarProps) {
  useAnnouncement(message);

  return (
    <Entrance fromOffsetY={16}>
      <View className="flex-row items-center rounded-2xl bg-darkPanel py-1 pl-4">
        <Text role="alert" color={COLORS.white} className="flex-1 py-2">
          {message}
        </Text>
        <Touchable label={actionLabel} onPress={() => onAction()} className="min-h-11 justify-center px-4">
          <Text variant="bodyBold" color={COLORS.accent}>
            {actionLabel}
          </Text>
        </Touchable>
      </View>
    </Entrance>
  );
}
