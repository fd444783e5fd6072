import { randomUUID } from "node:crypto";

import { bearerAuth } from "hono/bearer-auth";
import type { JWTPayload } from "jose";

import { createGooglePlayClient } from "../../src/billing/google/googlePlayClient";
import type { Clock } from "../../src/clock";
import { PERIOD_END } from "../support/TestClock";
import { startMockService } from "./mockService";
import { createTokenIssuer, generateRsaKeys } from "./tokenIssuer";

const ACCOUNT_EMAIL = "play@earshape.test";
const ACCESS_TOKEN = "mock-access-token";
const PURCHASES_PATH = "/androidpublisher/v3/applications/:packageName/purchases";
const PUSH_CLAIMS = {
  iss: "https://accounts.google.com",
  aud: "https://api.earshape.test/notifications/google",
  email: "push@earshape.test",
  email_verified: true,
};

const ACTIVE_PURCHASE = {
  packageName: "com.earshape.app",
  productId: "earshape.pro.yearly",
  state: "ACTIVE",
  offerPhase: "basePrice",
  expiryTime: PERIOD_END,
  renewalCount: 0,
};

type Purchase = typeof ACTIVE_PURCHASE & {
  purchaseToken: string;
  linkedPurchaseToken?: string;
  /** The `renewalCount` of the order that was voided. */
  voidedRenewal?: number;
};

function formatPurchase(purchase: Purchase) {
  const lineItem = {
    productId: purchase.productId,
    expiryTime: purchase.expiryTime,
    latestSuccessfulOrderId: `GPA.${purchase.purchaseToken}..${purchase.renewalCount}`,
    // Google omits a field that is false.
    autoRenewingPlan: ["CANCELED", "EXPIRED"].includes(purchase.state) ? {} : { autoRenewEnabled: true },
    offerPhase: { [purchase.offerPhase]: {} },
  };
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${purchase.state}`,
    linkedPurchaseToken: purchase.linkedPurchaseToken,
    lineItems: [lineItem],
  };
}

/** Serves Google's OAuth, key and Play Developer APIs. `client` is the production client, pointed at them. */
export async function startMockGooglePlay(clock: Clock) {
  const { app, url, beginOutage, requireToken } = await startMockService(clock);
  const urls = { api: url, token: `${url}/token`, keySet: `${url}/certs` };
  const issuer = createTokenIssuer(clock);
  const { publicKey, privateKey } = generateRsaKeys();
  const purchases = new Map<string, Purchase>();

  app.get("/certs", (context) => context.json(issuer.keySet));

  app.post("/token", async (context) => {
    const form = await context.req.parseBody();
    const scope = "https://www.googleapis.com/auth/androidpublisher";
    await requireToken(form.assertion, publicKey, {
      alg: "RS256",
      iss: ACCOUNT_EMAIL,
      aud: urls.token,
      scope,
    });
    if (form.grant_type !== "urn:ietf:params:oauth:grant-type:jwt-bearer") return context.body(null, 400);
    return context.json({ access_token: ACCESS_TOKEN, expires_in: 3599 });
  });

  app.use("/androidpublisher/*", bearerAuth({ token: ACCESS_TOKEN }));

  app.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, (context) => {
    const purchase = purchases.get(context.req.param("token"));
    if (!purchase) return context.body(null, 410);
    if (purchase.packageName !== context.req.param("packageName")) return context.body(null, 400);
    return context.json(formatPurchase(purchase));
  });

  // One order a page, so that the client has to follow the pagination.
  app.get(`${PURCHASES_PATH}/voidedpurchases`, (context) => {
    if (context.req.query("type") !== "1") return context.json({});
    const orders = [...purchases.values()]
      .filter((purchase) => purchase.voidedRenewal !== undefined)
      .map(({ purchaseToken, voidedRenewal }) => ({
        purchaseToken,
        orderId: `GPA.${purchaseToken}..${voidedRenewal}`,
      }));
    const pageIndex = Number(context.req.query("token") ?? 0);
    return context.json({
      voidedPurchases: orders.slice(pageIndex, pageIndex + 1),
      tokenPagination: pageIndex + 1 < orders.length ? { nextPageToken: String(pageIndex + 1) } : undefined,
    });
  });

  const config = {
    serviceAccount: { email: ACCOUNT_EMAIL, privateKey },
    pushAccountEmail: PUSH_CLAIMS.email,
    pushAudience: PUSH_CLAIMS.aud,
  };
  return {
    client: createGooglePlayClient(config, clock, urls),
    beginOutage,
    /** A test changes the store's state by assigning to the returned object. */
    addPurchase(overrides: Partial<Purchase> = {}): Purchase {
      const purchase = { ...ACTIVE_PURCHASE, purchaseToken: `token.${randomUUID()}`, ...overrides };
      purchases.set(purchase.purchaseToken, purchase);
      return purchase;
    },
    removePurchase: ({ purchaseToken }: Purchase) => purchases.delete(purchaseToken),
    createReceipt: ({ purchaseToken }: Purchase) => ({ store: "google", purchaseToken }),
    signPushToken: (claims: JWTPayload = {}, signer = issuer) =>
      signer.signToken({ ...PUSH_CLAIMS, ...claims }),
    createNotification({ packageName, purchaseToken }: Purchase, kind = "subscriptionNotification") {
      const content = JSON.stringify({ packageName, [kind]: { purchaseToken } });
      return { message: { data: Buffer.from(content).toString("base64") } };
    },
  };
}
