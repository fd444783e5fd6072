import type { Entitlement } from "@/domain/access/entitlement";
import { DAY_MS, formatTimestamp } from "@/domain/time";
import type { PlayPurchase } from "@/modules/store-billing/playBillingModule";

import type { PlanId } from "./billingService";
import { getPlanId } from "./storeProducts";

const MONTHS_PER_PERIOD: Record<PlanId, number> = { yearly: 12, monthly: 1 };

/**
 * On the device, Play says only that a subscription is current and when it began. The end of its period is
 * calculated from those. The server reads the exact time from Google once the learner has an account.
 */
export function estimatePlayEntitlement(
  purchase: PlayPurchase,
  trialDays: number,
  nowMs: number,
): Entitlement {
  const plan = getPlanId(purchase.productId);
  const firstPaymentMs = purchase.purchaseTimeMs + trialDays * DAY_MS;
  const isTrialing = trialDays > 0 && nowMs < firstPaymentMs;
  const periodEndMs = isTrialing ? firstPaymentMs : findNextRenewalMs(plan, firstPaymentMs, nowMs);
  return {
    plan,
    status: isTrialing ? "trialing" : "active",
    currentPeriodEnd: formatTimestamp(periodEndMs),
    willRenew: purchase.isAutoRenewing,
    // Older than the server's entitlement, so that the exact one is displayed.
    updatedAt: formatTimestamp(purchase.purchaseTimeMs),
  };
}

function findNextRenewalMs(plan: PlanId, firstPaymentMs: number, nowMs: number): number {
  for (let periodCount = 1; ; periodCount++) {
    const renewalMs = addMonths(firstPaymentMs, periodCount * MONTHS_PER_PERIOD[plan]);
    if (renewalMs > nowMs) return renewalMs;
  }
}

/** A day that the target month lacks becomes that month's last day. */
function addMonths(timeMs: number, monthCount: number): number {
  const date = new Date(timeMs);
  const dayOfMonth = date.getUTCDate();
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  if (date.getUTCDate() !== dayOfMonth) date.setUTCDate(0);
  return date.getTime();
}
