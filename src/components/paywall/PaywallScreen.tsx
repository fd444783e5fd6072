import { useState } from "react";
import { View } from "react-native";

import { LegalLinks } from "@/src/components/legal/LegalLinks";
import { Button } from "@/src/components/ui/Button";
import { NavigationBar } from "@/src/components/ui/NavigationBar";
import { Screen } from "@/src/components/ui/Screen";
import { Text } from "@/src/components/ui/Text";
import { COLORS } from "@/src/components/ui/tokens";
import { useIsPro } from "@/src/hooks/useAccess";
import { useBillingActions, usePlans } from "@/src/hooks/useBilling";
import { useIsCompactScreen } from "@/src/hooks/useIsCompactScreen";
import { useRequest } from "@/src/hooks/useRequest";
import type { RootScreenProps } from "@/src/navigation/routes";
import type { Plan, PlanId } from "@/src/services/billing/billingService";

import { ActBars } from "./ActBars";
import { BillingNotice } from "./BillingNotice";
import { PlanList, PlanListSkeleton } from "./PlanList";
import { describeRenewalTerms } from "./planText";
import { PRO_PALETTE, ProBenefits } from "./ProBenefits";
import { ProWelcome } from "./ProWelcome";

type PurchaseButtonProps = { plan: Plan; isBusy: boolean; isDisabled: boolean; onPress: () => void };

function PurchaseButton({ plan, ...buttonProps }: PurchaseButtonProps) {
  const idleLabel = plan.trialDays ? "Start free trial" : "Subscribe";

  return (
    <>
      <Button label={buttonProps.isBusy ? "Waiting for the store" : idleLabel} {...buttonProps} />
      <Text variant="small" color={COLORS.secondaryText} className="text-center">
        {describeRenewalTerms(plan)}
      </Text>
    </>
  );
}

export function PaywallScreen({ route }: RootScreenProps<"Paywall">) {
  const { purchasePlan, restorePurchase } = useBillingActions();
  const { data: plans, error: plansError, isPending: arePlansLoading, refetch: reloadPlans } = usePlans();
  const purchase = useRequest(purchasePlan);
  const restore = useRequest(restorePurchase);
  const [planId, setPlanId] = useState<PlanId>("yearly");
  const isCompactScreen = useIsCompactScreen();
  const isPro = useIsPro();

  // This also covers a pending purchase that is approved while the screen is open.
  if (isPro) {
    const isRestored = restore.isPending || restore.data === "restored";
    return <ProWelcome isRestored={isRestored} destination={route.params?.destination} />;
  }

  const plan = plans?.find(({ id }) => id === planId);

  function startPurchase() {
    restore.reset();
    purchase.mutate(planId);
  }

  function startRestore() {
    purchase.reset();
    restore.mutate();
  }

  const header = (
    <NavigationBar action="close">
      <Button
        label="Restore"
        variant="link"
        isBusy={restore.isPending}
        isDisabled={purchase.isPending}
        onPress={startRestore}
        className="-mr-4"
      />
    </NavigationBar>
  );

  const footer = (
    <>
      <BillingNotice
        outcome={purchase.data ?? restore.data}
        error={purchase.error ?? restore.error ?? (plans ? null : plansError)}
      />
      {plan ? (
        <PurchaseButton
          plan={plan}
          isBusy={purchase.isPending}
          isDisabled={restore.isPending}
          onPress={startPurchase}
        />
      ) : (
        <Button
          label={arePlansLoading ? "Getting prices" : "Try again"}
          isBusy={arePlansLoading}
          onPress={reloadPlans}
        />
      )}
      <LegalLinks />
    </>
  );

  return (
    <Screen palette={PRO_PALETTE} header={header} footer={footer}>
      <View className={`-mb-3 grow justify-center ${isCompactScreen ? "gap-2" : "gap-5"}`}>
        <ActBars />
        <View className="gap-2.5">
          <Text variant={isCompactScreen ? "subheading" : "title"} role="heading">
            Build any sound you can imagine
          </Text>
          {!isCompactScreen && <ProBenefits />}
        </View>
        {arePlansLoading && <PlanListSkeleton />}
        {plans && (
          <PlanList
            plans={plans}
            selectedId={planId}
            isDisabled={purchase.isPending || restore.isPending}
            onSelect={setPlanId}
          />
        )}
        {/* On a short phone the plans come first, so that large text or a notice does not hide the prices. */}
        {isCompactScreen && <ProBenefits />}
      </View>
    </Screen>
  );
}
