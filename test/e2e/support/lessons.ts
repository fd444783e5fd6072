import { execFileSync } from "node:child_process";

import { expect, type Page } from "@playwright/test";

import course from "@/content/course.json" with { type: "json" };
import type { Step } from "@/domain/course/steps";
import type { PatchParams } from "@/domain/synth/patchParams";
import { LessonDriver } from "@/test/drivers/LessonDriver";

import { getButton, pressButton } from "./app";
import { readSynthOutput } from "./audioTap";
import { REPOSITORY_ROOT } from "./baseConfig";

declare global {
  var soundingPatch: PatchParams;
}

export const LESSON_IDS = course.modules.flatMap(({ lessonIds }) => lessonIds);

/** Playwright cannot import the app's content loaders, so a script resolves the steps under tsx. */
export function readSteps(contentId: string): Step[] {
  const scriptArguments = ["--import", "tsx", "scripts/content/printSteps.ts", contentId];
  return JSON.parse(
    execFileSync(process.execPath, scriptArguments, { cwd: REPOSITORY_ROOT, encoding: "utf8" }),
  );
}

/** About 20 dB below a note that is ducked under narration. */
export const MIN_AUDIBLE_RMS = 0.003;

export async function expectSound(page: Page) {
  await expect
    .poll(async () => (await readSynthOutput(page)).rms, { intervals: [100] })
    .toBeGreaterThan(MIN_AUDIBLE_RMS);
}

/** Opens the next lesson or checkpoint from the card at the top of Path. */
export function openNextItem(page: Page) {
  return pressButton(page, /^(Start|Continue) · /);
}

/** Call it after the page has loaded and before a lesson opens. */
export async function createLessonDriver(page: Page): Promise<LessonDriver> {
  await page.evaluate(() => {
    const { synthEngine } = earshapeDev.services;
    const { setPatch } = synthEngine;
    synthEngine.setPatch = (patch) => setPatch((globalThis.soundingPatch = patch));
  });

  return new LessonDriver({
    press(role, name, radioGroupName) {
      const scope = radioGroupName
        ? page.getByRole("radiogroup", { name: radioGroupName, exact: true })
        : page;
      return scope.getByRole(role, { name, exact: true }).click();
    },
    waitForButton: (name) => expect(getButton(page, name)).toBeEnabled(),
    stepKnob: (name, direction) =>
      page
        .getByRole("slider", { name, exact: true })
        .press(direction === "increment" ? "ArrowUp" : "ArrowDown"),
    getSoundingPatch: () => page.evaluate(() => globalThis.soundingPatch),
  });
}
