import { useEffect, useRef, type ReactNode } from "react";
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
  /** Each new truthy value scrolls to the end, so that a footer that has grown does not cover the controls. */
  scrollTrigger?: number | boolean;
};

export function StepLayout({ heading, stickyContent, children, footer, scrollTrigger }: StepLayoutProps) {
  const palette = usePalette();
  const gapClass = useIsCompactScreen() ? "gap-3" : "gap-4";
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    if (!scrollTrigger) return;
    const frameId = requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
    return () => cancelAnimationFrame(frameId);
  }, [scrollTrigger]);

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
