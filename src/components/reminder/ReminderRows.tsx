import { useState } from "react";

import { ConfirmSheet } from "@/src/components/ui/ConfirmSheet";
import { Row } from "@/src/components/ui/Row";
import { Text } from "@/src/components/ui/Text";
import { Toggle } from "@/src/components/ui/Toggle";
import { COLORS } from "@/src/components/ui/tokens";
import { useReminder, useReminderActions } from "@/src/hooks/useReminder";

import { formatReminderTime } from "./reminderTime";
import { TimePicker } from "./TimePicker";

function RowAction({ text }: { text: string }) {
  return (
    <Text variant="bodyBold" color={COLORS.brand} className="max-w-[55%] text-right">
      {text}
    </Text>
  );
}

export function ReminderToggleRow() {
  const { isOn, permission, time } = useReminder();
  const { enableReminder, disableReminder, enableInSettings } = useReminderActions();

  if (permission === "denied") {
    return (
      <Row
        title="Daily reminder"
        subtitle="Notifications are off"
        label="Daily reminder, Enable in Settings"
        trailing={<RowAction text="Enable in Settings" />}
        onPress={enableInSettings}
      />
    );
  }
  return (
    <Row
      title="Daily reminder"
      subtitle="One nudge for the Daily Patch"
      trailing={
        <Toggle
          label="Daily reminder"
          isOn={isOn}
          onChange={() => (isOn ? disableReminder() : enableReminder(time))}
        />
      }
    />
  );
}

export function ReminderTimeRow() {
  const { time } = useReminder();
  const { enableReminder } = useReminderActions();
  const [draftTime, setDraftTime] = useState<string | null>(null);
  const closeSheet = () => setDraftTime(null);

  function saveTime(newTime: string) {
    closeSheet();
    void enableReminder(newTime);
  }

  return (
    <>
      <Row
        title="Reminder time"
        label={`Reminder time, ${formatReminderTime(time)}`}
        trailing={<RowAction text={formatReminderTime(time)} />}
        onPress={() => setDraftTime(time)}
      />
      {draftTime !== null && (
        <ConfirmSheet
          title="When should we remind you?"
          confirmLabel="Save time"
          onConfirm={() => saveTime(draftTime)}
          onClose={closeSheet}
        >
          <TimePicker time={draftTime} onChange={setDraftTime} />
        </ConfirmSheet>
      )}
    </>
  );
}
