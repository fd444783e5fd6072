import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CONTENT_COLUMN_CLASSES } from "@/src/components/ui/ScreenLayout";
import { Snackbar } from "@/src/components/ui/Snackbar";
import { useWriteFailure } from "@/src/hooks/useWriteFailure";

/** Floats over every screen until it is dismissed. */
export function WriteFailureNotice() {
  const insets = useSafeAreaInsets();
  const { message, dismissWriteFailure } = useWriteFailure();
  if (message === null) return null;

  return (
    <View style={[styles.overlay, { top: insets.top }]}>
      <View className={`${CONTENT_COLUMN_CLASSES} pt-2`}>
        <Snackbar message={message} actionLabel="OK" onAction={dismissWriteFailure} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", left: 0, right: 0, pointerEvents: "box-none" },
});
