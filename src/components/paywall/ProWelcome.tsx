import { StackActions, useNavigation } from "@react-navigation/native";

import { CompletionView } from "@/src/components/completion/CompletionView";
import { Card } from "@/src/components/ui/Card";
import { DRAWINGS } from "@/src/components/ui/line-art/drawings";
import { getModule } from "@/src/data/course/course";
import { useCourseAccess } from "@/src/hooks/useAccess";
import { useEntitlement } from "@/src/hooks/useEntitlement";
import type { PaywallDestination } from "@/src/navigation/routes";

import { describeSubscription } from "./describeSubscription";
import { PRO_PALETTE, ProBenefits } from "./ProBenefits";

function describeDestination(destination: PaywallDestination): string {
  if (destination.name === "Module") return getModule(destination.params.moduleId).title;
  return destination.name === "Checkpoint" ? "the checkpoint" : "the placement test";
}

type ProWelcomeProps = { isRestored: boolean; destination?: PaywallDestination };

export function ProWelcome({ isRestored, destination }: ProWelcomeProps) {
  const navigation = useNavigation();
  const { summary } = describeSubscription(useEntitlement(), { isPro: true });

  const { getCheckpointState } = useCourseAccess();
  // The Pro lock hides the order lock, so a tapped checkpoint can still be locked after the purchase.
  const isDestinationLocked =
    destination?.name === "Checkpoint" && getCheckpointState(destination.params.actId) === "orderLocked";
  const primaryAction =
    destination && !isDestinationLocked
      ? {
          label: `Continue to ${describeDestination(destination)}`,
          onPress: () => navigation.dispatch(StackActions.replace(destination.name, destination.params)),
        }
      : { label: "Continue", onPress: navigation.goBack };

  return (
    <CompletionView
      palette={PRO_PALETTE}
      drawing={DRAWINGS.harmonics}
      title={isRestored ? "Pro is restored" : "Welcome to Pro"}
      message={`${summary}.`}
      primaryAction={primaryAction}
    >
      <Card>
        <ProBenefits />
      </Card>
    </CompletionView>
  );
}
