import { View } from "react-native";

import { LegalLinks } from "@/src/components/legal/LegalLinks";
import { Notice } from "@/src/components/playback/Notice";
import { SignInOptions } from "@/src/components/sign-in/SignInOptions";
import { Button } from "@/src/components/ui/Button";
import { Screen } from "@/src/components/ui/Screen";
import { Text } from "@/src/components/ui/Text";
import { BRAND_PALETTE, COLORS } from "@/src/components/ui/tokens";
import { useIsCompactScreen } from "@/src/hooks/useIsCompactScreen";
import { useScaledScreenSize } from "@/src/hooks/useScaledScreenSize";
import { useSession, useSessionActions } from "@/src/hooks/useSession";

import { WelcomeWave } from "./WelcomeWave";

const LARGE_WORDMARK_STYLE = { fontSize: 56, lineHeight: 66, letterSpacing: -1.2 };

export function WelcomeScreen() {
  const { status, user } = useSession();
  const { continueAsGuest } = useSessionActions();
  const isCompactScreen = useIsCompactScreen();
  const taglineVariant = useScaledScreenSize() === "compact" ? "body" : "large";

  return (
    <Screen isFullBleed>
      <WelcomeWave />
      <View className={isCompactScreen ? "gap-1" : "gap-2 pb-5"}>
        <Text
          variant="display"
          role="heading"
          color={COLORS.white}
          maxFontSizeMultiplier={1}
          style={!isCompactScreen && LARGE_WORDMARK_STYLE}
        >
          Earshape
        </Text>
        <Text variant={taglineVariant} color={COLORS.white}>
          {"Hear a sound. Know how it's made.\nBuild it on a real synth."}
        </Text>
      </View>
      {status === "expired" && (
        <Notice
          icon="lock"
          title="Please sign in again"
          message={`Your progress is safe on this phone. Sign in ${user?.email ? `as ${user.email}` : "with Apple"} to pick it up.`}
        />
      )}
      <View className="gap-2">
        <SignInOptions isOnBrandColor />
        <Button label="Try it without an account" variant="lightLink" onPress={continueAsGuest} />
        <LegalLinks color={BRAND_PALETTE.tint} />
      </View>
    </Screen>
  );
}
