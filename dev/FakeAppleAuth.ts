import type { AppleAuth } from "@/src/services/auth/appleAuth";

export const APPLE_OUTCOMES = ["succeed", "cancel", "fail"] as const;
export type AppleOutcome = (typeof APPLE_OUTCOMES)[number];

/** Returns an unsigned credential, which only the development server and the fake API accept. */
export class FakeAppleAuth implements AppleAuth {
  outcome: AppleOutcome = "succeed";
  identity: { sub: string; email?: string } = { sub: "dev-apple-user", email: "apple.learner@example.com" };

  async requestCredential() {
    if (this.outcome === "cancel") return null;
    if (this.outcome === "fail") throw new Error("Sign in with Apple failed (simulated)");
    return {
      identityToken: JSON.stringify(this.identity),
      authorizationCode: "fake-authorization-code",
      rawNonce: "fake-raw-nonce-for-development",
    };
  }
}
