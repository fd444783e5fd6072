import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { View } from "react-native";

import { Icon, type IconName } from "@/src/components/ui/Icon";
import { TAB_LIST_PROPS } from "@/src/components/ui/tabListProps";
import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";
import { Touchable } from "@/src/components/ui/Touchable";
import { useDueReviewStepIds } from "@/src/hooks/useProgress";

import type { TabParamList } from "./routes";
import { useTabPreloading } from "./useTabPreloading";

const TABS: Record<keyof TabParamList, { title: string; icon: IconName }> = {
  Path: { title: "Path", icon: "route" },
  Daily: { title: "Daily", icon: "calendar-day" },
  FreePlay: { title: "Free Play", icon: "sliders" },
  Practice: { title: "Practice", icon: "ear-listen" },
  Profile: { title: "Profile", icon: "user" },
};

const LIGHT_COLORS = {
  fill: COLORS.surface,
  border: COLORS.divider,
  selected: COLORS.brand,
  idle: COLORS.secondaryText,
};
const DARK_COLORS = {
  fill: COLORS.darkBackground,
  border: COLORS.darkPanel,
  selected: COLORS.accent,
  idle: COLORS.darkSecondaryText,
};

const MAX_BADGE_COUNT = 99;
/** Five labels fit a 320-point screen up to this scale. */
const MAX_LABEL_SCALE = 1.15;
const LABEL_STYLE = { fontSize: 11, lineHeight: 16 };

function CountBadge({ count }: { count: number }) {
  return (
    <View className="absolute left-1/2 top-1 ml-1.5 min-w-[18px] items-center rounded-full bg-error px-1 py-px">
      <Text variant="smallBold" color={COLORS.white} maxFontSizeMultiplier={1} style={LABEL_STYLE}>
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </Text>
    </View>
  );
}

type TabButtonProps = Pick<BottomTabBarProps, "navigation"> & {
  routeKey: string;
  routeName: keyof TabParamList;
  isSelected: boolean;
  color: string;
  badgeCount: number;
};

function TabButton({ navigation, routeKey, routeName, isSelected, color, badgeCount }: TabButtonProps) {
  const { title, icon } = TABS[routeName];

  function selectTab() {
    // A list scrolls to its top on this event when its tab is already selected.
    navigation.emit({ type: "tabPress", target: routeKey, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      label={badgeCount > 0 ? `${title}, ${badgeCount} due` : title}
      onPress={selectTab}
      className="min-h-[52px] flex-1 items-center justify-center gap-0.5 pt-1.5"
    >
      <Icon name={icon} size={20} color={color} />
      <Text variant="smallBold" color={color} maxFontSizeMultiplier={MAX_LABEL_SCALE} style={LABEL_STYLE}>
        {title}
      </Text>
      {badgeCount > 0 && <CountBadge count={badgeCount} />}
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  useTabPreloading({ state, navigation });
  const dueReviewCount = useDueReviewStepIds().length;
  const colors = state.routes[state.index]?.name === "FreePlay" ? DARK_COLORS : LIGHT_COLORS;

  return (
    <View
      className="border-t"
      style={{ backgroundColor: colors.fill, borderColor: colors.border, paddingBottom: insets.bottom }}
    >
      <View {...TAB_LIST_PROPS} className="w-full max-w-content flex-row self-center">
        {state.routes.map(({ key, name }, routeIndex) => (
          <TabButton
            key={key}
            navigation={navigation}
            routeKey={key}
            routeName={name as keyof TabParamList}
            isSelected={routeIndex === state.index}
            color={routeIndex === state.index ? colors.selected : colors.idle}
            badgeCount={name === "Practice" ? dueReviewCount : 0}
          />
        ))}
      </View>
    </View>
  );
}
