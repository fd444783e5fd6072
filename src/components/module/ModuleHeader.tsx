import { View } from "react-native";

import { getModuleDrawing } from "@/src/components/ui/line-art/drawings";
import { LineArt } from "@/src/components/ui/line-art/LineArt";
import { usePalette } from "@/src/components/ui/palette";
import { CONTENT_COLUMN_CLASSES } from "@/src/components/ui/ScreenLayout";
import { Text } from "@/src/components/ui/Text";
import { getAct, type CourseModule } from "@/src/data/course/course";
import { useScaledScreenSize } from "@/src/hooks/useScaledScreenSize";

const ART_HEIGHTS = { compact: 56, regular: 96, large: 210 };

/** On a tablet it takes the height that the lessons leave. */
export function ModuleHeader({ courseModule }: { courseModule: CourseModule }) {
  const { id, actId, title, summary } = courseModule;
  const palette = usePalette();
  const screenSize = useScaledScreenSize();
  const isLarge = screenSize === "large";

  return (
    <View
      className={`rounded-b-[28px] ${isLarge ? "grow justify-center" : ""}`}
      style={{ backgroundColor: palette.tint }}
    >
      <View className={`${CONTENT_COLUMN_CLASSES} pb-5`}>
        <LineArt
          drawing={getModuleDrawing(id)}
          width={358}
          height={ART_HEIGHTS[screenSize]}
          color={palette.base}
          strokeWidth={4}
        />
        <Text variant="overline" color={palette.base} className={isLarge ? "mt-12" : "mt-5"}>
          {getAct(actId).title} · Module {id}
        </Text>
        <Text variant={isLarge ? "display" : "title"} role="heading">
          {title}
        </Text>
        <Text variant={isLarge ? "large" : "body"} className="mt-1">
          {summary}
        </Text>
      </View>
    </View>
  );
}
