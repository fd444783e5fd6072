import { expect } from "@playwright/test";

import { getButton, openApp } from "@/test/e2e/support/app";

import { captureScreen } from "./captureScreen";
import { test } from "./deviceTest";

test("splash", async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => {
    earshapeDev.services.database.openFile = () => new Promise(() => {});
    return earshapeDev.relaunchApp();
  });
  await captureScreen(page, "launch-splash");
});

test("storage failure", async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => {
    earshapeDev.services.crashReporter.reportError = () => {};
    earshapeDev.services.database.openFile = () => Promise.reject(new Error("database or disk is full"));
    return earshapeDev.relaunchApp();
  });
  await expect(getButton(page, "Try again")).toBeVisible();
  await captureScreen(page, "launch-storage-failure");
});

test("unexpected error", async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => {
    // Expo's development overlay covers the screen when an error is logged.
    console.error = () => {};
    earshapeDev.services.clock.getTimeMs = () => {
      throw new Error("Simulated failure");
    };
    return earshapeDev.relaunchApp();
  });
  await expect(getButton(page, "Restart Earshape")).toBeVisible();
  await captureScreen(page, "launch-unexpected-error");
});
