import { createAppStoreClient } from "../../src/billing/apple/appStoreClient";
import type { Clock } from "../../src/clock";
import { parseBearerToken } from "../../src/http/middleware";
import { PERIOD_END } from "../support/TestClock";
import { createAppStoreSigner } from "./appStoreSigner";
import { startMockService } from "./mockService";
import { generateEcKeys } from "./tokenIssuer";

const APP_APPLE_ID = 1234567890;
const API_TOKEN_FIELDS = {
  alg: "ES256",
  typ: "JWT",
  kid: "KEY456",
  iss: "issuer-id",
  aud: "appstoreconnect-v1",
  bid: "com.earshape.app",
};

const ACTIVE_SUBSCRIPTION = {
  bundleId: "com.earshape.app",
  environment: "Production",
  productId: "earshape.pro.yearly",
  status: 1,
  autoRenewStatus: 1,
  expiresDate: Date.parse(PERIOD_END),
};

type Subscription = typeof ACTIVE_SUBSCRIPTION & {
  originalTransactionId: string;
  offerDiscountType?: string;
  gracePeriodExpiresDate?: number;
};

/** Serves the App Store Server API for both environments. `client` is the production client, pointed at it. */
export async function startMockAppStore(clock: Clock) {
  const { app, url, beginOutage, requireToken } = await startMockService(clock);
  const storeSigner = await createAppStoreSigner();
  const { publicKey, privateKey } = generateEcKeys();
  const subscriptions = new Map<string, Subscription>();

  function signTransaction(subscription: Subscription, signer = storeSigner) {
    const { originalTransactionId, bundleId, environment, productId, expiresDate, offerDiscountType } =
      subscription;
    return signer.signPayload({
      originalTransactionId,
      bundleId,
      environment,
      productId,
      expiresDate,
      offerDiscountType,
    });
  }

  app.get("/:environment/inApps/v1/subscriptions/:transactionId", async (context) => {
    await requireToken(parseBearerToken(context.req.header("authorization")), publicKey, API_TOKEN_FIELDS);
    const subscription = subscriptions.get(context.req.param("transactionId"));
    if (subscription?.environment !== context.req.param("environment")) {
      return context.json({ errorCode: 4040010, errorMessage: "Transaction id not found." }, 404);
    }

    const { originalTransactionId, status, environment, autoRenewStatus, gracePeriodExpiresDate } =
      subscription;
    const lastTransaction = {
      originalTransactionId,
      status,
      signedTransactionInfo: await signTransaction(subscription),
      signedRenewalInfo: await storeSigner.signPayload({
        environment,
        autoRenewStatus,
        gracePeriodExpiresDate,
      }),
    };
    return context.json({ data: [{ lastTransactions: [lastTransaction] }] });
  });

  /** A test changes the store's state by assigning to the returned object. */
  function addSubscription(overrides: Partial<Subscription> = {}): Subscription {
    const subscription = {
      ...ACTIVE_SUBSCRIPTION,
      originalTransactionId: String(2000 + subscriptions.size),
      ...overrides,
    };
    subscriptions.set(subscription.originalTransactionId, subscription);
    return subscription;
  }

  async function createReceipt(subscription: Subscription, signer = storeSigner) {
    return { store: "apple", signedTransaction: await signTransaction(subscription, signer) };
  }

  /** Without a subscription, this is the notification of App Store Connect's test button. */
  async function createNotification(subscription?: Subscription, signer = storeSigner) {
    const { bundleId, environment } = subscription ?? ACTIVE_SUBSCRIPTION;
    const signedTransactionInfo = subscription && (await signTransaction(subscription, signer));
    const data = { appAppleId: APP_APPLE_ID, bundleId, environment, signedTransactionInfo };
    return {
      signedPayload: await signer.signPayload({
        notificationType: subscription ? "DID_RENEW" : "TEST",
        data,
      }),
    };
  }

  const { rootCertificate } = storeSigner;
  const config = {
    appAppleId: APP_APPLE_ID,
    issuerId: "issuer-id",
    keyId: "KEY456",
    privateKey,
    rootCertificate,
  };
  const client = createAppStoreClient(config, clock, {
    Production: `${url}/Production`,
    Sandbox: `${url}/Sandbox`,
  });
  return { client, addSubscription, createReceipt, createNotification, beginOutage };
}
