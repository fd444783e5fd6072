import { jwtVerify } from "jose";
import { z } from "zod";

import { ApiError } from "../../api/errors";
import { APP_ID } from "../../appIdentity";
import type { Clock } from "../../clock";
import { createKeyResolver, fetchUpstream, parseUpstreamBody } from "../../upstream";
import type { StoreClient, StoreNotification } from "../storeClient";
import { createAccessTokenSource, type ServiceAccount } from "./accessTokens";
import { findCurrentLineItem, mapGooglePlaySubscription, purchaseSchema } from "./googlePlayStatus";

export type GooglePlayConfig = {
  serviceAccount: ServiceAccount;
  /** The service account and the audience of the Pub/Sub push subscription. */
  pushAccountEmail: string;
  pushAudience: string;
};

const GOOGLE_URLS = {
  api: "https://androidpublisher.googleapis.com",
  token: "https://oauth2.googleapis.com/token",
  keySet: "https://www.googleapis.com/oauth2/v3/certs",
};
const GOOGLE_ISSUERS = ["https://accounts.google.com", "accounts.google.com"];

/** The token becomes a path segment, so it must not be "." or "..". */
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.:=+/-]*$/;
/** A token that is malformed or another app's, one that is unknown, and one that expired over 60 days ago. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

const purchaseReferenceSchema = z.object({ purchaseToken: z.string().regex(PURCHASE_TOKEN_PATTERN) });
const notificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: purchaseReferenceSchema.optional(),
  voidedPurchaseNotification: purchaseReferenceSchema.optional(),
});
const voidedPageSchema = z.object({
  voidedPurchases: z.array(z.object({ orderId: z.string() })).default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).optional(),
});

export function createGooglePlayClient(
  config: GooglePlayConfig,
  clock: Clock,
  urls = GOOGLE_URLS,
): StoreClient {
  const getAccessToken = createAccessTokenSource(config.serviceAccount, clock, urls.token);
  const resolveKey = createKeyResolver(urls.keySet);
  // Any Google Cloud account can obtain a token for this audience, so the sender must be checked too.
  const senderSchema = z.object({
    email: z.literal(config.pushAccountEmail),
    email_verified: z.literal(true),
  });

  async function fetchPurchasesResource(path: string) {
    const url = `${urls.api}/androidpublisher/v3/applications/${APP_ID}/purchases/${path}`;
    return fetchUpstream(url, { headers: { Authorization: `Bearer ${await getAccessToken()}` } });
  }

  /** Searches the orders that were voided in the last 30 days. `type=1` includes subscriptions. */
  async function isOrderVoided(orderId: string, pageToken?: string): Promise<boolean> {
    const query = new URLSearchParams({ type: "1", ...(pageToken && { token: pageToken }) });
    const page = parseUpstreamBody(
      await fetchPurchasesResource(`voidedpurchases?${query}`),
      voidedPageSchema,
    );
    if (page.voidedPurchases.some((purchase) => purchase.orderId === orderId)) return true;

    const nextPageToken = page.tokenPagination?.nextPageToken;
    return nextPageToken ? isOrderVoided(orderId, nextPageToken) : false;
  }

  async function verifyNotification({ payload, bearerToken = "" }: StoreNotification) {
    try {
      const token = await jwtVerify(bearerToken, resolveKey, {
        algorithms: ["RS256"],
        issuer: GOOGLE_ISSUERS,
        audience: config.pushAudience,
        currentDate: new Date(clock.getTimeMs()),
      });
      senderSchema.parse(token.payload);
      return notificationSchema.parse(JSON.parse(Buffer.from(payload, "base64").toString()));
    } catch (cause) {
      if (cause instanceof ApiError) throw cause;
      throw new ApiError("invalid_notification", "The Pub/Sub token or message.data is invalid", { cause });
    }
  }

  return {
    // A purchase token is opaque. Google verifies it when the subscription is fetched.
    identifyReceipt(purchaseToken) {
      if (PURCHASE_TOKEN_PATTERN.test(purchaseToken)) return Promise.resolve(purchaseToken);
      return Promise.reject(new ApiError("invalid_receipt", "purchaseToken is malformed"));
    },

    async identifyNotification(notification) {
      const content = await verifyNotification(notification);
      if (content.packageName !== APP_ID) return null;
      return (content.subscriptionNotification ?? content.voidedPurchaseNotification)?.purchaseToken ?? null;
    },

    async fetchSubscription(purchaseToken) {
      const response = await fetchPurchasesResource(
        `subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`,
      );
      if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) return null;

      const purchase = parseUpstreamBody(response, purchaseSchema);
      const state = mapGooglePlaySubscription(purchase, clock.getTimeMs());
      const orderId = findCurrentLineItem(purchase)?.latestSuccessfulOrderId;
      // Voiding an order stops renewal, and the list of voided orders has a small daily quota.
      if (!state || state.willRenew || !orderId) return state;
      return (await isOrderVoided(orderId)) ? { ...state, status: "cancelled" } : state;
    },
  };
}
