import { Platform } from "react-native";

import { getPlayBillingModule } from "@/modules/store-billing/playBillingModule";
import { getStoreKitModule } from "@/modules/store-billing/storeKitModule";

import type { Clock } from "../clock";
import { createAppStoreBilling } from "./appStoreBilling";
import { BillingError, type BillingService } from "./billingService";
import { createPlayBilling } from "./playBilling";
import { convertToBillingError } from "./storeErrors";
import type { Network } from "../network/network";

/** Returns the platform's store, with what both stores share: the connection check and the error type. */
export function createStoreBilling(network: Network, clock: Clock): BillingService {
  const store =
    Platform.OS === "ios"
      ? createAppStoreBilling(getStoreKitModule(), clock)
      : createPlayBilling(getPlayBillingModule(), clock);

  async function callStore<Result>(request: () => Promise<Result>): Promise<Result> {
    try {
      return await request();
    } catch (error) {
      throw convertToBillingError(error);
    }
  }

  function callStoreOnline<Result>(request: () => Promise<Result>): Promise<Result> {
    return callStore(async () => {
      if (!(await network.isOnline())) throw new BillingError("offline", "The device has no connection");
      return request();
    });
  }

  return {
    getPlans: () => callStoreOnline(() => store.getPlans()),
    purchase: (planId) => callStoreOnline(() => store.purchase(planId)),
    restore: () => callStoreOnline(() => store.restore()),
    getEntitlement: () => callStore(() => store.getEntitlement()),
    finishPurchase: (purchase) => callStore(() => store.finishPurchase(purchase)),
    addUpdateListener: (listener) => store.addUpdateListener(listener),
    getManagementUrl: () => store.getManagementUrl(),
  };
}
