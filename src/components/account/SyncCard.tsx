import { useEffect } from "react";
import { View } from "react-native";

import { Button } from "@/src/components/ui/Button";
import { ErrorMessage } from "@/src/components/ui/ErrorMessage";
import { formatCount } from "@/src/components/ui/formatting";
import { IconCircle } from "@/src/components/ui/IconCircle";
import { Row } from "@/src/components/ui/Row";
import { COLORS } from "@/src/components/ui/tokens";
import { useRequest } from "@/src/hooks/useRequest";
import { useSyncStatus } from "@/src/hooks/useSyncStatus";
import type { SyncStatus } from "@/src/stores/sync/syncStatus";

import { useSyncText } from "./useSyncText";

/** A failed "Sync now" leaves the status as it was, so it needs an answer of its own. */
const FAILURE_MESSAGES: Partial<Record<SyncStatus, string>> = {
  offline: "Still offline. Check your connection.",
  failed: "That didn't work either. Try again in a moment.",
};

export function SyncCard() {
  const { status, rejectedCount, syncNow } = useSyncStatus();
  const { icon, summary, detail } = useSyncText();
  const { mutate, reset, isPending, isIdle } = useRequest(syncNow);
  const hasTried = !isIdle && !isPending;
  const failureMessage = hasTried ? FAILURE_MESSAGES[status] : undefined;

  // A later failure in the background is no answer to this tap.
  useEffect(() => {
    if (hasTried && status === "synced") reset();
  }, [hasTried, status, reset]);

  return (
    <View className="gap-1 rounded-card bg-surface px-4 pb-4 pt-1">
      <Row title={summary} subtitle={detail} leading={<IconCircle icon={icon} />} />
      {rejectedCount > 0 && (
        <Row
          title={`${formatCount(rejectedCount, "change")} couldn't sync`}
          titleColor={COLORS.error}
          subtitle="Anything our server refuses stays on this phone only, until you sign out."
          leading={<IconCircle icon="exclamation" color={COLORS.white} backgroundColor={COLORS.error} />}
        />
      )}
      {failureMessage !== undefined && <ErrorMessage message={failureMessage} />}
      <Button label="Sync now" variant="secondary" isBusy={isPending} onPress={mutate} className="mt-1" />
    </View>
  );
}
