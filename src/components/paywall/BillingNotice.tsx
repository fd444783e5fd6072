import { Notice } from "@/src/components/playback/Notice";
import type { IconName } from "@/src/components/ui/Icon";
import { BillingError, type BillingErrorCode } from "@/src/services/billing/billingService";
import type { PurchaseOutcome, RestoreOutcome } from "@/src/stores/billing/billingActions";

type Outcome = PurchaseOutcome | RestoreOutcome;

const NOTICES: Record<Outcome | BillingErrorCode, { icon: IconName; title: string; message: string }> = {
  purchased: {
    icon: "hourglass-half",
    title: "Waiting for the store",
    message: "If Pro doesn't start in a moment, tap Restore.",
  },
  pending: {
    icon: "hourglass-half",
    title: "Waiting for approval",
    message: "Pro starts by itself once your purchase is approved.",
  },
  cancelled: { icon: "circle-info", title: "Purchase canceled", message: "You haven't been charged." },
  restored: { icon: "check", title: "Pro is restored", message: "Every module is open." },
  nothingToRestore: {
    icon: "circle-info",
    title: "Nothing to restore",
    message: "This store account has no active subscription.",
  },
  offline: {
    icon: "wifi",
    title: "We can't reach the store",
    message: "Purchases need a connection. Check yours and try again.",
  },
  unavailable: {
    icon: "ban",
    title: "Purchases aren't available",
    message: "Check your store account and this phone's restrictions.",
  },
  failed: {
    icon: "circle-exclamation",
    title: "That didn't go through",
    message: "The store had a problem. Try again in a moment.",
  },
};

type BillingNoticeProps = { outcome?: Outcome; error: Error | null };

/** Explains how a request to the store ended. It is empty until one has. */
export function BillingNotice({ outcome, error }: BillingNoticeProps) {
  if (error) return <Notice {...NOTICES[error instanceof BillingError ? error.code : "failed"]} />;
  return outcome ? <Notice {...NOTICES[outcome]} /> : null;
}
