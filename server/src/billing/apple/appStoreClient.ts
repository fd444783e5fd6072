import type { KeyObject } from "node:crypto";

import { Environment, SignedDataVerifier, Status } from "@apple/app-store-server-library";
import { z } from "zod";

import { ApiError, type ErrorCode } from "../../api/errors";
import { APP_ID } from "../../appIdentity";
import type { Clock } from "../../clock";
import { fetchUpstream, parseUpstreamBody, signRequestToken } from "../../upstream";
import type { StoreClient } from "../storeClient";
import { mapAppStoreSubscription } from "./appStoreStatus";

export type AppStoreConfig = {
  appAppleId: number;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
  /** Apple Root CA - G3, in DER. */
  rootCertificate: Buffer;
};

/**
 * App Review and TestFlight buy in the sandbox and use the production server. The Xcode and LocalTesting
 * environments must never be added: the library does not check their signatures.
 */
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX] as const;

const API_URLS = {
  [Environment.PRODUCTION]: "https://api.storekit.apple.com",
  [Environment.SANDBOX]: "https://api.storekit-sandbox.apple.com",
};

/** Signed data only identifies a subscription, whose state then comes from Apple over TLS. */
const CHECKS_REVOCATION_ONLINE = false;

/** A subscription id is "<environment>:<originalTransactionId>", because each environment numbers its own. */
const subscriptionIdPartsSchema = z.tuple([z.literal(ENVIRONMENTS), z.string()]);

const lastTransactionSchema = z.object({
  originalTransactionId: z.string(),
  status: z.enum(Status),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});
const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(lastTransactionSchema) })),
});

export function createAppStoreClient(config: AppStoreConfig, clock: Clock, apiUrls = API_URLS): StoreClient {
  const roots = [config.rootCertificate];
  const verifiers = ENVIRONMENTS.map(
    (environment) =>
      new SignedDataVerifier(roots, CHECKS_REVOCATION_ONLINE, environment, APP_ID, config.appAppleId),
  );

  /** A verifier checks the chain, the signature, the bundle id and its own environment, so at most one accepts. */
  async function verifySignedData<Payload>(
    errorCode: ErrorCode,
    decodePayload: (verifier: SignedDataVerifier) => Promise<Payload>,
  ): Promise<Payload> {
    try {
      return await Promise.any(verifiers.map(decodePayload));
    } catch (cause) {
      throw new ApiError(errorCode, `The data is not signed by the App Store for ${APP_ID}`, { cause });
    }
  }

  async function identifyTransaction(signedTransaction: string, errorCode: ErrorCode): Promise<string> {
    const { environment, originalTransactionId } = await verifySignedData(errorCode, (verifier) =>
      verifier.verifyAndDecodeTransaction(signedTransaction),
    );
    return `${environment}:${originalTransactionId}`;
  }

  async function fetchLastTransaction(subscriptionId: string) {
    const [environment, transactionId] = subscriptionIdPartsSchema.parse(subscriptionId.split(":"));
    const header = { alg: "ES256", kid: config.keyId, typ: "JWT" };
    const claims = { iss: config.issuerId, aud: "appstoreconnect-v1", bid: APP_ID };
    const token = await signRequestToken({ header, claims }, config.privateKey, clock.getTimeMs());

    const url = `${apiUrls[environment]}/inApps/v1/subscriptions/${encodeURIComponent(transactionId)}`;
    const response = await fetchUpstream(url, { headers: { Authorization: `Bearer ${token}` } });
    if (response.status === 404) return undefined;

    return parseUpstreamBody(response, statusResponseSchema)
      .data.flatMap((group) => group.lastTransactions)
      .find((item) => item.originalTransactionId === transactionId);
  }

  return {
    identifyReceipt: (signedTransaction) => identifyTransaction(signedTransaction, "invalid_receipt"),

    async identifyNotification({ payload }) {
      const { data } = await verifySignedData("invalid_notification", (verifier) =>
        verifier.verifyAndDecodeNotification(payload),
      );
      if (!data?.signedTransactionInfo) return null;
      return identifyTransaction(data.signedTransactionInfo, "invalid_notification");
    },

    async fetchSubscription(subscriptionId) {
      const item = await fetchLastTransaction(subscriptionId);
      if (!item) return null;

      const [transaction, renewalInfo] = await verifySignedData("unavailable", (verifier) =>
        Promise.all([
          verifier.verifyAndDecodeTransaction(item.signedTransactionInfo),
          verifier.verifyAndDecodeRenewalInfo(item.signedRenewalInfo),
        ]),
      );
      return mapAppStoreSubscription(item.status, transaction, renewalInfo);
    },
  };
}
