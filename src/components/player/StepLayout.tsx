import type { ReactNode, Ref } from "react";
import { ScrollView, View } from "react-native";

import { usePalette } from "@/src/components/ui/palette";
import { CONTENT_COLUMN_CLASSES } from "@/src/components/ui/ScreenLayout";
import { useIsCompactScreen } from "@/src/hooks/useIsCompactScreen";

type StepLayoutProps = {
  heading: ReactNode;
  /** Follows the heading, and stays in view while the content scrolls. */
  stickyContent?: ReactNode;
  children: ReactNode;
  /** A `StepFooter` or a `ResultPanel`. */
  footer: ReactNode;
  scrollRef?: Ref<ScrollView>;
};

export function StepLayout({ heading, stickyContent, children, footer, scrollRef }: StepLayoutProps) {
  const palette = usePalette();
  const gapClass = useIsCompactScreen() ? "gap-3" : "gap-4";

  return (
    <>
      <ScrollView ref={scrollRef} bounces={false} stickyHeaderIndices={[1]} contentContainerClassName="grow">
        <View className={CONTENT_COLUMN_CLASSES}>{heading}</View>
        <View style={{ backgroundColor: palette.base }}>
          {stickyContent ? (
            <View className={`${CONTENT_COLUMN_CLASSES} pb-2 pt-1`}>{stickyContent}</View>
          ) : null}
        </View>
        <View className={`${CONTENT_COLUMN_CLASSES} grow pb-2 pt-1.5 ${gapClass}`}>{children}</View>
      </ScrollView>
      {footer}
    </>
  );
}

export function StepFooter({ children }: { children: ReactNode }) {
  return <View className={`${CONTENT_COLUMN_CLASSES} gap-2.5 pb-3 pt-1.5`}>{children}</View>;
}
