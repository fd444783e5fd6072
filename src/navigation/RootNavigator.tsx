import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import { AccountScreen } from "@/src/components/account/AccountScreen";
import { CheckpointScreen } from "@/src/components/checkpoint/CheckpointScreen";
import { DailyChallengeScreen } from "@/src/components/daily/DailyChallengeScreen";
import { DrillScreen } from "@/src/components/drills/DrillScreen";
import { EarProfileScreen } from "@/src/components/drills/EarProfileScreen";
import { WriteFailureNotice } from "@/src/components/launch/WriteFailureNotice";
import { LicensesScreen } from "@/src/components/legal/LicensesScreen";
import { PrivacyScreen } from "@/src/components/legal/PrivacyScreen";
import { TermsScreen } from "@/src/components/legal/TermsScreen";
import { LessonScreen } from "@/src/components/lesson/LessonScreen";
import { ModuleScreen } from "@/src/components/module/ModuleScreen";
import { MyPatchesScreen } from "@/src/components/my-patches/MyPatchesScreen";
import { OnboardingScreen } from "@/src/components/onboarding/OnboardingScreen";
import { PaywallScreen } from "@/src/components/paywall/PaywallScreen";
import { PlacementTestScreen } from "@/src/components/placement/PlacementTestScreen";
import { ReviewScreen } from "@/src/components/practice/ReviewScreen";
import { EmailSignInScreen } from "@/src/components/sign-in/EmailSignInScreen";
import { SignInCodeScreen } from "@/src/components/sign-in/SignInCodeScreen";
import { COLORS } from "@/src/components/ui/tokens";
import { WelcomeScreen } from "@/src/components/welcome/WelcomeScreen";
import { useIsOnboarded, useSession } from "@/src/hooks/useSession";

import { AppListeners } from "./AppListeners";
import type { RootStackParamList } from "./routes";
import { ScreenStores } from "./ScreenStores";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<RootStackParamList>();

const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: COLORS.background, primary: COLORS.brand },
};

/** Swipe-back would conflict with knobs. */
const PLAYER_OPTIONS = { gestureEnabled: false, animation: "fade_from_bottom" } as const;

function renderScreenLayout({ children }: { children: ReactNode }) {
  return <ScreenStores>{children}</ScreenStores>;
}

function useEntryStage(): "welcome" | "onboarding" | "main" {
  const { status } = useSession();
  const isOnboarded = useIsOnboarded();
  if (status !== "guest" && status !== "account") return "welcome";
  return isOnboarded ? "main" : "onboarding";
}

/** The session decides which screens exist, so signing in or out and finishing onboarding navigate by themselves. */
export function RootNavigator() {
  const stage = useEntryStage();
  const hasAccount = useSession().status === "account";

  return (
    <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
        {stage === "welcome" && <Stack.Screen name="Welcome" component={WelcomeScreen} />}
        {stage === "onboarding" && <Stack.Screen name="Onboarding" component={OnboardingScreen} />}
        {stage === "main" && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Module" component={ModuleScreen} />
            <Stack.Screen name="MyPatches" component={MyPatchesScreen} />
            <Stack.Screen name="EarProfile" component={EarProfileScreen} />
            <Stack.Screen name="Account" component={AccountScreen} />
            <Stack.Screen name="Licenses" component={LicensesScreen} />
            <Stack.Screen
              name="Paywall"
              component={PaywallScreen}
              options={{ animation: "slide_from_bottom" }}
            />
            <Stack.Group screenOptions={PLAYER_OPTIONS}>
              <Stack.Screen name="Lesson" component={LessonScreen} />
              <Stack.Screen name="Checkpoint" component={CheckpointScreen} />
              <Stack.Screen name="DailyChallenge" component={DailyChallengeScreen} />
              <Stack.Screen name="Review" component={ReviewScreen} />
              <Stack.Screen name="Drill" component={DrillScreen} />
              <Stack.Screen name="PlacementTest" component={PlacementTestScreen} />
            </Stack.Group>
          </>
        )}
        <Stack.Group navigationKey={stage}>
          {!hasAccount && <Stack.Screen name="EmailSignIn" component={EmailSignInScreen} />}
          {!hasAccount && <Stack.Screen name="SignInCode" component={SignInCodeScreen} />}
          <Stack.Screen name="Terms" component={TermsScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
        </Stack.Group>
      </Stack.Navigator>
      <AppListeners />
      <WriteFailureNotice />
    </NavigationContainer>
  );
}
