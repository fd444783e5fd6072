import { expect, test, type Page } from "@playwright/test";

import { collectConsoleProblems, getButton, openApp, openTab, pressButton, reloadApp } from "./support/app";
import { getBandLevelDb, readSynthOutput } from "./support/audioTap";
import {
  createTouchscreen,
  getCenter,
  getKnob,
  openMyPatches,
  selectTab,
  startMouseDrag,
} from "./support/freePlay";

const NOTE_FREQUENCIES_HZ = { C3: 130.8, E3: 164.8, G3: 196 };
const AUDIBLE_LEVEL_DB = -55;

/** Returns the notes of `NOTE_FREQUENCIES_HZ` whose fundamentals are in the synth's output. */
async function readAudibleNotes(page: Page): Promise<string[]> {
  const output = await readSynthOutput(page);
  return Object.entries(NOTE_FREQUENCIES_HZ)
    .filter(([, frequencyHz]) => getBandLevelDb(output, frequencyHz - 4, frequencyHz + 4) > AUDIBLE_LEVEL_DB)
    .map(([noteName]) => noteName);
}

async function readTrebleLevelDb(page: Page): Promise<number> {
  return getBandLevelDb(await readSynthOutput(page), 4000, 12000);
}

async function saveAsPreset(page: Page, name: string) {
  await pressButton(page, "Patch menu");
  await pressButton(page, "Save as");
  await page.getByRole("textbox", { name: "Patch name" }).fill(name);
  await pressButton(page, "Save patch");
  await expect(page.getByRole("textbox")).toBeHidden();
}

test.beforeEach(async ({ page }) => {
  await openApp(page, "newGuest");
  await openTab(page, "Free Play");
});

test("two held keys keep sounding while a third finger closes the filter", async ({ page }) => {
  await selectTab(page, "Filter");
  const touchscreen = await createTouchscreen(page);
  const knob = await getCenter(getKnob(page, "Filter cutoff"));
  await touchscreen.pressFinger(1, await getCenter(getButton(page, "C 3")));
  await touchscreen.pressFinger(2, await getCenter(getButton(page, "G 3")));
  await expect.poll(() => readTrebleLevelDb(page)).toBeGreaterThan(AUDIBLE_LEVEL_DB);

  await touchscreen.pressFinger(3, knob);
  for (let offsetY = 10; offsetY <= 120; offsetY += 10) {
    await touchscreen.moveFinger(3, { x: knob.x, y: knob.y + offsetY });
  }

  await expect.poll(() => readTrebleLevelDb(page)).toBeLessThan(AUDIBLE_LEVEL_DB - 20);
  await expect.poll(() => readAudibleNotes(page)).toEqual(["C3", "G3"]);
});

test("a key sounds when it is pressed in the middle of a knob drag", async ({ page }) => {
  const touchscreen = await createTouchscreen(page);
  const knob = await getCenter(getKnob(page, "Wave position"));
  await touchscreen.pressFinger(1, knob);
  await touchscreen.moveFinger(1, { x: knob.x, y: knob.y - 30 });

  await touchscreen.pressFinger(2, await getCenter(getButton(page, "E 3")));

  await expect.poll(() => readAudibleNotes(page)).toEqual(["E3"]);
});

test("a second finger changes the wave of a held note", async ({ page }) => {
  const touchscreen = await createTouchscreen(page);
  await page.getByRole("switch", { name: "Hold" }).click();
  await touchscreen.pressFinger(1, await getCenter(getButton(page, "C 3")));

  await touchscreen.pressFinger(2, await getCenter(page.getByRole("radio", { name: "Sine" })));
  await touchscreen.liftFingers();

  await expect(page.getByRole("radio", { name: "Sine" })).toBeChecked();
});

test("a glissando leaves only its last note sounding", async ({ page }) => {
  const touchscreen = await createTouchscreen(page);
  await touchscreen.pressFinger(1, await getCenter(getButton(page, "C 3")));

  await touchscreen.moveFinger(1, await getCenter(getButton(page, "E 3")));
  await touchscreen.moveFinger(1, await getCenter(getButton(page, "G 3")));

  await expect.poll(() => readAudibleNotes(page)).toEqual(["G3"]);
});

test("a cancelled touch ends its note", async ({ page }) => {
  const touchscreen = await createTouchscreen(page);
  await touchscreen.pressFinger(1, await getCenter(getButton(page, "C 3")));
  await expect.poll(() => readAudibleNotes(page)).toEqual(["C3"]);

  await touchscreen.cancelTouches();

  await expect.poll(() => readAudibleNotes(page)).toEqual([]);
});

test("the arrow keys turn a focused knob", async ({ page }) => {
  const knob = getKnob(page, "Sub level");

  await knob.press("ArrowUp");
  await knob.press("ArrowRight");

  await expect(knob).toHaveAttribute("aria-valuetext", "5%");
});

test("a double tap resets a dragged knob", async ({ page }) => {
  const knob = getKnob(page, "Oscillator 1 level");
  await startMouseDrag(page, await getCenter(knob), { x: 0, y: -90 });
  await page.mouse.up();
  await expect(knob).toHaveAttribute("aria-valuetext", "100%");

  await knob.dblclick();

  await expect(knob).toHaveAttribute("aria-valuetext", "80%");
});

test("every tab opens over a riff without a console problem", async ({ page }) => {
  const problems = collectConsoleProblems(page);
  await page.getByRole("switch", { name: "Riff" }).click();

  for (const name of ["Osc 2", "Timbre", "Voice", "Filter", "Env", "LFO", "Mod", "FX"])
    await selectTab(page, name);

  expect(problems).toEqual([]);
});

test('a second "Pad" is saved as "Pad 2", and a deleted "Pad" is gone after a reload', async ({ page }) => {
  await saveAsPreset(page, "Pad");
  await saveAsPreset(page, "Pad");
  await openMyPatches(page);
  await pressButton(page, "Options for Pad");
  await pressButton(page, "Delete");
  await expect(page.getByText("Deleted “Pad”")).toBeVisible();

  await reloadApp(page);
  await openMyPatches(page);

  await expect(getButton(page, /^Options for/)).toHaveAccessibleName("Options for Pad 2");
});
