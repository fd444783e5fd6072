import { AuthRequest } from "expo-auth-session";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";

import type { AppleAuth } from "./appleAuth";

const APPLE_DISCOVERY = { authorizationEndpoint: "https://appleid.apple.com/auth/authorize" };

type Settings = { appLinkPrefix: string; appleServicesId: string };

/**
 * With the email scope, Apple returns its result only as a form post. So Apple posts to the server, and the server
 * redirects to an app link with the result in its fragment.
 */
export function createAppleAuthSession({ appLinkPrefix, appleServicesId }: Settings): AppleAuth {
  return {
    async requestCredential() {
      const rawNonce = randomUUID();
      const sharedConfig = { clientId: appleServicesId, state: randomUUID(), usePKCE: false };
      const appleRequest = new AuthRequest({
        ...sharedConfig,
        redirectUri: new URL("/auth/apple/callback", appLinkPrefix).href,
        responseType: "code id_token",
        scopes: ["email"],
        extraParams: {
          response_mode: "form_post",
          nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
        },
      });
      const appLinkRequest = new AuthRequest({ ...sharedConfig, redirectUri: `${appLinkPrefix}/apple` });

      const result = await appLinkRequest.promptAsync(APPLE_DISCOVERY, {
        url: await appleRequest.makeAuthUrlAsync(APPLE_DISCOVERY),
        preferUniversalLinks: true,
      });
      if (result.type !== "success" && result.type !== "error") return null;
      if (result.error?.code === "user_cancelled_authorize") return null;
      if (result.error) throw new Error(`Sign in with Apple failed with error ${result.error.code}`);

      const { id_token: identityToken, code: authorizationCode } = result.params;
      if (!identityToken || !authorizationCode) {
        throw new Error("The Sign in with Apple redirect must contain id_token and code");
      }
      return { identityToken, authorizationCode, rawNonce };
    },
  };
}
