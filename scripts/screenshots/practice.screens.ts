import { readFileSync } from "node:fs";

import type { Page } from "@playwright/test";

import course from "@/content/course.json" with { type: "json" };
import { drawPlacementQuestions } from "@/domain/drills/placement";
import type { DrillRound } from "@/domain/sync/records";
import { formatTimestamp, HOUR_MS } from "@/domain/time";
import { getButton, openApp, openTab, pressButton } from "@/test/e2e/support/app";
import { REPOSITORY_ROOT } from "@/test/e2e/support/baseConfig";

import { captureScreen } from "./captureScreen";
import { test } from "./deviceTest";

/** With a constant random source, every draw takes the first item, and A is always the correct sound. */
function fixRandomDraws(page: Page) {
  return page.evaluate(() => {
    Math.random = () => 0;
  });
}

function selectRadio(page: Page, name: string) {
  return page.getByRole("radio", { name, exact: true }).click();
}

async function chooseSound(page: Page, isCorrect: boolean) {
  await getButton(page, "Choose B").waitFor();
  if (isCorrect) await selectRadio(page, "Sound A");
  await pressButton(page, /^Choose /);
}

function createRounds(skillId: string, thresholds: (number | null)[]): DrillRound[] {
  return thresholds.map((threshold, index) => ({
    skillId,
    threshold,
    correctCount: 8,
    questionCount: 10,
    nextDifficulty: 0.4,
    trialHistory: [1, 1, 0.8, 1, 0.6, 1, 0.6, 1, 0.5, 1, 0.5, 1, 0.4, 1, 0.4, 1, 0.3, 1, 0.3, 0],
    completedAt: formatTimestamp(Date.now() - (thresholds.length - index) * HOUR_MS),
  }));
}

async function takePlacementTest(page: Page, missedIndexes: number[]) {
  const readLesson = (id: string) =>
    JSON.parse(readFileSync(`${REPOSITORY_ROOT}/content/lessons/${id}.json`, "utf8"));
  const questions = drawPlacementQuestions(
    course.modules.filter(({ actId }) => actId === 1),
    readLesson,
    () => 0,
  );
  for (const [index, { step }] of questions.entries()) {
    const isCorrect = !missedIndexes.includes(index);
    if (step.kind === "abChoice") {
      await chooseSound(page, isCorrect);
    } else {
      await selectRadio(page, step.options.find(({ id }) => (id === step.correct) === isCorrect)!.label);
      await pressButton(page, /^Choose /);
    }
    await pressButton(page, /^(Continue|Got it)$/);
  }
}

test("review", async ({ page }) => {
  await openApp(page, {
    lessonCount: 2,
    heartCount: 2,
    dueReviews: ["m01-l1.find-sine", "m01-l2.find-brighter"],
  });
  await fixRandomDraws(page);
  await openTab(page, "Practice");
  await captureScreen(page, "practice-due");
  await pressButton(page, "Start review");
  await captureScreen(page, "practice-question");
  await chooseSound(page, true);
  await captureScreen(page, "practice-heart-restored");
  await pressButton(page, "Continue");
  await chooseSound(page, false);
  await pressButton(page, "Got it");
  await captureScreen(page, "practice-summary");
});

test("no hearts", async ({ page }) => {
  await openApp(page, "outOfHearts");
  await openTab(page, "Practice");
  await captureScreen(page, "practice-no-hearts");
  await pressButton(page, /^Your ear profile/);
  await captureScreen(page, "ear-profile-empty");
  await fixRandomDraws(page);
  await pressButton(page, /^Train next/);
  await chooseSound(page, true);
  await captureScreen(page, "drill-answered");
});

test("drills", async ({ page }) => {
  const drillRounds = [
    ...createRounds("waveform", [null, 0.42, 0.3, 0.33, 0.21, 0.15, 0.16, 0.09]),
    ...createRounds("brightness", [null, 1, 0.7, 0.55]),
    ...createRounds("attack", [null]),
    ...createRounds("detune", [0.6, 0.5, 0.55]),
  ];
  await openApp(page, { isPro: true, lessonCount: 116, drillRounds });
  await openTab(page, "Practice");
  await captureScreen(page, "practice-nothing-due");
  await getButton(page, /^FM amount/).scrollIntoViewIfNeeded();
  await captureScreen(page, "practice-drills");
  await pressButton(page, /^Effects, /);
  await captureScreen(page, "drill-naming");
  await pressButton(page, "Close");
  await pressButton(page, /^Your ear profile/);
  await captureScreen(page, "ear-profile");
  await fixRandomDraws(page);
  await pressButton(page, /^Brightness, /);
  await captureScreen(page, "drill-question");
  for (const answer of "yyynyyyyny") {
    await chooseSound(page, answer === "y");
    await pressButton(page, /^(Continue|Got it)$/);
  }
  await captureScreen(page, "drill-result");
});

test("placement", async ({ page }) => {
  await openApp(page, "proProducer");
  await fixRandomDraws(page);
  await pressButton(page, /^Take the placement test/);
  await captureScreen(page, "placement-intro");
  await pressButton(page, "Start the test");
  await captureScreen(page, "placement-question");
  await takePlacementTest(page, [2, 6, 7]);
  await captureScreen(page, "placement-failed");
  await pressButton(page, "Take the test again");
  await takePlacementTest(page, [3]);
  await captureScreen(page, "placement-passed");
});
