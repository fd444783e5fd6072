import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { BillingNotice } from "@/src/components/paywall/BillingNotice";
import { describeSubscription } from "@/src/components/paywall/describeSubscription";
import { PRO_PALETTE } from "@/src/components/paywall/ProBenefits";
import { Button } from "@/src/components/ui/Button";
import { IconCircle } from "@/src/components/ui/IconCircle";
import { PaletteContext } from "@/src/components/ui/palette";
import { Row } from "@/src/components/ui/Row";
import { Sheet } from "@/src/components/ui/Sheet";
import { useIsPro } from "@/src/hooks/useAccess";
import { useBillingActions, useOpenManagementPage } from "@/src/hooks/useBilling";
import { useEntitlement } from "@/src/hooks/useEntitlement";
import { useRequest } from "@/src/hooks/useRequest";

function RestoreButton() {
  const restore = useRequest(useBillingActions().restorePurchase);

  return (
    <>
      <Button label="Restore purchases" variant="link" isBusy={restore.isPending} onPress={restore.mutate} />
      <BillingNotice outcome={restore.data} error={restore.error} />
    </>
  );
}

/** Opens the paywall for a learner who has never subscribed, and the subscription's details for any other. */
export function SubscriptionRow() {
  const navigation = useNavigation();
  const entitlement = useEntitlement();
  const isPro = useIsPro();
  const openManagementPage = useOpenManagementPage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const { title, summary, detail } = describeSubscription(entitlement, { isPro });
  const canSubscribe = !isPro && entitlement.status !== "past_due";

  function openPaywall() {
    setIsSheetOpen(false);
    navigation.navigate("Paywall");
  }

  return (
    <PaletteContext value={PRO_PALETTE}>
      <Row
        title="Earshape Pro"
        subtitle={summary}
        leading={<IconCircle icon="crown" />}
        onPress={entitlement.status === "none" ? openPaywall : () => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={title}
          message={`${summary}. ${detail}`}
          illustration={<IconCircle icon="crown" size={56} />}
          onClose={() => setIsSheetOpen(false)}
        >
          {canSubscribe ? (
            <Button label="See plans" onPress={openPaywall} />
          ) : (
            <Button label="Manage subscription" onPress={openManagementPage} />
          )}
          <RestoreButton />
        </Sheet>
      )}
    </PaletteContext>
  );
}
