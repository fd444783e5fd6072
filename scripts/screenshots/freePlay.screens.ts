import type { Page } from "@playwright/test";

import { getButton, openApp, openTab, pressButton } from "@/test/e2e/support/app";
import { getCenter, getKnob, openMyPatches, selectTab, startMouseDrag } from "@/test/e2e/support/freePlay";

import { captureScreen } from "./captureScreen";
import { test } from "./deviceTest";

async function openFactorySound(page: Page, name: string) {
  await openMyPatches(page);
  await selectTab(page, "Factory sounds");
  await page.getByRole("searchbox").fill(name);
  await pressButton(page, `Open ${name} in Free Play`);
}

test.beforeEach(async ({ page }) => {
  await openApp(page, "newGuest");
  await openTab(page, "Free Play");
  await getButton(page, "Patch menu").waitFor();
});

test("every tab, with a riff playing", async ({ page }) => {
  await openFactorySound(page, "Acid Drop");
  await page.getByRole("switch", { name: "Riff" }).click();
  // prettier-ignore
  const tabNames = ["Osc 1", "Osc 2", "Timbre", "Voice", "Filter", "Env", "Filter envelope", "LFO", "Mod", "FX", "Chorus", "Delay"];
  for (const name of tabNames) {
    await selectTab(page, name);
    await captureScreen(page, `free-play-tab-${name.toLowerCase().replace(" ", "-")}`);
  }
});

test("editing and saving", async ({ page }) => {
  await captureScreen(page, "free-play-new");
  await page.getByRole("switch", { name: "Hold" }).click();
  await getButton(page, "E 3").click();
  await startMouseDrag(page, await getCenter(getKnob(page, "Wave position")), { x: 0, y: -90 });
  await captureScreen(page, "free-play-dragging");
  await page.mouse.up();
  await page.getByText("Noise", { exact: true }).click({ delay: 800 });
  await captureScreen(page, "free-play-description");
  await pressButton(page, "Got it");

  await pressButton(page, "Patch menu");
  await pressButton(page, "New patch");
  await captureScreen(page, "free-play-discard");
  await pressButton(page, "Cancel");
  await pressButton(page, "Save");
  await captureScreen(page, "free-play-save");
  await page.getByRole("textbox").fill("The long night drive home along the coast road");
  await captureScreen(page, "free-play-name-too-long");
  await page.getByRole("textbox").fill("The long night drive along the coast");
  await pressButton(page, "Save patch");
  await pressButton(page, "Patch menu");
  await captureScreen(page, "free-play-menu");
  await pressButton(page, "Rename");
  await captureScreen(page, "free-play-rename");
  await pressButton(page, "Cancel");
  await pressButton(page, "Patch menu");
  await pressButton(page, "How to play");
  await captureScreen(page, "free-play-tips");
  await pressButton(page, "Got it");
  await page.evaluate(() => earshapeDev.services.audioSession.simulateFocusLoss());
  await captureScreen(page, "free-play-interrupted");
  await pressButton(page, "Resume");
  await pressButton(page, "Patch menu");
  await pressButton(page, "Delete");
  await captureScreen(page, "free-play-deleted");
});

test("empty and full matrix", async ({ page }) => {
  await selectTab(page, "Mod");
  await captureScreen(page, "free-play-matrix-empty");
  const routes = {
    LFO: ["pitch", "cutoff", "position"],
    Envelope: ["osc 2 position", "FM", "noise"],
    Velocity: ["volume", "resonance"],
  };
  for (const [source, destinations] of Object.entries(routes)) {
    for (const destination of destinations) {
      await pressButton(page, "Add route");
      await page.getByRole("radio", { name: source }).click();
      if (destination === "position") await captureScreen(page, "free-play-matrix-add");
      await pressButton(page, `${source} to ${destination}`);
    }
  }
  await captureScreen(page, "free-play-matrix-full");
});
