import { useState } from "react";

import { isValidEmail, normalizeEmail } from "@/domain/account/credentials";
import { Button } from "@/src/components/ui/Button";
import { NavigationBar } from "@/src/components/ui/NavigationBar";
import { PageHeading } from "@/src/components/ui/PageHeading";
import { Screen } from "@/src/components/ui/Screen";
import { TextField } from "@/src/components/ui/TextField";
import { useRequest } from "@/src/hooks/useRequest";
import { useSession, useSessionActions } from "@/src/hooks/useSession";
import type { RootScreenProps } from "@/src/navigation/routes";

import { describeRequestError } from "./describeRequestError";

export function EmailSignInScreen({ navigation }: RootScreenProps<"EmailSignIn">) {
  const { user, pendingSignIn } = useSession();
  const { requestSignInCode, isSignInPending } = useSessionActions();
  const [emailInput, setEmailInput] = useState(pendingSignIn?.email ?? user?.email ?? "");
  const [errorMessage, setErrorMessage] = useState<string>();
  const codeRequest = useRequest(requestSignInCode);

  function openCodeScreen() {
    navigation.navigate("SignInCode", { email: normalizeEmail(emailInput) });
  }

  function changeEmail(text: string) {
    setEmailInput(text);
    setErrorMessage(undefined);
  }

  function sendCode() {
    if (codeRequest.isPending) return;
    if (!isValidEmail(emailInput)) return setErrorMessage("Enter an address like you@example.com.");

    setErrorMessage(undefined);
    codeRequest.mutate(emailInput, {
      onSuccess: openCodeScreen,
      onError: (error) => setErrorMessage(describeRequestError(error)),
    });
  }

  return (
    <Screen header={<NavigationBar />}>
      <PageHeading title="What's your email?">
        We send you a code that signs you in, or creates your account. No password to remember.
      </PageHeading>
      <TextField
        label="Email address"
        placeholder="you@example.com"
        value={emailInput}
        errorMessage={errorMessage}
        onChangeText={changeEmail}
        onSubmitEditing={sendCode}
        inputMode="email"
        enterKeyHint="send"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      <Button
        label={codeRequest.isPending ? "Sending your code" : "Send me a code"}
        isBusy={codeRequest.isPending}
        onPress={sendCode}
      />
      {isSignInPending(emailInput) && !codeRequest.isPending && (
        <Button label="I already have a code" variant="link" onPress={openCodeScreen} />
      )}
    </Screen>
  );
}
