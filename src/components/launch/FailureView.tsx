import { StatusBar } from "expo-status-bar";
import { View } from "react-native";

import { Button } from "@/src/components/ui/Button";
import { EmptyState } from "@/src/components/ui/EmptyState";
import { DRAWINGS } from "@/src/components/ui/line-art/drawings";
import { ScreenLayout } from "@/src/components/ui/ScreenLayout";

type FailureViewProps = { title: string; message: string; actionLabel: string; onAction: () => void };

/** Fills the window when the app cannot run. It needs neither the stores nor navigation. */
export function FailureView({ title, message, actionLabel, onAction }: FailureViewProps) {
  return (
    <ScreenLayout footer={<Button label={actionLabel} onPress={onAction} />}>
      <StatusBar style="dark" />
      <View className="grow justify-center">
        <EmptyState drawing={DRAWINGS.distortion} title={title} message={message} />
      </View>
    </ScreenLayout>
  );
}
