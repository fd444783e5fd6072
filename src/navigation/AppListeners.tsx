import { useNavigation, type NavigationContainerRef } from "@react-navigation/native";
import { useEffect } from "react";

import { SignInLinkHandler } from "@/src/components/sign-in/SignInLinkHandler";
import { usePurchaseRefresh } from "@/src/hooks/useBilling";
import { useReminderSchedule } from "@/src/hooks/useReminder";
import { useServices } from "@/src/hooks/useServices";

import type { RootStackParamList } from "./routes";

function useReminderTaps(): void {
  const { push } = useServices();
  // Outside every screen, the navigation object is the container's.
  const container = useNavigation<NavigationContainerRef<RootStackParamList>>();

  useEffect(() => {
    return push.addReminderTapListener(() => {
      const hasTabs = container.getRootState()?.routeNames.includes("Tabs");
      if (hasTabs) container.navigate("Tabs", { screen: "Daily" }, { pop: true });
    });
  }, [push, container]);
}

/** Handles what reaches the app from outside: store updates, the reminder and the emailed link. */
export function AppListeners() {
  usePurchaseRefresh();
  useReminderSchedule();
  useReminderTaps();
  return <SignInLinkHandler />;
}
