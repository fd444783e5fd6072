import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { ExperienceLevel } from "@/domain/sync/records";

/** Saving the experience level ends onboarding, so the steps pass it along until the last one. */
export type OnboardingParamList = {
  Experience: undefined;
  Reminder: { experienceLevel: ExperienceLevel };
  SoundCheck: { experienceLevel: ExperienceLevel };
};

export type OnboardingStepProps<Name extends keyof OnboardingParamList> = NativeStackScreenProps<
  OnboardingParamList,
  Name
>;
