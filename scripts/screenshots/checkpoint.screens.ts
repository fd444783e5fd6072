import type { Page } from "@playwright/test";

import type { PatchMatchStep } from "@/domain/course/steps";
import { openApp, pressButton } from "@/test/e2e/support/app";
import { createLessonDriver, expectSound, openNextItem, readSteps } from "@/test/e2e/support/lessons";

import { captureScreen } from "./captureScreen";
import { test } from "./deviceTest";

async function openCheckpoint(page: Page, actId: 3 | 7) {
  await openApp(page, `checkpoint${actId}Open`);
  const driver = await createLessonDriver(page);
  await openNextItem(page);
  await expectSound(page);
  return driver;
}

test("checkpoint", async ({ page }) => {
  const [step] = readSteps("act-3") as [PatchMatchStep];
  const driver = await openCheckpoint(page, 3);
  await captureScreen(page, "checkpoint-target");
  await driver.hearBothSounds();
  await captureScreen(page, "checkpoint-editing");
  await pressButton(page, "Check");
  await captureScreen(page, "checkpoint-failed");
  await pressButton(page, "Compare");
  await captureScreen(page, "checkpoint-comparing");
  await pressButton(page, "Done");
  await pressButton(page, "Close");
  await captureScreen(page, "checkpoint-leave");
  await pressButton(page, "Keep going");
  await driver.followFeedback(step);
  await captureScreen(page, "checkpoint-passed");
  await pressButton(page, "Continue");
  await page.getByText("+50 XP").filter({ visible: true }).waitFor();
  await captureScreen(page, "checkpoint-saved-level-up");
});

test("largest checkpoint", async ({ page }) => {
  const driver = await openCheckpoint(page, 7);
  await driver.hearBothSounds();
  for (const title of ["Osc 1", "Osc 2", "Filter", "Env", "LFO", "Mod", "FX"]) {
    await page.getByRole("tab", { name: title, exact: true }).click();
    await captureScreen(page, `checkpoint-page-${title.toLowerCase().replace(" ", "")}`);
  }
  await pressButton(page, "Check");
  await captureScreen(page, "checkpoint-page-failed");
  await page.getByRole("switch", { name: "Keys" }).click();
  await captureScreen(page, "checkpoint-page-keyboard");
});
