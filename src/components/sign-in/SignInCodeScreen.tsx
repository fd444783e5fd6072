import { useState } from "react";

import {
  isValidSignInCode,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
} from "@/domain/account/credentials";
import { MINUTE_MS } from "@/domain/time";
import { Notice } from "@/src/components/playback/Notice";
import { Button } from "@/src/components/ui/Button";
import { ErrorMessage } from "@/src/components/ui/ErrorMessage";
import { playHaptic } from "@/src/components/ui/haptics";
import { NavigationBar } from "@/src/components/ui/NavigationBar";
import { PageHeading } from "@/src/components/ui/PageHeading";
import { Screen } from "@/src/components/ui/Screen";
import { Text } from "@/src/components/ui/Text";
import { useRequest } from "@/src/hooks/useRequest";
import { useSessionActions } from "@/src/hooks/useSession";
import type { RootScreenProps } from "@/src/navigation/routes";
import { hasErrorCode } from "@/src/services/api/apiError";

import { CodeInput } from "./CodeInput";
import { describeRequestError } from "./describeRequestError";
import { ResendButton } from "./ResendButton";

export function SignInCodeScreen({ route }: RootScreenProps<"SignInCode">) {
  const { email } = route.params;
  const { requestSignInCode, signInWithCode } = useSessionActions();
  const [code, setCode] = useState("");
  const signIn = useRequest((enteredCode: string) => signInWithCode(email, enteredCode));
  const resend = useRequest(() => requestSignInCode(email));

  const error = signIn.error ?? resend.error;
  const isCodeRefused = hasErrorCode(error, "wrong_code", "expired_code");
  const canRetry = signIn.isError && !isCodeRefused;

  function submitCode(enteredCode: string) {
    resend.reset();
    signIn.mutate(enteredCode, { onError: () => playHaptic("error") });
  }

  function changeCode(enteredCode: string) {
    if (signIn.isPending || enteredCode === code) return;
    setCode(enteredCode);
    if (isValidSignInCode(enteredCode)) submitCode(enteredCode);
    else signIn.reset();
  }

  function resendCode() {
    setCode("");
    signIn.reset();
    resend.mutate();
  }

  return (
    <Screen header={<NavigationBar />}>
      <PageHeading title="Check your email">
        We sent a {SIGN_IN_CODE_LENGTH}-digit code to <Text variant="bodyBold">{email}</Text>. It works for{" "}
        {SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS} minutes.
      </PageHeading>
      <CodeInput code={code} isInvalid={isCodeRefused} onChange={changeCode} />
      {error && <ErrorMessage message={describeRequestError(error)} />}
      {resend.isSuccess && (
        <Notice
          icon="envelope"
          title="A new code is on its way"
          message="Don't see it? Look in your spam folder."
        />
      )}
      {canRetry && <Button label="Try again" onPress={() => submitCode(code)} />}
      {signIn.isPending ? (
        <Button label="Signing you in" variant="link" isBusy onPress={() => submitCode(code)} />
      ) : (
        <ResendButton isBusy={resend.isPending} onPress={resendCode} />
      )}
    </Screen>
  );
}
