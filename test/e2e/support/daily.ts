import { expect, type Page } from "@playwright/test";

import type { Learner } from "@/dev/seeded-learners/learners";

import { openTab, pressButton, waitForLaunch } from "./app";
import { getCenter, getKnob, startMouseDrag } from "./freePlay";

/** A Friday whose four controls are all continuous knobs. */
const DAILY_NOON = "2027-01-15T12:00";
/** 0.14 of a turn. The default tolerance spans 0.16, so one drag cannot pass over it. */
const DRAG_DISTANCE = 28;
const MAX_TRY_COUNT = 40;

/** Opens the Daily tab on a fixed date. Call it after `openApp`. */
export async function openDailyTab(page: Page, learner: Partial<Learner>) {
  await page.evaluate((localTime) => earshapeDev.services.clock.setTime(Date.parse(localTime)), DAILY_NOON);
  await page.evaluate((description) => earshapeDev.loadLearner(description), learner);
  await waitForLaunch(page);
  await openTab(page, "Daily");
}

/** Checks, reads the feedback and drags the knob that it names, until the patch passes. It never reads the target. */
export async function dragKnobsUntilMatched(page: Page) {
  const feedback = page.getByText(/ too (high|low)$/);
  const passHeading = page.getByRole("heading", { name: "That's a match" });
  for (let tryCount = 0; tryCount < MAX_TRY_COUNT; tryCount++) {
    const tryLabel = await page.getByText(/^Try \d+$/).innerText();
    await pressButton(page, "Check");
    await expect(passHeading.or(page.getByText(/^Try \d+$/).filter({ hasNotText: tryLabel }))).toBeVisible();
    if (await passHeading.isVisible()) return;
    const [knobName = "", direction] = (await feedback.innerText()).split(" too ");
    const knob = getKnob(page, knobName);
    await knob.hover();
    await startMouseDrag(page, await getCenter(knob), {
      x: 0,
      y: direction === "high" ? DRAG_DISTANCE : -DRAG_DISTANCE,
    });
    await page.mouse.up();
  }
  throw new Error(`The patch did not pass within ${MAX_TRY_COUNT} tries`);
}
