import { openApp, pressButton } from "@/test/e2e/support/app";
import { dragKnobsUntilMatched, openDailyTab } from "@/test/e2e/support/daily";

import { captureScreen } from "./captureScreen";
import { test } from "./deviceTest";

test("daily", async ({ page }) => {
  await openApp(page);
  await openDailyTab(page, {});
  await captureScreen(page, "daily-no-streak");
  await openDailyTab(page, { streakDays: 12, daysSinceLastDaily: 3 });
  await captureScreen(page, "daily-lapsed");
  await page.getByText(/after you let go/).scrollIntoViewIfNeeded();
  await captureScreen(page, "daily-controls");
  await openDailyTab(page, { streakDays: 6 });
  await captureScreen(page, "daily-open");
  await pressButton(page, /^Hear /);
  await captureScreen(page, "daily-challenge");
  await pressButton(page, "Check");
  await captureScreen(page, "daily-failed");
  await pressButton(page, "Close");
  await captureScreen(page, "daily-leave");
  await pressButton(page, "Keep going");
  await dragKnobsUntilMatched(page);
  await pressButton(page, "Continue");
  await page.getByText("+20 XP", { exact: true }).waitFor();
  await captureScreen(page, "daily-complete");
  await pressButton(page, "Done");
  await captureScreen(page, "daily-done");
});
