import { View } from "react-native";

import { Icon, type IconName } from "@/src/components/ui/Icon";
import { IconButton } from "@/src/components/ui/IconButton";
import { Slider } from "@/src/components/ui/Slider";
import { Text } from "@/src/components/ui/Text";
import { BRAND_PALETTE, COLORS } from "@/src/components/ui/tokens";
import { useIsCompactScreen } from "@/src/hooks/useIsCompactScreen";

import { convertMinutesToTime, convertTimeToMinutes, formatReminderTime } from "./reminderTime";

const STEP_MINUTES = 15;
const DAY_MINUTES = 24 * 60;
/** One for every six hours, from midnight to midnight. */
const SCALE_ICONS: IconName[] = ["moon", "mug-hot", "cloud-sun", "couch", "bed"];
const STEP_BUTTON_PROPS = { iconSize: 16, color: BRAND_PALETTE.base, backgroundColor: BRAND_PALETTE.tint };

/** `time` is a local "HH:mm". */
export function TimePicker({ time, onChange }: { time: string; onChange: (time: string) => void }) {
  const isCompactScreen = useIsCompactScreen();
  const minuteOfDay = convertTimeToMinutes(time);
  const timeText = formatReminderTime(time);

  function changeMinuteOfDay(minutes: number) {
    onChange(convertMinutesToTime((minutes + DAY_MINUTES) % DAY_MINUTES));
  }

  return (
    <View className="gap-1 py-2">
      <View className="flex-row items-center justify-between gap-2 pb-2">
        <IconButton
          icon="minus"
          label={`${STEP_MINUTES} minutes earlier`}
          onPress={() => changeMinuteOfDay(minuteOfDay - STEP_MINUTES)}
          {...STEP_BUTTON_PROPS}
        />
        <Text
          variant={isCompactScreen ? "title" : "display"}
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit
          className="shrink"
        >
          {timeText}
        </Text>
        <IconButton
          icon="plus"
          label={`${STEP_MINUTES} minutes later`}
          onPress={() => changeMinuteOfDay(minuteOfDay + STEP_MINUTES)}
          {...STEP_BUTTON_PROPS}
        />
      </View>
      <Slider
        label="Time of day"
        value={minuteOfDay}
        valueText={timeText}
        maxValue={DAY_MINUTES - STEP_MINUTES}
        stepSize={STEP_MINUTES}
        onChange={changeMinuteOfDay}
      />
      <View className="flex-row justify-between px-1">
        {SCALE_ICONS.map((icon) => (
          <Icon key={icon} name={icon} size={15} color={COLORS.muted} />
        ))}
      </View>
    </View>
  );
}
