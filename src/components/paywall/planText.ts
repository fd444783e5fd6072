import { formatCount } from "@/src/components/ui/formatting";
import type { Plan, PlanId } from "@/src/services/billing/billingService";

export const PLAN_NAMES: Record<PlanId, string> = { yearly: "Yearly", monthly: "Monthly" };
export const PLAN_PERIODS: Record<PlanId, string> = { yearly: "year", monthly: "month" };

/** Compares a year of `plan` with twelve months. It rounds down, so that it never overstates the saving. */
function calculateSavingPercent(plan: Plan, plans: Plan[]): number {
  const monthlyPlan = plans.find(({ id }) => id === "monthly");
  if (plan.id !== "yearly" || !monthlyPlan) return 0;
  return Math.floor(100 * (1 - plan.price / (12 * monthlyPlan.price)));
}

/** Returns "7 days free · Save 49%", or an empty string for a plan with neither. */
export function describeOffer(plan: Plan, plans: Plan[]): string {
  const savingPercent = calculateSavingPercent(plan, plans);
  const trial = plan.trialDays ? [`${formatCount(plan.trialDays, "day")} free`] : [];
  const saving = savingPercent > 0 ? [`Save ${savingPercent}%`] : [];
  return [...trial, ...saving].join(" · ");
}

export function describePrice({ id, displayPrice }: Plan): string {
  return `${displayPrice} a ${PLAN_PERIODS[id]}`;
}

export function describeRenewalTerms(plan: Plan): string {
  const trial = plan.trialDays ? `Free for ${formatCount(plan.trialDays, "day")}, then ` : "";
  return `${trial}${describePrice(plan)}. Renews until you cancel.`;
}
