import { randomUUID } from "node:crypto";

import { PERIOD_END } from "./TestClock";

/** What the app's `FakeAppleAuth` returns. */
export function buildFakeAppleCredential(email: string) {
  return {
    identityToken: JSON.stringify({ sub: randomUUID(), email }),
    authorizationCode: "code",
    rawNonce: "nonce",
  };
}

/** What the app's `FakeBilling` returns for a yearly trial. */
export function buildFakeReceipt() {
  const subscription = { plan: "yearly", status: "trialing", currentPeriodEnd: PERIOD_END, willRenew: true };
  return {
    store: "apple",
    signedTransaction: JSON.stringify({ subscriptionId: randomUUID(), ...subscription }),
  };
}
