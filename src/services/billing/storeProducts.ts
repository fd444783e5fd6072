import { BillingError, PLAN_IDS, PRODUCT_IDS, type PlanId } from "./billingService";

const DAYS_PER_UNIT = { Y: 365, M: 30, W: 7, D: 1 };

export const ALL_PRODUCT_IDS = Object.values(PRODUCT_IDS);

export function getPlanId(productId: string): PlanId {
  const planId = PLAN_IDS.find((id) => PRODUCT_IDS[id] === productId);
  if (!planId) throw new BillingError("failed", `No plan has the product id "${productId}"`);
  return planId;
}

export function getProduct<Product extends { id: string }>(products: Product[], planId: PlanId): Product {
  const product = products.find(({ id }) => id === PRODUCT_IDS[planId]);
  if (!product) throw new BillingError("unavailable", `The store does not sell "${PRODUCT_IDS[planId]}"`);
  return product;
}

/** `period` is an ISO 8601 duration in whole days or more, such as "P1W" or "P4W2D". */
export function convertPeriodToDays(period: string): number {
  return Object.entries(DAYS_PER_UNIT).reduce((dayCount, [unit, daysPerUnit]) => {
    const unitCount = new RegExp(`(\\d+)${unit}`).exec(period)?.[1] ?? 0;
    return dayCount + Number(unitCount) * daysPerUnit;
  }, 0);
}
