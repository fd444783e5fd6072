import { createBottomTabNavigator, type BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";

import { AchievementCelebration } from "@/src/components/achievements/AchievementCelebration";
import { DailyScreen } from "@/src/components/daily/DailyScreen";
import { FreePlayScreen } from "@/src/components/free-play/FreePlayScreen";
import { PathScreen } from "@/src/components/path/PathScreen";
import { PracticeScreen } from "@/src/components/practice/PracticeScreen";
import { ProfileScreen } from "@/src/components/profile/ProfileScreen";
import { Deferred } from "@/src/components/ui/Deferred";

import type { TabParamList } from "./routes";
import { ScreenStores } from "./ScreenStores";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

type TabLayoutProps = { route: { name: string }; children: ReactNode };

/** A sheet would interrupt a learner at the keyboard, so Free Play leaves new achievements for the next tab. */
function TabLayout({ route, children }: TabLayoutProps) {
  return (
    <Deferred isUrgent={useIsFocused()}>
      <ScreenStores>
        {children}
        {route.name !== "FreePlay" && <AchievementCelebration />}
      </ScreenStores>
    </Deferred>
  );
}

function renderTabLayout(props: TabLayoutProps) {
  return <TabLayout {...props} />;
}

export function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={renderTabBar}
      screenLayout={renderTabLayout}
    >
      <Tab.Screen name="Path" component={PathScreen} />
      <Tab.Screen name="Daily" component={DailyScreen} />
      <Tab.Screen name="FreePlay" component={FreePlayScreen} />
      <Tab.Screen name="Practice" component={PracticeScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
