import type { PlayBillingModule, PlayProduct, PlayPurchase } from "@/modules/store-billing/playBillingModule";

import type { Clock } from "../clock";
import {
  BillingError,
  PLAN_IDS,
  type BillingService,
  type Plan,
  type PlanId,
  type PurchaseResult,
  type StorePurchase,
} from "./billingService";
import { estimatePlayEntitlement } from "./playEntitlement";
import { loadTrialDays, saveTrialDays } from "./playTrialStore";
import { getNativeErrorCode } from "./storeErrors";
import { ALL_PRODUCT_IDS, convertPeriodToDays, getPlanId, getProduct } from "./storeProducts";

export function createPlayBilling(play: PlayBillingModule, clock: Clock): BillingService {
  async function createPurchase(playPurchase: PlayPurchase): Promise<StorePurchase> {
    const { purchaseToken } = playPurchase;
    const trialDays = await loadTrialDays(purchaseToken);
    return {
      id: purchaseToken,
      entitlement: estimatePlayEntitlement(playPurchase, trialDays, clock.getTimeMs()),
      receipt: { store: "google", purchaseToken },
    };
  }

  /** Returns null when `playPurchases` holds neither a paid nor a pending subscription. */
  async function findResult(playPurchases: PlayPurchase[]): Promise<PurchaseResult | null> {
    const paidPurchase = playPurchases.find(({ state }) => state === "purchased");
    if (paidPurchase) return { outcome: "purchased", purchase: await createPurchase(paidPurchase) };
    return playPurchases.some(({ state }) => state === "pending") ? { outcome: "pending" } : null;
  }

  async function launchPurchase(planId: PlanId): Promise<PurchaseResult | null> {
    const product = getProduct(await play.getProducts(ALL_PRODUCT_IDS), planId);
    const { offerToken, plan } = selectOffer(product);
    try {
      const playPurchases = await play.purchaseProduct(product.id, offerToken);
      for (const { purchaseToken } of playPurchases) await saveTrialDays(purchaseToken, plan.trialDays ?? 0);
      return await findResult(playPurchases);
    } catch (error) {
      const errorCode = getNativeErrorCode(error);
      if (errorCode === "ERR_PLAY_USER_CANCELED") return { outcome: "cancelled" };
      if (errorCode === "ERR_PLAY_ITEM_ALREADY_OWNED") return findResult(await play.getPurchases());
      throw error;
    }
  }

  async function getEntitlement() {
    const result = await findResult(await play.getPurchases());
    return result?.outcome === "purchased" ? result.purchase : null;
  }

  return {
    getEntitlement,
    // Play has no separate restore: its query covers every device of the Google account.
    restore: getEntitlement,
    async getPlans() {
      const products = await play.getProducts(ALL_PRODUCT_IDS);
      return PLAN_IDS.map((planId) => selectOffer(getProduct(products, planId)).plan);
    },
    async purchase(planId) {
      // The plans are separate products, so Play would bill for both if a subscriber bought the other one.
      const result = (await findResult(await play.getPurchases())) ?? (await launchPurchase(planId));
      if (!result) throw new BillingError("failed", `Play returned no purchase for the plan "${planId}"`);
      return result;
    },
    async finishPurchase({ id }) {
      const playPurchase = (await play.getPurchases()).find(({ purchaseToken }) => purchaseToken === id);
      if (!playPurchase?.isAcknowledged) await play.acknowledgePurchase(id);
    },
    addUpdateListener(listener) {
      const subscription = play.addListener("onPurchasesUpdated", () => listener());
      return () => subscription.remove();
    },
    getManagementUrl: () => "https://play.google.com/store/account/subscriptions",
  };
}

/** Takes a free trial that leads straight to the base price, or else the base plan: the paywall states no others. */
function selectOffer({ id, offers }: PlayProduct): { offerToken: string; plan: Plan } {
  const trialOffer = offers.find(({ phases }) => phases.length === 2 && phases[0]?.priceMicros === 0);
  const offer = trialOffer ?? offers.find(({ phases }) => phases.length === 1);
  const trialPhase = trialOffer?.phases[0];
  const paidPhase = offer?.phases.at(-1);
  if (!offer || !paidPhase) throw new BillingError("unavailable", `The product "${id}" has no base plan`);

  return {
    offerToken: offer.offerToken,
    plan: {
      id: getPlanId(id),
      displayPrice: paidPhase.formattedPrice,
      price: paidPhase.priceMicros / 1_000_000,
      currencyCode: paidPhase.currencyCode,
      trialDays: trialPhase ? convertPeriodToDays(trialPhase.billingPeriod) : null,
    },
  };
}
