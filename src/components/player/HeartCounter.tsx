import { View } from "react-native";

import { Entrance } from "@/src/components/ui/Entrance";
import { formatCount } from "@/src/components/ui/formatting";
import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";
import { useHearts } from "@/src/hooks/useProgress";

/** The heart pops when the count changes. `isBroken` marks the step that cost one. */
export function HeartCounter({ isBroken = false }: { isBroken?: boolean }) {
  const { count, isUnlimited } = useHearts();

  return (
    <View
      accessible
      role="img"
      aria-label={isUnlimited ? "Unlimited hearts" : formatCount(count, "heart")}
      className="min-w-12 flex-row items-center justify-end gap-1.5 pl-3"
    >
      <Entrance key={count} fromScale={1.9}>
        <Icon name={isBroken && !isUnlimited ? "heart-crack" : "heart"} size={18} color={COLORS.white} />
      </Entrance>
      {isUnlimited ? (
        <Icon name="infinity" size={15} color={COLORS.white} />
      ) : (
        <Text variant="largeBold" color={COLORS.white} isTabular>
          {count}
        </Text>
      )}
    </View>
  );
}
