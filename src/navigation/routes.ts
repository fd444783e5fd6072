import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabParamList = {
  Path: undefined;
  Daily: undefined;
  FreePlay: undefined;
  Practice: undefined;
  Profile: undefined;
};

/** The screen that opens in place of the paywall after a purchase. */
export type PaywallDestination =
  | { name: "Module"; params: { moduleId: number } }
  | { name: "Checkpoint" | "PlacementTest"; params: { actId: number } };

export type RootStackParamList = {
  Welcome: undefined;
  EmailSignIn: undefined;
  SignInCode: { email: string };
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Module: { moduleId: number };
  Lesson: { lessonId: string };
  Checkpoint: { actId: number };
  DailyChallenge: { date: string };
  Review: undefined;
  Drill: { skillId: string };
  EarProfile: undefined;
  PlacementTest: { actId: number };
  MyPatches: undefined;
  Paywall: { destination?: PaywallDestination } | undefined;
  Account: undefined;
  Licenses: undefined;
  Terms: undefined;
  Privacy: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
