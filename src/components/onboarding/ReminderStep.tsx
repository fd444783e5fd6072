import { useState } from "react";
import { View } from "react-native";

import { Notice } from "@/src/components/playback/Notice";
import { formatReminderTime } from "@/src/components/reminder/reminderTime";
import { TimePicker } from "@/src/components/reminder/TimePicker";
import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { IconCircle } from "@/src/components/ui/IconCircle";
import { PageHeading } from "@/src/components/ui/PageHeading";
import { Screen } from "@/src/components/ui/Screen";
import { Text } from "@/src/components/ui/Text";
import { BRAND_PALETTE, COLORS } from "@/src/components/ui/tokens";
import { useReminder, useReminderActions } from "@/src/hooks/useReminder";
import { useScaledScreenSize } from "@/src/hooks/useScaledScreenSize";
import { REMINDER_TEXT } from "@/src/services/push/pushService";

import { OnboardingHeader } from "./OnboardingHeader";
import type { OnboardingStepProps } from "./onboardingRoutes";

const CLOCK_STYLE = { fontSize: 88, lineHeight: 104, letterSpacing: -2 };

/** The reminder as it will arrive, on a stack of earlier ones. A tablet has room for a whole lock screen. */
function NotificationPreview({ time }: { time: string }) {
  const isLarge = useScaledScreenSize() === "large";

  return (
    <View
      aria-hidden
      className={`grow justify-center rounded-card py-5 ${isLarge ? "px-16" : "max-h-72 px-4"}`}
      style={{ backgroundColor: BRAND_PALETTE.tint }}
    >
      {isLarge && (
        <Text
          variant="display"
          color={BRAND_PALETTE.shade}
          isTabular
          maxFontSizeMultiplier={1}
          className="mb-8 text-center"
          style={CLOCK_STYLE}
        >
          {formatReminderTime(time)}
        </Text>
      )}
      <Card className="flex-row items-center gap-3">
        <IconCircle icon="bell" color={COLORS.accent} backgroundColor={COLORS.brand} />
        <View className="flex-1">
          <Text variant="overline" color={COLORS.brand} isTabular>
            Earshape · {formatReminderTime(time)}
          </Text>
          <Text variant="bodyBold">{REMINDER_TEXT.title}</Text>
          <Text variant="small" color={COLORS.secondaryText}>
            {REMINDER_TEXT.body}
          </Text>
        </View>
      </Card>
      <View className="mx-5 h-2.5 rounded-b-2xl bg-white/60" />
      <View className="mx-10 h-2.5 rounded-b-2xl bg-white/30" />
    </View>
  );
}

export function ReminderStep({ navigation, route }: OnboardingStepProps<"Reminder">) {
  const reminder = useReminder();
  const { enableReminder, disableReminder, enableInSettings } = useReminderActions();
  const [time, setTime] = useState(reminder.time);
  const hasPreview = useScaledScreenSize() !== "compact";
  const isDenied = reminder.permission === "denied";

  async function acceptReminder() {
    if (await enableReminder(time)) navigation.navigate("SoundCheck", route.params);
  }

  function skipReminder() {
    void disableReminder();
    navigation.navigate("SoundCheck", route.params);
  }

  const footer = (
    <>
      {isDenied ? (
        <Button label="Enable in Settings" onPress={enableInSettings} />
      ) : (
        <Button label={`Remind me at ${formatReminderTime(time)}`} onPress={acceptReminder} />
      )}
      <Button label="Not now" variant="link" onPress={skipReminder} />
    </>
  );

  return (
    <Screen header={<OnboardingHeader stepNumber={2} />} footer={footer}>
      <PageHeading title="A new sound every day">
        Ears learn best a few minutes at a time. Pick a moment for your Daily Patch.
      </PageHeading>
      {isDenied && (
        <Notice
          icon="bell-slash"
          title="Notifications are off"
          message="Allow them in Settings to get a reminder. Everything else works without one."
        />
      )}
      {hasPreview && <NotificationPreview time={time} />}
      <Card>
        <TimePicker time={time} onChange={setTime} />
      </Card>
    </Screen>
  );
}
