import { openApp, pressButton } from "@/test/e2e/support/app";
import { openMyPatches } from "@/test/e2e/support/freePlay";

import { captureScreen } from "./captureScreen";
import { test } from "./deviceTest";

test("no patches", async ({ page }) => {
  await openApp(page, "newGuest");
  await openMyPatches(page);
  await captureScreen(page, "my-patches-empty");
  await pressButton(page, "Start from a factory sound");
  await captureScreen(page, "my-patches-factory");
});

test("presets and checkpoint patches", async ({ page }) => {
  await openApp(page, {
    isPro: true,
    lessonCount: 76,
    isCheckpointOpen: true,
    presets: ["Pad", "Pad 2", "Night Drive"],
  });
  await openMyPatches(page);
  await captureScreen(page, "my-patches-list");
  await pressButton(page, /^Night Drive,/);
  await captureScreen(page, "my-patches-previewing");
  await pressButton(page, "Options for Pad 2");
  await captureScreen(page, "my-patches-row-menu");
  await pressButton(page, "Delete");
  await captureScreen(page, "my-patches-deleted");
  await page.getByRole("searchbox").fill("trumpet");
  await captureScreen(page, "my-patches-no-result");
});
