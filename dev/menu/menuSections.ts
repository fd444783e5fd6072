import { DAY_MS, HOUR_MS } from "@/domain/time";

import type { DevServices } from "../createDevServices";
import type { DevControls } from "../devControls";
import { APPLE_OUTCOMES } from "../FakeAppleAuth";
import { BILLING_OUTCOMES } from "../FakeBilling";
import { SEEDED_LEARNER_NAMES } from "../seeded-learners/learners";

export type MenuItem = { text: string; isCurrent?: boolean; onSelect: () => void };
type MenuSection = { title: string; items: MenuItem[] };

function createOutcomeItems<Outcome extends string>(
  outcomes: readonly Outcome[],
  standIn: { outcome: Outcome },
): MenuItem[] {
  return outcomes.map((outcome) => ({
    text: outcome,
    isCurrent: standIn.outcome === outcome,
    onSelect: () => (standIn.outcome = outcome),
  }));
}

function createDeviceSections({ clock, network, audioSession, push }: DevServices): MenuSection[] {
  return [
    {
      title: `Clock: ${new Date(clock.getTimeMs()).toLocaleString()}`,
      items: [
        { text: "+1 hour", onSelect: () => clock.shiftTime(HOUR_MS) },
        { text: "+4 hours", onSelect: () => clock.shiftTime(4 * HOUR_MS) },
        { text: "+1 day", onSelect: () => clock.shiftTime(DAY_MS) },
        { text: "+7 days", onSelect: () => clock.shiftTime(7 * DAY_MS) },
        { text: "−1 day", onSelect: () => clock.shiftTime(-DAY_MS) },
        { text: "Real time", isCurrent: clock.offsetMs === 0, onSelect: () => clock.resetTime() },
      ],
    },
    {
      title: "Network",
      items: [
        { text: "Online", isCurrent: network.isConnected, onSelect: () => network.setOnline(true) },
        { text: "Offline", isCurrent: !network.isConnected, onSelect: () => network.setOnline(false) },
      ],
    },
    {
      title: "Audio",
      items: [
        { text: "Incoming call", onSelect: () => audioSession.simulateFocusLoss() },
        { text: "Unplug headphones", onSelect: () => audioSession.simulateUnplug() },
        { text: "Plug in headphones", onSelect: () => audioSession.setRoute("external") },
        {
          text: "Refuse to start",
          isCurrent: audioSession.isActivationRefused,
          onSelect: () => (audioSession.isActivationRefused = !audioSession.isActivationRefused),
        },
      ],
    },
    {
      title: "Notifications",
      items: [
        { text: "Allow in Settings", onSelect: () => push.setPermission("granted") },
        { text: "Deny in Settings", onSelect: () => push.setPermission("denied") },
        { text: "Tap the reminder", onSelect: () => push.simulateReminderTap() },
      ],
    },
  ];
}

function createAccountSections({ billing, appleAuth }: DevServices): MenuSection[] {
  const { isTrialEligible } = billing.account;
  return [
    { title: "Next purchase", items: createOutcomeItems(BILLING_OUTCOMES, billing) },
    {
      title: "Store account",
      items: [
        {
          text: "Trial available",
          isCurrent: isTrialEligible,
          onSelect: () => billing.setTrialEligible(!isTrialEligible),
        },
        { text: "Approve pending purchase", onSelect: () => billing.approvePendingPurchase() },
        { text: "Buy on another device", onSelect: () => billing.purchaseOnAnotherDevice("yearly") },
        { text: "Turn off renewal", onSelect: () => billing.changeSubscription({ willRenew: false }) },
        { text: "Fail a payment", onSelect: () => billing.changeSubscription({ status: "past_due" }) },
        {
          text: "Refund",
          onSelect: () => billing.changeSubscription({ status: "cancelled", willRenew: false }),
        },
        {
          text: "Expire",
          onSelect: () => billing.changeSubscription({ status: "expired", willRenew: false }),
        },
      ],
    },
    { title: "Next Apple sign-in", items: createOutcomeItems(APPLE_OUTCOMES, appleAuth) },
  ];
}

export function createMenuSections({ services, loadLearner, resetToWelcome }: DevControls): MenuSection[] {
  const learnerItems = SEEDED_LEARNER_NAMES.map((name) => ({
    text: name,
    onSelect: () => loadLearner(name),
  }));
  return [
    {
      title: "Replace the learner",
      items: [{ text: "Signed out", onSelect: resetToWelcome }, ...learnerItems],
    },
    ...createDeviceSections(services),
    ...createAccountSections(services),
  ];
}
