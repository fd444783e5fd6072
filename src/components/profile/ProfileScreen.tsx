import { useNavigation } from "@react-navigation/native";
import Constants from "expo-constants";
import { View } from "react-native";

import { useSyncText } from "@/src/components/account/useSyncText";
import { AchievementGrid } from "@/src/components/achievements/AchievementGrid";
import { Deferred } from "@/src/components/ui/Deferred";
import { IconCircle } from "@/src/components/ui/IconCircle";
import { Row } from "@/src/components/ui/Row";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { Screen } from "@/src/components/ui/Screen";
import { SectionHeader } from "@/src/components/ui/SectionHeader";
import { Text } from "@/src/components/ui/Text";
import { COLORS, getActPalette } from "@/src/components/ui/tokens";
import { useSession } from "@/src/hooks/useSession";

import { LevelCard } from "./LevelCard";
import { SettingsSection } from "./SettingsSection";
import { SubscriptionRow } from "./SubscriptionRow";

const EAR_PROFILE_PALETTE = getActPalette(3);

function AccountRow() {
  const navigation = useNavigation();
  const isGuest = useSession().status === "guest";
  const { summary } = useSyncText();

  return (
    <Row
      title="Account"
      subtitle={isGuest ? "Guest. Sign in to back up your progress" : summary}
      leading={<IconCircle icon="user" />}
      onPress={() => navigation.navigate("Account")}
    />
  );
}

export function ProfileScreen() {
  const navigation = useNavigation();

  return (
    <Screen>
      <Text variant="title" role="heading">
        Profile
      </Text>
      <LevelCard />
      <AchievementGrid />
      <RowGroup>
        <Row
          title="Ear profile"
          subtitle="The smallest changes you can hear"
          leading={
            <IconCircle
              icon="ear-listen"
              color={EAR_PROFILE_PALETTE.base}
              backgroundColor={EAR_PROFILE_PALETTE.tint}
            />
          }
          onPress={() => navigation.navigate("EarProfile")}
        />
        <SubscriptionRow />
        <AccountRow />
      </RowGroup>
      <Deferred>
        <SettingsSection />
        <View className="gap-3">
          <SectionHeader title="About" />
          <RowGroup>
            <Row title="Privacy" onPress={() => navigation.navigate("Privacy")} />
            <Row title="Terms of use" onPress={() => navigation.navigate("Terms")} />
            <Row title="Licenses and credits" onPress={() => navigation.navigate("Licenses")} />
          </RowGroup>
        </View>
        <Text variant="small" color={COLORS.secondaryText} className="text-center">
          Earshape {Constants.expoConfig?.version}
        </Text>
      </Deferred>
    </Screen>
  );
}
