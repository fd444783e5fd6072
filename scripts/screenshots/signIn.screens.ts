import type { Page, Route } from "@playwright/test";

import { getButton, openApp, openTab, pressButton } from "@/test/e2e/support/app";
import { getKnob } from "@/test/e2e/support/freePlay";
import { createEmailAddress, requestSignInCode, setOnline, signInWithEmail } from "@/test/e2e/support/signIn";

import { captureScreen } from "./captureScreen";
import { test } from "./deviceTest";

const CORS_HEADERS = { "access-control-allow-origin": "*" };

type ErrorBody = { code: string; retryAfterSeconds?: number };

async function failNextRequest(page: Page, urlPattern: string, status: number, error: ErrorBody) {
  const response = { status, json: { error }, headers: CORS_HEADERS };
  await page.route(urlPattern, (route) => route.fulfill(response), { times: 1 });
}

/** Resolves when the next request arrives, and leaves it unanswered. */
function stallNextRequest(page: Page, urlPattern: string): Promise<Route> {
  return new Promise((resolve) => void page.route(urlPattern, resolve, { times: 1 }));
}

test("welcome, email and code", async ({ page }) => {
  await openApp(page);
  await captureScreen(page, "welcome");
  for (const outcome of ["cancel", "fail"] as const) {
    await page.evaluate((value) => (earshapeDev.services.appleAuth.outcome = value), outcome);
    await pressButton(page, "Sign in with Apple");
    await captureScreen(page, `welcome-apple-${outcome}`);
  }

  await pressButton(page, "Continue with email");
  await captureScreen(page, "sign-in-email");
  await page.getByLabel("Email address").fill("ada@example");
  await pressButton(page, "Send me a code");
  await captureScreen(page, "sign-in-email-invalid");
  await page.getByLabel("Email address").fill("ada@example.com");
  await setOnline(page, false);
  await pressButton(page, "Send me a code");
  await captureScreen(page, "sign-in-email-offline");
  await setOnline(page, true);
  await failNextRequest(page, "**/auth/magic-link", 429, { code: "rate_limited", retryAfterSeconds: 840 });
  await pressButton(page, "Send me a code");
  await captureScreen(page, "sign-in-email-rate-limited");
  const stalledRoute = stallNextRequest(page, "**/auth/magic-link");
  await pressButton(page, "Send me a code");
  await captureScreen(page, "sign-in-email-sending");
  await (await stalledRoute).abort();
  await pressButton(page, "Back");

  const code = await requestSignInCode(page, createEmailAddress());
  await page.getByLabel("Sign-in code").fill("482");
  await captureScreen(page, "sign-in-code");
  await page.getByLabel("Sign-in code").fill(code === "482913" ? "482914" : "482913");
  await captureScreen(page, "sign-in-code-wrong");
  await page.evaluate(() => earshapeDev.services.clock.shiftTime(10 * 60_000));
  await failNextRequest(page, "**/verify", 400, { code: "expired_code" });
  await page.getByLabel("Sign-in code").fill(code);
  await getButton(page, "Send a new code").waitFor();
  await captureScreen(page, "sign-in-code-expired");
});

test("onboarding", async ({ page }) => {
  await openApp(page, { experienceLevel: null });
  await captureScreen(page, "onboarding-experience");
  await pressButton(page, "Continue");
  await captureScreen(page, "onboarding-reminder");
  await page.evaluate(() => (earshapeDev.services.push.promptAnswer = "denied"));
  await pressButton(page, /^Remind me at/);
  await captureScreen(page, "onboarding-reminder-denied");
  await pressButton(page, "Not now");
  await captureScreen(page, "onboarding-sound");
  await pressButton(page, "Play the test tone");
  await captureScreen(page, "onboarding-sound-playing");
  await pressButton(page, "I can't hear it");
  await captureScreen(page, "onboarding-sound-help");
});

test("account", async ({ page }) => {
  await openApp(page, { lessonCount: 3 });
  await openTab(page, "Profile");
  await pressButton(page, /^Account,/);
  await captureScreen(page, "account-guest");
  await pressButton(page, /^Erase my data/);
  await captureScreen(page, "account-erase");
  await pressButton(page, "Cancel");

  await signInWithEmail(page, createEmailAddress());
  await page.getByText(/follow you to any device/).waitFor();
  await captureScreen(page, "account-synced");
  await pressButton(page, /^Delete account/);
  await captureScreen(page, "account-delete");
  await pressButton(page, "Cancel");

  await pressButton(page, "Back");
  await captureScreen(page, "profile-free");

  await openTab(page, "Free Play");
  await getKnob(page, "Wave position").press("ArrowUp");
  await openTab(page, "Profile");
  const stalledRoute = stallNextRequest(page, "**/sync");
  await page.getByRole("switch", { name: "I already produce" }).click();
  await pressButton(page, /^Account,/);
  await captureScreen(page, "account-pending");
  const failRequest = (route: Route) => route.fulfill({ status: 500, headers: CORS_HEADERS });
  const route = await stalledRoute;
  // The app retries after two seconds, which a capture can outlast.
  await page.route("**/sync", failRequest);
  await failRequest(route);
  await captureScreen(page, "account-sync-delayed");
  await setOnline(page, false);
  await captureScreen(page, "account-offline-pending");
  await pressButton(page, "Sync now");
  await captureScreen(page, "account-still-offline");
  await pressButton(page, /^Sign out/);
  await captureScreen(page, "account-sign-out");
  await pressButton(page, "Sync and sign out");
  await captureScreen(page, "account-sign-out-unsynced");
  await pressButton(page, "Stay signed in");

  await failNextRequest(page, "**/sync", 401, { code: "unauthorized" });
  await setOnline(page, true);
  await page.getByText("Please sign in again").waitFor();
  await captureScreen(page, "welcome-signed-out");
});
