import { View } from "react-native";

import type { WeekDay } from "@/domain/progress/streak";
import { formatWeekday } from "@/src/components/ui/dateFormatting";
import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";

function getDayLook({ isPassed, isToday }: WeekDay, isPast: boolean) {
  if (isPassed) return { status: "matched", circleClasses: "bg-streak" };
  if (isToday) return { status: "open today", circleClasses: "border-2 border-dashed border-streak" };
  if (isPast) return { status: "not matched", circleClasses: "bg-divider" };
  return { status: "still to come", circleClasses: "border-2 border-divider" };
}

export function WeekStrip({ week }: { week: WeekDay[] }) {
  const todayIndex = week.findIndex(({ isToday }) => isToday);
  return (
    <View className="flex-row gap-1.5">
      {week.map((day, dayIndex) => {
        const weekday = formatWeekday(day.date);
        const { status, circleClasses } = getDayLook(day, dayIndex < todayIndex);
        return (
          <View
            key={day.date}
            accessible
            role="img"
            aria-label={`${weekday}, ${status}`}
            className="flex-1 items-center gap-1"
          >
            <View className="w-full max-w-10">
              <View className={`aspect-square items-center justify-center rounded-full ${circleClasses}`}>
                {day.isPassed && <Icon name="check" size={14} color={COLORS.white} />}
              </View>
            </View>
            <Text
              variant={day.isToday ? "smallBold" : "small"}
              color={day.isToday ? COLORS.text : COLORS.secondaryText}
            >
              {weekday.charAt(0)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
