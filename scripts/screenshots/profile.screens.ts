import type { Page } from "@playwright/test";

import type { BillingOutcome } from "@/dev/FakeBilling";
import type { Entitlement } from "@/domain/access/entitlement";
import { DAY_MS, formatTimestamp } from "@/domain/time";
import { getButton, openApp, openTab, pressButton } from "@/test/e2e/support/app";

import { captureScreen } from "./captureScreen";
import { test } from "./deviceTest";

const SUBSCRIPTION_CHANGES: Record<string, Partial<Entitlement>> = {
  trialing: { status: "trialing" },
  active: { status: "active" },
  "past-due": { status: "past_due" },
  "not-renewing": { status: "active", willRenew: false },
  expired: { status: "expired", currentPeriodEnd: formatTimestamp(Date.now() - DAY_MS) },
};

async function setBillingOutcome(page: Page, outcome: BillingOutcome) {
  await page.evaluate((value) => (earshapeDev.services.billing.outcome = value), outcome);
}

async function stallBillingMethod(page: Page, methodName: "getPlans" | "purchase") {
  await page.evaluate((name) => {
    earshapeDev.services.billing[name] = () => new Promise<never>(() => {});
  }, methodName);
}

async function scrollToSettings(page: Page) {
  await page.getByRole("heading", { name: "Settings" }).evaluate((element) => element.scrollIntoView());
}

test("paywall", async ({ page }) => {
  await openApp(page, "newGuest");
  await setBillingOutcome(page, "offline");
  await pressButton(page, /^Module 2,/);
  await captureScreen(page, "paywall-offline");
  await setBillingOutcome(page, "succeed");
  await pressButton(page, "Try again");
  await captureScreen(page, "paywall");
  await pressButton(page, "Restore");
  await captureScreen(page, "paywall-nothing-to-restore");
  for (const outcome of ["cancel", "fail", "pending", "succeed"] as const) {
    await setBillingOutcome(page, outcome);
    await pressButton(page, "Start free trial");
    await captureScreen(page, `paywall-${outcome}`);
  }

  await page.evaluate(() => earshapeDev.services.billing.resetAccount());
  await page.evaluate(() => earshapeDev.services.billing.purchaseOnAnotherDevice("monthly"));
  await pressButton(page, "Restore");
  await captureScreen(page, "paywall-restored");

  await page.evaluate(() => earshapeDev.services.billing.resetAccount());
  await page.evaluate(() => earshapeDev.services.billing.setTrialEligible(false));
  await pressButton(page, "Close");
  await pressButton(page, /^Module 2,/);
  await captureScreen(page, "paywall-no-trial");
  await stallBillingMethod(page, "purchase");
  await pressButton(page, "Subscribe");
  await captureScreen(page, "paywall-purchasing");
  await pressButton(page, "Close");
  await stallBillingMethod(page, "getPlans");
  await pressButton(page, /^Module 2,/);
  await captureScreen(page, "paywall-loading");
});

test("profile", async ({ page }) => {
  await openApp(page, { lessonCount: 3, streakDays: 6, presets: 2 });
  await openTab(page, "Profile");
  await captureScreen(page, "profile-guest");
  await pressButton(page, /^7 Days,/);
  await captureScreen(page, "profile-achievement");
  await pressButton(page, "Done");

  for (const [name, changes] of Object.entries(SUBSCRIPTION_CHANGES)) {
    await page.evaluate((value) => earshapeDev.services.billing.changeSubscription(value), changes);
    await pressButton(page, /^Earshape Pro, (?!Unlock)/);
    await captureScreen(page, `profile-${name}`);
    await page.keyboard.press("Escape");
    await getButton(page, "Restore purchases").waitFor({ state: "hidden" });
  }

  await scrollToSettings(page);
  await captureScreen(page, "profile-reminder-off");
  await page.getByRole("switch", { name: "Daily reminder" }).click();
  await page.getByRole("slider", { name: "Backing track volume" }).click();
  await captureScreen(page, "profile-reminder-on");
  await pressButton(page, /^Reminder time,/);
  await captureScreen(page, "profile-reminder-time");
  await page.evaluate(() => earshapeDev.services.push.setPermission("denied"));
  await pressButton(page, "Save time");
  await captureScreen(page, "profile-reminder-denied");

  await pressButton(page, "Privacy");
  await captureScreen(page, "legal-privacy");
  await pressButton(page, "Back");
  await pressButton(page, "Terms of use");
  await captureScreen(page, "legal-terms");
  await pressButton(page, "Back");
  await pressButton(page, "Licenses and credits");
  await captureScreen(page, "legal-licenses");
  await pressButton(page, /^Narration voice,/);
  await captureScreen(page, "legal-credit");
});
