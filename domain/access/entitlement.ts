import { formatTimestamp, type Timestamp } from "../time";

export const ENTITLEMENT_PLANS = ["none", "monthly", "yearly"] as const;
export const ENTITLEMENT_STATUSES = [
  "none",
  "trialing",
  "active",
  "past_due",
  "cancelled",
  "expired",
] as const;

export type EntitlementPlan = (typeof ENTITLEMENT_PLANS)[number];
export type EntitlementStatus = (typeof ENTITLEMENT_STATUSES)[number];

export type Entitlement = {
  plan: EntitlementPlan;
  /** `cancelled` means refunded or revoked. Turning auto-renew off changes only `willRenew`. */
  status: EntitlementStatus;
  currentPeriodEnd: Timestamp | null;
  willRenew: boolean;
  updatedAt: Timestamp;
};

export const NO_ENTITLEMENT: Entitlement = {
  plan: "none",
  status: "none",
  currentPeriodEnd: null,
  willRenew: false,
  updatedAt: formatTimestamp(0),
};

const PRO_STATUSES: readonly EntitlementStatus[] = ["trialing", "active", "past_due"];

/** An entitlement, cached or fresh, is trusted until `currentPeriodEnd`. */
export function grantsPro({ status, currentPeriodEnd }: Entitlement, nowMs: number): boolean {
  return PRO_STATUSES.includes(status) && currentPeriodEnd !== null && nowMs < Date.parse(currentPeriodEnd);
}

/** The store's verified state on this device, and the account's entitlement on the server. */
export type EntitlementSources = { storeEntitlement: Entitlement; serverEntitlement: Entitlement };

/** Prefers the source that grants Pro, then the one that has had a subscription, then the newer. */
export function selectEntitlement(sources: EntitlementSources, nowMs: number): Entitlement {
  const { storeEntitlement: store, serverEntitlement: server } = sources;
  if (grantsPro(store, nowMs) !== grantsPro(server, nowMs)) return grantsPro(store, nowMs) ? store : server;
  if (store.status === "none") return server;
  if (server.status === "none") return store;
  return store.updatedAt >= server.updatedAt ? store : server;
}

export function hasPro(sources: EntitlementSources, nowMs: number): boolean {
  return grantsPro(selectEntitlement(sources, nowMs), nowMs);
}
