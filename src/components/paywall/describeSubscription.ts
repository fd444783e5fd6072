import type { Entitlement } from "@/domain/access/entitlement";
import { formatDate } from "@/src/components/ui/dateFormatting";

import { PLAN_NAMES } from "./planText";

const PROGRESS_STAYS = "Your progress and patches stay yours.";

/** `title` heads a sheet, `summary` fits a row, and `detail` says what happens next. */
type SubscriptionText = { title: string; summary: string; detail: string };

/** A cached status can outlive its period, so `isPro` decides whether the subscription has ended. */
export function describeSubscription(
  { plan, status, currentPeriodEnd, willRenew }: Entitlement,
  { isPro }: { isPro: boolean },
): SubscriptionText {
  if (status === "none" || plan === "none" || currentPeriodEnd === null) {
    return {
      title: "Earshape Pro",
      summary: "Unlock every module and unlimited hearts",
      detail: "You're on the free plan.",
    };
  }

  const endDate = formatDate(currentPeriodEnd);
  if (status === "cancelled")
    return { title: "Pro has ended", summary: "Refunded or canceled by the store", detail: PROGRESS_STAYS };
  if (status === "past_due") {
    return {
      title: "Check your payment method",
      summary: isPro ? `Payment problem. Pro lasts until ${endDate}` : "Paused by a payment problem",
      detail: "Update your payment method in the store to keep Pro.",
    };
  }
  if (!isPro) return { title: "Pro has ended", summary: `Ended ${endDate}`, detail: PROGRESS_STAYS };
  if (!willRenew) {
    return {
      title: "Auto-renew is off",
      summary: `Ends ${endDate} and won't renew`,
      detail: `You have Pro until then. ${PROGRESS_STAYS}`,
    };
  }
  if (status === "trialing") {
    return {
      title: "You're trying Pro",
      summary: `Free trial ends ${endDate}`,
      detail: `Your ${plan} plan starts then, unless you cancel at least a day before.`,
    };
  }
  return {
    title: "You have Pro",
    summary: `${PLAN_NAMES[plan]} plan renews ${endDate}`,
    detail: "Change or cancel it in the store where you bought it.",
  };
}
