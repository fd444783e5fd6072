import { View } from "react-native";

import { getModuleDrawing } from "@/src/components/ui/line-art/drawings";
import { LineArt } from "@/src/components/ui/line-art/LineArt";
import { usePalette } from "@/src/components/ui/palette";
import { CONTENT_COLUMN_CLASSES } from "@/src/components/ui/ScreenLayout";
import { Text } from "@/src/components/ui/Text";
import { getAct, type CourseModule } from "@/src/data/course/course";
import { useIsCompactScreen } from "@/src/hooks/useIsCompactScreen";

export function ModuleHeader({ courseModule }: { courseModule: CourseModule }) {
  const { id, actId, title, summary } = courseModule;
  const palette = usePalette();
  const isCompact = useIsCompactScreen();

  return (
    <View className="rounded-b-[28px]" style={{ backgroundColor: palette.tint }}>
      <View className={`${CONTENT_COLUMN_CLASSES} pb-5`}>
        <LineArt
          drawing={getModuleDrawing(id)}
          width={358}
          height={isCompact ? 56 : 96}
          color={palette.base}
          strokeWidth={4}
        />
        <Text variant="overline" color={palette.base} className="mt-5">
          {getAct(actId).title} · Module {id}
        </Text>
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text className="mt-1">{summary}</Text>
      </View>
    </View>
  );
}
