import { expect, test, type Page } from "@playwright/test";

import { collectConsoleProblems, getButton, openApp, pressButton, reloadApp } from "./support/app";
import { getBandLevelDb, readSynthOutput } from "./support/audioTap";
import {
  createLessonDriver,
  expectSound,
  LESSON_IDS,
  MIN_AUDIBLE_RMS,
  openNextItem,
  readSteps,
} from "./support/lessons";

/** Returns the level above 3 kHz relative to the whole, or NaN during a rest. */
async function readBrightnessDb(page: Page): Promise<number> {
  const output = await readSynthOutput(page);
  if (output.rms < MIN_AUDIBLE_RMS) return NaN;
  return getBandLevelDb(output, 3000, 16000) - getBandLevelDb(output, 20, 16000);
}

test("a new learner completes Module 1 with sound, and finds the progress after a reload", async ({
  page,
}) => {
  test.slow();
  const consoleProblems = collectConsoleProblems(page);
  await openApp(page, "newGuest");
  const driver = await createLessonDriver(page);
  await pressButton(page, /^Module 1,/);

  for (const [lessonIndex, lessonId] of LESSON_IDS.slice(0, 4).entries()) {
    await pressButton(page, `Start lesson ${lessonIndex + 1}`);
    for (const step of readSteps(lessonId)) {
      await expect(page.getByRole("heading", { name: step.title, exact: true })).toBeVisible();
      await expectSound(page);
      await driver.completeStep(step);
    }
    await expect(page.getByRole("heading", { name: "Perfect lesson" })).toBeVisible();
    await pressButton(page, "Continue");
  }
  await reloadApp(page);

  await expect(getButton(page, /^Module 1, Waveforms, complete/i)).toBeVisible();
  await expect(getButton(page, "Level 1, 60 XP")).toBeVisible();
  expect(consoleProblems).toEqual([]);
});

test("changing the wave from sine to saw brightens the audio that leaves the AudioWorklet", async ({
  page,
}) => {
  await openApp(page, { stepIndex: readSteps("m01-l1").findIndex((step) => step.kind === "try") });
  await openNextItem(page);
  await expect.poll(() => readBrightnessDb(page), { intervals: [100] }).toBeLessThan(-60);

  await page.getByRole("radio", { name: "Saw" }).click();

  await expect.poll(() => readBrightnessDb(page), { intervals: [100] }).toBeGreaterThan(-15);
});

test("an interruption silences the AudioWorklet until Resume", async ({ page }) => {
  await openApp(page, "newGuest");
  await openNextItem(page);
  await expectSound(page);

  await page.evaluate(() => earshapeDev.services.audioSession.simulateFocusLoss());
  await expect.poll(async () => (await readSynthOutput(page)).rms).toBeLessThan(MIN_AUDIBLE_RMS / 100);
  await pressButton(page, "Resume");

  await expectSound(page);
});
