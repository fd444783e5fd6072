import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { ExperienceStep } from "./ExperienceStep";
import type { OnboardingParamList } from "./onboardingRoutes";
import { ReminderStep } from "./ReminderStep";
import { SoundCheckStep } from "./SoundCheckStep";

const Stack = createNativeStackNavigator<OnboardingParamList>();

/** From iOS 26 on, swipe-back starts anywhere on the screen, which would conflict with the time slider. */
const REMINDER_OPTIONS = { fullScreenGestureEnabled: false };

/** The steps are a stack, so swipe-back and Android's back button move between them. */
export function OnboardingScreen() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Experience" component={ExperienceStep} />
      <Stack.Screen name="Reminder" component={ReminderStep} options={REMINDER_OPTIONS} />
      <Stack.Screen name="SoundCheck" component={SoundCheckStep} />
    </Stack.Navigator>
  );
}
