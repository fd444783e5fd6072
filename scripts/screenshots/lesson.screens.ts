import type { Page } from "@playwright/test";

import type { Learner } from "@/dev/seeded-learners/learners";
import type { Step } from "@/domain/course/steps";
import { getButton, openApp, pressButton } from "@/test/e2e/support/app";
import {
  createLessonDriver,
  expectSound,
  LESSON_IDS,
  openNextItem,
  readSteps,
} from "@/test/e2e/support/lessons";

import { captureScreen } from "./captureScreen";
import { test } from "./deviceTest";

/** Loads a learner whose saved step is the lesson's last step of `kind`, and stays on Path. */
async function prepareStep<Kind extends Step["kind"]>(
  page: Page,
  lessonId: string,
  kind: Kind,
  learner: Partial<Learner> = {},
) {
  const steps = readSteps(lessonId);
  const stepIndex = steps.findLastIndex((step) => step.kind === kind);
  await openApp(page, { lessonCount: LESSON_IDS.indexOf(lessonId), stepIndex, ...learner });
  const driver = await createLessonDriver(page);
  return {
    driver,
    step: steps[stepIndex] as Extract<Step, { kind: Kind }>,
    laterSteps: steps.slice(stepIndex + 1),
  };
}

async function openLesson(page: Page) {
  await openNextItem(page);
  await expectSound(page);
}

test("tutorial steps", async ({ page }) => {
  await prepareStep(page, "m01-l1", "narration", { stepIndex: 0 });
  await openLesson(page);
  await captureScreen(page, "lesson-examples");
  await pressButton(page, "Continue");
  await captureScreen(page, "lesson-narration");
  await page.evaluate(() => earshapeDev.services.audioSession.simulateUnplug());
  await captureScreen(page, "lesson-interrupted");
  await page.evaluate(() => (earshapeDev.services.audioSession.isActivationRefused = true));
  await pressButton(page, "Resume");
  await captureScreen(page, "lesson-audio-unavailable");
  await page.evaluate(() => (earshapeDev.services.audioSession.isActivationRefused = false));
  await pressButton(page, "Try again");
  await captureScreen(page, "lesson-headphone-hint");
  await pressButton(page, "Close");
  await captureScreen(page, "lesson-leave");
});

test("try step", async ({ page }) => {
  await prepareStep(page, "m01-l4", "try", { experienceLevel: "producer" });
  await openLesson(page);
  await captureScreen(page, "lesson-try");
  await page.getByRole("switch", { name: "Keys" }).click();
  await captureScreen(page, "lesson-try-keyboard");
});

test("A/B question", async ({ page }) => {
  const { driver, step } = await prepareStep(page, "m01-l1", "abChoice", { heartCount: 1 });
  await openLesson(page);
  await captureScreen(page, "lesson-ab-listening");
  await getButton(page, "Choose B").waitFor();
  await captureScreen(page, "lesson-ab");
  await driver.answerAbChoice(step, { isCorrect: false });
  await captureScreen(page, "lesson-ab-wrong");
  await pressButton(page, "Got it");
  await captureScreen(page, "lesson-out-of-hearts");
  await getButton(page, "Dismiss").click({ position: { x: 20, y: 20 } });
  await captureScreen(page, "lesson-paused");
});

test("identify question", async ({ page }) => {
  const { driver, step, laterSteps } = await prepareStep(page, "m01-l3", "identifyEffect");
  await openLesson(page);
  await captureScreen(page, "lesson-identify");
  await driver.answerIdentify(step, { isCorrect: false });
  await captureScreen(page, "lesson-identify-wrong");
  await pressButton(page, "Got it");
  await driver.completeSteps(laterSteps);
  await captureScreen(page, "lesson-retry");
  await driver.answerIdentify(step);
  await captureScreen(page, "lesson-identify-right");
  await pressButton(page, "Continue");
  await page.getByText("+10 XP").waitFor();
  await captureScreen(page, "lesson-complete");
});

test("knob match", async ({ page }) => {
  const { driver, step, laterSteps } = await prepareStep(page, "m01-l1", "patchMatch");
  await openLesson(page);
  await driver.matchControls(step);
  await captureScreen(page, "lesson-knob-match");
  await pressButton(page, "Check");
  await captureScreen(page, "lesson-knob-match-right");
  await pressButton(page, "Continue");
  await driver.completeSteps(laterSteps);
  await page.getByText("+10 XP").waitFor();
  await captureScreen(page, "lesson-perfect-achievement");
});

test("level up", async ({ page }) => {
  const { driver, step, laterSteps } = await prepareStep(page, "m03-l2", "patchMatch", { isPro: true });
  await openLesson(page);
  await driver.completeSteps([step, ...laterSteps]);
  await page.getByText("+10 XP").waitFor();
  await captureScreen(page, "lesson-level-up");
});

test("patch challenge", async ({ page }) => {
  const { driver, step } = await prepareStep(page, "m01-l4", "patchMatch");
  await openLesson(page);
  await captureScreen(page, "challenge-target");
  await driver.matchControls(step, ["osc1.wavetable"]);
  await captureScreen(page, "challenge-editing");
  await pressButton(page, "Check");
  await captureScreen(page, "challenge-failed");
  await pressButton(page, "Compare");
  await captureScreen(page, "challenge-comparing");
  await pressButton(page, "Done");
  await pressButton(page, "Check");
  await pressButton(page, "Check");
  await pressButton(page, "Hint");
  await captureScreen(page, "challenge-hint");
  await driver.matchControls(step);
  await pressButton(page, "Check");
  await captureScreen(page, "challenge-passed");
});
