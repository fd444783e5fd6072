export type AppleCredential = { identityToken: string; authorizationCode: string; rawNonce: string };

export interface AppleAuth {
  /** Resolves to null when the learner cancels, and rejects when the flow fails. */
  requestCredential(): Promise<AppleCredential | null>;
}
