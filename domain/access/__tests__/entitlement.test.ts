import { buildEntitlement, NOON, NOON_MS } from "@/test/builders/syncData";

import { grantsPro, hasPro, NO_ENTITLEMENT, selectEntitlement } from "../entitlement";

describe.each([
  { status: "none", isProInPeriod: false },
  { status: "trialing", isProInPeriod: true },
  { status: "active", isProInPeriod: true },
  { status: "past_due", isProInPeriod: true },
  { status: "cancelled", isProInPeriod: false },
  { status: "expired", isProInPeriod: false },
] as const)("status $status", ({ status, isProInPeriod }) => {
  const entitlement = buildEntitlement({ status, currentPeriodEnd: NOON });

  it(`${isProInPeriod ? "grants" : "does not grant"} Pro just before currentPeriodEnd`, () => {
    expect(grantsPro(entitlement, NOON_MS - 1)).toBe(isProInPeriod);
  });

  it("does not grant Pro at currentPeriodEnd", () => {
    expect(grantsPro(entitlement, NOON_MS)).toBe(false);
  });
});

it("keeps Pro to the end of the period when auto-renew is off", () => {
  expect(grantsPro(buildEntitlement({ willRenew: false }), NOON_MS)).toBe(true);
});

it.each(["storeEntitlement", "serverEntitlement"])("grants Pro from the %s alone", (source) => {
  const expired = buildEntitlement({ status: "expired" });
  const sources = { storeEntitlement: expired, serverEntitlement: expired, [source]: buildEntitlement() };

  expect(hasPro(sources, NOON_MS)).toBe(true);
});

it("describes an expired subscription in preference to none", () => {
  const sources = {
    storeEntitlement: NO_ENTITLEMENT,
    serverEntitlement: buildEntitlement({ status: "expired" }),
  };

  expect(selectEntitlement(sources, NOON_MS).status).toBe("expired");
});

it("describes the newer of two entitlements that grant Pro", () => {
  const serverEntitlement = buildEntitlement({ willRenew: false, updatedAt: "2027-01-10T13:00:00.000Z" });

  expect(
    selectEntitlement({ storeEntitlement: buildEntitlement(), serverEntitlement }, NOON_MS).willRenew,
  ).toBe(false);
});
