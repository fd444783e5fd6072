import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { Notice } from "@/src/components/playback/Notice";
import { Button } from "@/src/components/ui/Button";
import { PaletteContext } from "@/src/components/ui/palette";
import { COLORS, type Palette } from "@/src/components/ui/tokens";
import { useRequest } from "@/src/hooks/useRequest";
import { useSessionActions } from "@/src/hooks/useSession";

import { describeRequestError } from "./describeRequestError";

/** Apple's guidelines allow its button only in black and white. */
const APPLE_PALETTE: Palette = { base: "#000000", tint: COLORS.white, shade: "#000000" };

export function SignInOptions({ isOnBrandColor = false }: { isOnBrandColor?: boolean }) {
  const navigation = useNavigation();
  const appleSignIn = useRequest(useSessionActions().signInWithApple);

  function openEmailSignIn() {
    appleSignIn.reset();
    navigation.navigate("EmailSignIn");
  }

  return (
    <View className="gap-3">
      {appleSignIn.data === "cancelled" && (
        <Notice icon="circle-info" title="Sign-in canceled" message="Try again, or continue with email." />
      )}
      {appleSignIn.isError && (
        <Notice
          icon="circle-exclamation"
          title="Apple sign-in didn't work"
          message={describeRequestError(appleSignIn.error, "Try again, or continue with email.")}
        />
      )}
      <PaletteContext value={APPLE_PALETTE}>
        <Button
          label="Sign in with Apple"
          icon="apple"
          variant={isOnBrandColor ? "light" : "primary"}
          isBusy={appleSignIn.isPending}
          onPress={appleSignIn.mutate}
        />
      </PaletteContext>
      <Button
        label="Continue with email"
        icon="envelope"
        variant={isOnBrandColor ? "shade" : "primary"}
        isDisabled={appleSignIn.isPending}
        onPress={openEmailSignIn}
      />
    </View>
  );
}
