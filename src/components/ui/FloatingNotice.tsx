import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CONTENT_COLUMN_CLASSES } from "./ScreenLayout";
import { Snackbar } from "./Snackbar";

/** Floats over every screen until it is dismissed. Render it after the navigator. */
export function FloatingNotice({ message, onDismiss }: { message: string; onDismiss: () => void }) {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.overlay, { top: insets.top }]}>
      <View className={`${CONTENT_COLUMN_CLASSES} pt-2`}>
        <Snackbar message={message} actionLabel="OK" onAction={onDismiss} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", left: 0, right: 0, pointerEvents: "box-none" },
});
