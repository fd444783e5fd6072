import { expect, test } from "@playwright/test";

import { collectConsoleProblems, getButton, openApp, pressButton, reloadApp } from "./support/app";
import { dragKnobsUntilMatched, openDailyTab } from "./support/daily";
import { expectSound } from "./support/lessons";

test("a learner passes the Daily Patch by dragging knobs, with only the feedback to go on", async ({
  page,
}) => {
  const consoleProblems = collectConsoleProblems(page);
  await openApp(page);
  await openDailyTab(page, { streakDays: 3 });
  await pressButton(page, /^Hear today's sound/);
  await expectSound(page);

  await dragKnobsUntilMatched(page);
  await pressButton(page, "Continue");
  await pressButton(page, "Done");
  await reloadApp(page);

  await expect(getButton(page, "4-day streak")).toBeVisible();
  await expect(getButton(page, "Level 1, 80 XP")).toBeVisible();
  expect(consoleProblems).toEqual([]);
});
