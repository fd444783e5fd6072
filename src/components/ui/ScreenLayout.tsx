import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use, type ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { PaletteContext } from "./palette";
import { BRAND_PALETTE, COLORS, type Palette } from "./tokens";

/** Pads content and, on a tablet, centers it at a readable width. */
export const CONTENT_COLUMN_CLASSES = "w-full max-w-content self-center px-4";

export type ScreenLayoutProps = {
  children: ReactNode;
  palette?: Palette;
  /** Fills the screen with the palette's base color, as the lesson player does. */
  isFullBleed?: boolean;
  /** Stays above the content. */
  header?: ReactNode;
  /** Fills the area behind the status bar and the header. */
  headerColor?: string;
  /** Stays below the content and above the on-screen keyboard. */
  footer?: ReactNode;
  /**
   * `scroll` and `fixed` put the content in the padded column, which grows to fill the screen.
   * `bare` leaves padding and scrolling to the content, such as a virtualized list.
   */
  contentMode?: "scroll" | "fixed" | "bare";
};

export function ScreenLayout({
  children,
  palette = BRAND_PALETTE,
  isFullBleed = false,
  header,
  headerColor,
  footer,
  contentMode = "scroll",
}: ScreenLayoutProps) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  // Without a footer, the content scrolls behind the home indicator.
  const scrollInset = contentMode === "scroll" && !footer ? bottomInset : 0;
  const fixedInset = bottomInset - scrollInset;

  return (
    <PaletteContext value={palette}>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset.
        keyboardVerticalOffset={-fixedInset}
        style={{ flex: 1, backgroundColor: isFullBleed ? palette.base : COLORS.background }}
      >
        <View
          className="flex-1"
          style={{
            paddingBottom: fixedInset,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          }}
        >
          <View style={{ paddingTop: insets.top, backgroundColor: headerColor }}>
            {header ? <View className={`${CONTENT_COLUMN_CLASSES} py-2`}>{header}</View> : null}
          </View>
          {contentMode === "scroll" && (
            <ScrollView contentContainerClassName="grow" keyboardShouldPersistTaps="handled">
              <View
                className={`${CONTENT_COLUMN_CLASSES} grow gap-4 pb-4 ${header ? "" : "pt-4"}`}
                style={{ marginBottom: scrollInset }}
              >
                {children}
              </View>
            </ScrollView>
          )}
          {contentMode === "fixed" && (
            <View className={`${CONTENT_COLUMN_CLASSES} flex-1 gap-3`}>{children}</View>
          )}
          {contentMode === "bare" && <View className="flex-1">{children}</View>}
          {footer ? <View className={`${CONTENT_COLUMN_CLASSES} gap-2 pb-3 pt-2`}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </PaletteContext>
  );
}
