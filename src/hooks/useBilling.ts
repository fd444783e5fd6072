import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { Linking } from "react-native";

import { grantsPro } from "@/domain/access/entitlement";

import { useForegroundEffect } from "./useForegroundEffect";
import { useServices } from "./useServices";
import { useStores } from "./useStores";

export function useBillingActions() {
  return useStores().billingActions;
}

/** Loads the store's plans, and again on reconnect. They are not cached, because a purchase ends the trial offer. */
export function usePlans() {
  const { network } = useServices();
  const { loadPlans } = useBillingActions();
  const query = useQuery({
    queryKey: ["plans"],
    queryFn: loadPlans,
    networkMode: "always",
    retry: false,
    gcTime: 0,
  });
  const { refetch } = query;

  useEffect(() => {
    return network.addListener((isOnline) => {
      if (isOnline) void refetch();
    });
  }, [network, refetch]);

  return query;
}

/** Returns a function that opens the store's page for changing or canceling the subscription. */
export function useOpenManagementPage(): () => void {
  const { billing, crashReporter } = useServices();

  return async () => {
    try {
      await Linking.openURL(billing.getManagementUrl());
    } catch (error) {
      crashReporter.reportError(error, "billing");
    }
  };
}

/**
 * Checks the store at launch, on foreground, on a store update, on reconnect, on sign-in and at the end of the
 * period. Mount it once.
 */
export function usePurchaseRefresh(): void {
  const { billing, network } = useServices();
  const { session, time, entitlements } = useStores();
  const { refreshPurchase } = useBillingActions();

  useForegroundEffect(refreshPurchase);

  useEffect(() => {
    const subscriptions = [
      billing.addUpdateListener(refreshPurchase),
      network.addListener((isOnline) => {
        if (isOnline) void refreshPurchase();
      }),
      session.subscribe(({ status }, previous) => {
        if (status === "account" && previous.status !== "account") void refreshPurchase();
      }),
      // Play sends no update for a renewal.
      time.subscribe(({ nowMs }, previous) => {
        const { storeEntitlement } = entitlements.getState();
        const hasPeriodEnded =
          grantsPro(storeEntitlement, previous.nowMs) && !grantsPro(storeEntitlement, nowMs);
        if (hasPeriodEnded) void refreshPurchase();
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [billing, network, session, time, entitlements, refreshPurchase]);
}
