import { expect, test } from "@playwright/test";

import { collectConsoleProblems, getButton, openApp, openTab, pressButton, reloadApp } from "./support/app";
import { createLessonDriver, expectSound, openNextItem, readSteps } from "./support/lessons";
import { createEmailAddress, setOnline, signInWithEmail, skipOnboarding } from "./support/signIn";

test("a new learner goes from Welcome through onboarding to a purchase, with a clean console", async ({
  page,
}) => {
  const consoleProblems = collectConsoleProblems(page);
  await openApp(page);

  await pressButton(page, "Try it without an account");
  await pressButton(page, "Continue");
  await page.getByRole("slider", { name: "Time of day" }).click({ position: { x: 1, y: 20 } });
  await pressButton(page, /^Remind me at 12:00\sAM$/);
  await pressButton(page, "Play the test tone");
  await expectSound(page);
  await pressButton(page, "I can hear it");
  await pressButton(page, /^Module 2,/);
  await pressButton(page, "Start free trial");
  await pressButton(page, "Continue to Wavetables");
  await expect(page.getByRole("heading", { name: "Wavetables" })).toBeVisible();
  await reloadApp(page);
  await openTab(page, "Profile");

  await expect(getButton(page, /^Earshape Pro, Free trial ends/)).toBeVisible();
  await expect(page.getByRole("switch", { name: "Daily reminder" })).toBeChecked();
  expect(consoleProblems).toEqual([]);
});

test("a lesson completed offline gives its XP to a second device after reconnecting", async ({
  page: phone,
  browser,
}) => {
  const email = createEmailAddress();
  await openApp(phone);
  await signInWithEmail(phone, email);
  await skipOnboarding(phone);
  const driver = await createLessonDriver(phone);

  // A phone has the audio in its bundle, but a browser loads it from Metro, so only the app's requests are cut off.
  await setOnline(phone, false);
  await openNextItem(phone);
  await expectSound(phone);
  await driver.completeSteps(readSteps("m01-l1"));
  await expect(phone.getByRole("heading", { name: "Perfect lesson" })).toBeVisible();

  const tabletContext = await browser.newContext();
  const tablet = await tabletContext.newPage();
  await openApp(tablet, "newGuest");
  await openTab(tablet, "Profile");
  await pressButton(tablet, /^Account,/);
  await signInWithEmail(tablet, email);
  await expect(getButton(tablet, "Sync now")).toBeVisible();
  await pressButton(tablet, "Back");
  await expect(getButton(tablet, "Account, Synced just now")).toBeVisible();
  await expect(tablet.getByText("0 / 100 XP", { exact: true })).toBeVisible();

  const push = phone.waitForResponse(
    (response) => response.url().endsWith("/sync") && response.request().method() === "POST",
  );
  await setOnline(phone, true);
  await push;
  await reloadApp(tablet);

  await expect(getButton(tablet, "Level 1, 15 XP")).toBeVisible();
  await tabletContext.close();
});
