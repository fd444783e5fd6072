import { isJsonObject } from "@/domain/synth/objectPaths";

import { BillingError, type BillingErrorCode } from "./billingService";

const BILLING_ERROR_CODES: Record<string, BillingErrorCode> = {
  ERR_STOREKIT_NETWORK: "offline",
  ERR_STOREKIT_NOT_ALLOWED: "unavailable",
  ERR_PLAY_NETWORK_ERROR: "offline",
  ERR_PLAY_SERVICE_UNAVAILABLE: "offline",
  ERR_PLAY_BILLING_UNAVAILABLE: "unavailable",
  ERR_PLAY_FEATURE_NOT_SUPPORTED: "unavailable",
  ERR_PLAY_ITEM_UNAVAILABLE: "unavailable",
};

/** Returns an empty string for an error that did not come from a native module. */
export function getNativeErrorCode(error: unknown): string {
  return isJsonObject(error) && typeof error.code === "string" ? error.code : "";
}

export function convertToBillingError(error: unknown): BillingError {
  if (error instanceof BillingError) return error;
  return new BillingError(BILLING_ERROR_CODES[getNativeErrorCode(error)] ?? "failed", String(error));
}
