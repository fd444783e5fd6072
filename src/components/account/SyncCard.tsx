import { View } from "react-native";

import { Button } from "@/src/components/ui/Button";
import { formatCount } from "@/src/components/ui/formatting";
import { IconCircle } from "@/src/components/ui/IconCircle";
import { Row } from "@/src/components/ui/Row";
import { COLORS } from "@/src/components/ui/tokens";
import { useRequest } from "@/src/hooks/useRequest";
import { useSyncStatus } from "@/src/hooks/useSyncStatus";

import { useSyncText } from "./useSyncText";

export function SyncCard() {
  const { rejectedCount, syncNow } = useSyncStatus();
  const { icon, summary, detail } = useSyncText();
  const sync = useRequest(syncNow);

  return (
    <View className="rounded-card bg-surface px-4 pb-4 pt-1">
      <Row title={summary} subtitle={detail} leading={<IconCircle icon={icon} />} />
      {rejectedCount > 0 && (
        <Row
          title={`${formatCount(rejectedCount, "change")} couldn't sync`}
          titleColor={COLORS.error}
          subtitle="Anything our server refuses stays on this phone only, until you sign out."
          leading={<IconCircle icon="exclamation" color={COLORS.white} backgroundColor={COLORS.error} />}
        />
      )}
      <Button
        label="Sync now"
        variant="secondary"
        isBusy={sync.isPending}
        onPress={sync.mutate}
        className="mt-1"
      />
    </View>
  );
}
