import * as fc from "fast-check";

import { grantsPro } from "@/domain/access/entitlement";
import { DAY_MS } from "@/domain/time";

import { estimatePlayEntitlement } from "../playEntitlement";

function createMonthlyPurchase(purchaseTimeMs: number) {
  return {
    productId: "earshape.pro.monthly",
    purchaseToken: "token",
    purchaseTimeMs,
    state: "purchased" as const,
    isAcknowledged: true,
    isAutoRenewing: true,
  };
}

it.each([
  ["2027-02-10", "2027-02-28T00:00:00.000Z"],
  ["2027-03-10", "2027-03-31T00:00:00.000Z"],
])("on %s, ends a monthly plan from January 31 at %s", (date, expectedEnd) => {
  const purchase = createMonthlyPurchase(Date.parse("2027-01-31"));

  expect(estimatePlayEntitlement(purchase, 0, Date.parse(date)).currentPeriodEnd).toBe(expectedEnd);
});

it("grants a listed monthly subscription now, and never 31 days ahead", () => {
  const purchaseTimes = fc.integer({ min: Date.parse("2026-01-01"), max: Date.parse("2030-01-01") });
  const ages = fc.integer({ min: 0, max: 2000 * DAY_MS });

  fc.assert(
    fc.property(purchaseTimes, ages, fc.nat(30), (purchaseTimeMs, ageMs, trialDays) => {
      const nowMs = purchaseTimeMs + ageMs;

      const entitlement = estimatePlayEntitlement(createMonthlyPurchase(purchaseTimeMs), trialDays, nowMs);

      expect([grantsPro(entitlement, nowMs), grantsPro(entitlement, nowMs + 31 * DAY_MS)]).toEqual([
        true,
        false,
      ]);
    }),
    { seed: 1, numRuns: 300 },
  );
});
