import { View } from "react-native";

import { SECOND_MS } from "@/domain/time";
import { Button } from "@/src/components/ui/Button";
import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";
import { useSession } from "@/src/hooks/useSession";
import { useNowMs } from "@/src/hooks/useTime";

const RESEND_DELAY_SECONDS = 30;

/** Counts down from the last request for a code, then offers another. */
export function ResendButton({ isBusy, onPress }: { isBusy: boolean; onPress: () => void }) {
  const requestedAtMs = useSession().pendingSignIn?.requestedAtMs ?? 0;
  const elapsedSeconds = Math.floor((useNowMs(SECOND_MS) - requestedAtMs) / SECOND_MS);
  const isCountingDown = elapsedSeconds >= 0 && elapsedSeconds < RESEND_DELAY_SECONDS;

  if (!isCountingDown)
    return <Button label="Send a new code" variant="link" isBusy={isBusy} onPress={onPress} />;
  return (
    <View className="min-h-11 items-center justify-center">
      <Text variant="bodyBold" color={COLORS.secondaryText} isTabular>
        Send a new code in 0:{String(RESEND_DELAY_SECONDS - elapsedSeconds).padStart(2, "0")}
      </Text>
    </View>
  );
}
