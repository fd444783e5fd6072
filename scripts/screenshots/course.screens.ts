import { expect } from "@playwright/test";

import { collectConsoleProblems, openApp } from "@/test/e2e/support/app";
import {
  createLessonDriver,
  expectSound,
  LESSON_IDS,
  openNextItem,
  readSteps,
} from "@/test/e2e/support/lessons";

import { captureScreen } from "./captureScreen";
import { test } from "./deviceTest";

/** One lesson of each act. */
const SAMPLE_LESSON_IDS = ["m03-l2", "m10-l4", "m14-l2", "m15-l3", "m22-l1", "m24-l4", "m26-l3"];

for (const lessonId of SAMPLE_LESSON_IDS) {
  test(`every step of ${lessonId}`, async ({ page }) => {
    const consoleProblems = collectConsoleProblems(page);
    await openApp(page, { isPro: true, lessonCount: LESSON_IDS.indexOf(lessonId) });
    const driver = await createLessonDriver(page);
    await openNextItem(page);

    for (const [stepIndex, step] of readSteps(lessonId).entries()) {
      await expectSound(page);
      await captureScreen(page, `course-${lessonId}-${String(stepIndex + 1).padStart(2, "0")}`);
      await driver.completeStep(step);
    }

    await expect(page.getByRole("heading", { name: "Perfect lesson" })).toBeVisible();
    expect(consoleProblems).toEqual([]);
  });
}
