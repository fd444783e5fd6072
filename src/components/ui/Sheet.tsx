import { useEffect, type ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { useOpenSheetRegistration } from "./openSheets";
import { PaletteContext, usePalette } from "./palette";
import { Text } from "./Text";
import { BRAND_PALETTE, COLORS, CONTENT_MAX_WIDTH, DARK_PALETTE, MOTION_MS, SCREEN_PADDING } from "./tokens";

const SLIDE_DISTANCE = 480;
const DISMISS_DRAG_DISTANCE = 70;

export type SheetProps = {
  title: string;
  message?: string;
  /** A picture above the title. */
  illustration?: ReactNode;
  onClose: () => void;
  children?: ReactNode;
};

/**
 * A bottom sheet, open while it is mounted. iOS presents one modal at a time, so a flow of several steps keeps one
 * sheet mounted and changes its content.
 */
export function Sheet({ title, message, illustration, onClose, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const screenPalette = usePalette();
  const offsetY = useSharedValue(SLIDE_DISTANCE);
  useOpenSheetRegistration();

  useEffect(() => {
    offsetY.set(withTiming(0, { duration: MOTION_MS.normal, easing: Easing.out(Easing.cubic) }));
  }, [offsetY]);

  function dismissSheet() {
    offsetY.set(
      withTiming(SLIDE_DISTANCE, { duration: MOTION_MS.fast }, (isFinished) => {
        if (isFinished) scheduleOnRN(onClose);
      }),
    );
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DRAG_DISTANCE) dismissSheet();
      else offsetY.set(withTiming(0, { duration: MOTION_MS.fast }));
    });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - offsetY.get() / SLIDE_DISTANCE }));
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={dismissSheet}
    >
      {/* On Android a modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView style={styles.root}>
        <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
          <Pressable
            role="button"
            aria-label="Dismiss"
            onPress={dismissSheet}
            className="flex-1 bg-text/50"
          />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.container, { paddingTop: insets.top + SCREEN_PADDING }]}
        >
          <Animated.View style={[styles.panel, panelStyle]} onAccessibilityEscape={dismissSheet}>
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} className="h-8 items-center pt-2">
                <View className="h-1 w-10 rounded-full bg-divider" />
              </View>
            </GestureDetector>
            <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
              <View className="gap-3 px-5" style={{ paddingBottom: insets.bottom + SCREEN_PADDING }}>
                {illustration !== undefined && <View className="items-center">{illustration}</View>}
                <Text variant="heading" role="heading" className="text-center">
                  {title}
                </Text>
                {message !== undefined && <Text className="mb-1 text-center">{message}</Text>}
                <PaletteContext value={screenPalette === DARK_PALETTE ? BRAND_PALETTE : screenPalette}>
                  {children}
                </PaletteContext>
              </View>
            </ScrollView>
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  container: { flex: 1, alignItems: "center", justifyContent: "flex-end", pointerEvents: "box-none" },
  panel: {
    flexShrink: 1,
    width: "100%",
    maxWidth: CONTENT_MAX_WIDTH,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    backgroundColor: COLORS.surface,
  },
});
