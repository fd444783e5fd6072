import { useEffect, useState } from "react";
import { Linking } from "react-native";

import { FloatingNotice } from "@/src/components/ui/FloatingNotice";
import { useStores } from "@/src/hooks/useStores";
import { parseSignInLink } from "@/src/services/auth/signInLink";
import { createTaskQueue } from "@/src/services/taskQueue";

import { describeRequestError } from "./describeRequestError";

const NOT_PENDING_MESSAGE =
  "That link has expired, or it was requested on another device. Type its code there, or ask for a new one here.";

/** Signs in from the emailed link, also when that link launched the app, and shows how it went. Mount it once. */
export function SignInLinkHandler() {
  const { session, sessionActions } = useStores();
  const [message, setMessage] = useState<string | null>(null);

  useEffect(() => {
    async function handleUrl(url: string | null) {
      const link = url ? parseSignInLink(url) : null;
      if (!link || session.getState().status === "account") return;
      if (!sessionActions.isSignInPending(link.email)) return setMessage(NOT_PENDING_MESSAGE);

      setMessage("Signing you in…");
      try {
        await sessionActions.signInWithCode(link.email, link.code);
        setMessage(null);
      } catch (error) {
        setMessage(describeRequestError(error));
      }
    }

    // A code works once, so a link that arrives twice must wait for the first attempt.
    const enqueueTask = createTaskQueue();
    void enqueueTask(async () => handleUrl(await Linking.getInitialURL()));
    const subscription = Linking.addEventListener("url", ({ url }) => enqueueTask(() => handleUrl(url)));
    return () => subscription.remove();
  }, [session, sessionActions]);

  return message === null ? null : <FloatingNotice message={message} onDismiss={() => setMessage(null)} />;
}
