import { View } from "react-native";

import { ReminderTimeRow, ReminderToggleRow } from "@/src/components/reminder/ReminderRows";
import { Row } from "@/src/components/ui/Row";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { SectionHeader } from "@/src/components/ui/SectionHeader";
import { Slider } from "@/src/components/ui/Slider";
import { Text } from "@/src/components/ui/Text";
import { Toggle } from "@/src/components/ui/Toggle";
import { COLORS } from "@/src/components/ui/tokens";
import { useReminder } from "@/src/hooks/useReminder";
import { useProfile, useSessionActions } from "@/src/hooks/useSession";
import { useSetting, useUpdateSettings } from "@/src/hooks/useSettings";

type VolumeRowProps = {
  label: string;
  volumeKey: "narrationVolume" | "backingVolume";
  muteKey: "isNarrationMuted" | "isBackingMuted";
};

/** The slider's zero is the player's mute button. It keeps the stored volume above zero, so that unmuting is audible. */
function VolumeRow({ label, volumeKey, muteKey }: VolumeRowProps) {
  const updateSettings = useUpdateSettings();
  const volume = useSetting(volumeKey);
  const isMuted = useSetting(muteKey);
  const percent = isMuted ? 0 : Math.round(volume * 100);
  const valueText = isMuted ? "Muted" : `${percent}%`;

  function changePercent(newPercent: number) {
    void updateSettings(
      newPercent === 0 ? { [muteKey]: true } : { [muteKey]: false, [volumeKey]: newPercent / 100 },
    );
  }

  return (
    <View className="pb-1 pt-3">
      <View aria-hidden className="flex-row items-baseline justify-between gap-3">
        <Text variant="bodyBold" className="shrink">
          {label}
        </Text>
        <Text variant="small" color={COLORS.secondaryText} isTabular>
          {valueText}
        </Text>
      </View>
      <Slider
        label={label}
        value={percent}
        valueText={valueText}
        maxValue={100}
        stepSize={10}
        onChange={changePercent}
      />
    </View>
  );
}

function ExperienceRow() {
  const { updateProfile } = useSessionActions();
  const isProducer = useProfile().experienceLevel === "producer";

  return (
    <Row
      title="I already produce"
      subtitle="Lets you skip to the questions"
      trailing={
        <Toggle
          label="I already produce"
          isOn={isProducer}
          onChange={(isOn) => updateProfile({ experienceLevel: isOn ? "producer" : "new" })}
        />
      }
    />
  );
}

export function SettingsSection() {
  const { isOn: isReminderOn } = useReminder();

  return (
    <View className="gap-3">
      <SectionHeader title="Settings" />
      <RowGroup>
        <ReminderToggleRow />
        {isReminderOn && <ReminderTimeRow />}
        <ExperienceRow />
        <VolumeRow label="Narration volume" volumeKey="narrationVolume" muteKey="isNarrationMuted" />
        <VolumeRow label="Backing track volume" volumeKey="backingVolume" muteKey="isBackingMuted" />
      </RowGroup>
    </View>
  );
}
