import { openApp, pressButton } from "@/test/e2e/support/app";

import { captureScreen } from "./captureScreen";
import { test } from "./deviceTest";

test("new learner", async ({ page }) => {
  await openApp(page, "newGuest");
  await captureScreen(page, "path-new");
  await pressButton(page, "5 hearts");
  await captureScreen(page, "path-hearts-sheet");
  await pressButton(page, "Got it");
  await pressButton(page, /^Module 1,/);
  await captureScreen(page, "module-new");
});

test("learner in Module 1", async ({ page }) => {
  await openApp(page, { lessonCount: 2, stepIndex: 3, heartCount: 0, experienceLevel: "producer" });
  await captureScreen(page, "path-producer");
  await pressButton(page, /^Module 1,/);
  await captureScreen(page, "module-in-progress");
  await pressButton(page, "Continue lesson 3");
  await captureScreen(page, "module-out-of-hearts");
});

test("Pro learner", async ({ page }) => {
  await openApp(page, { isPro: true, lessonCount: 6, streakDays: 6, dueReviews: 2 });
  await captureScreen(page, "path-in-progress");
  await pressButton(page, "Unlimited hearts");
  await captureScreen(page, "path-hearts-unlimited");
  await pressButton(page, "Got it");
  await pressButton(page, /^Module 1,/);
  await captureScreen(page, "module-complete");
  await pressButton(page, "Back");
  await pressButton(page, /^Module 4,/);
  await captureScreen(page, "module-not-reached");
  await pressButton(page, /^Lesson 1,/);
  await captureScreen(page, "module-lesson-locked");
});

test("complete course", async ({ page }) => {
  await openApp(page, "courseComplete");
  await captureScreen(page, "path-course-complete");
  for (const actId of [2, 3, 4, 5, 6, 7]) {
    await page.getByText(`Act ${actId}`, { exact: true }).evaluate((element) => element.scrollIntoView());
    await captureScreen(page, `path-act-${actId}`);
  }
});
