import { View } from "react-native";

import { RadioCard } from "@/src/components/ui/RadioCard";
import { Text } from "@/src/components/ui/Text";
import { PLAN_IDS, type Plan, type PlanId } from "@/src/services/billing/billingService";

import { describeOffer, describePrice, PLAN_NAMES, PLAN_PERIODS } from "./planText";
import { PRO_PALETTE } from "./ProBenefits";

type PlanListProps = {
  plans: Plan[];
  selectedId: PlanId;
  isDisabled: boolean;
  onSelect: (planId: PlanId) => void;
};

export function PlanList({ plans, selectedId, isDisabled, onSelect }: PlanListProps) {
  return (
    <View role="radiogroup" aria-label="Plan" className="gap-2.5">
      {plans.map((plan) => {
        const offer = describeOffer(plan, plans);
        return (
          <RadioCard
            key={plan.id}
            label={[PLAN_NAMES[plan.id], describePrice(plan), offer].filter(Boolean).join(", ")}
            isSelected={plan.id === selectedId}
            isDisabled={isDisabled}
            onSelect={() => onSelect(plan.id)}
          >
            <View className="flex-1 pr-1">
              <View className="flex-row flex-wrap items-center justify-between gap-x-3">
                <Text variant="bodyBold">{PLAN_NAMES[plan.id]}</Text>
                <Text variant="subheading">
                  {plan.displayPrice} / {PLAN_PERIODS[plan.id]}
                </Text>
              </View>
              {offer !== "" && (
                <Text variant="smallBold" color={PRO_PALETTE.base}>
                  {offer}
                </Text>
              )}
            </View>
          </RadioCard>
        );
      })}
    </View>
  );
}

export function PlanListSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading prices" className="gap-2.5">
      {PLAN_IDS.map((planId) => (
        <View key={planId} className="h-16 flex-row items-center gap-3 rounded-card bg-surface px-3.5">
          <View className="h-6 w-6 rounded-full bg-divider" />
          <View className="h-4 w-20 rounded-full bg-divider" />
          <View className="ml-auto h-4 w-28 rounded-full bg-divider" />
        </View>
      ))}
    </View>
  );
}
