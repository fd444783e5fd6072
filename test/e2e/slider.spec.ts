import { expect, test, type Page } from "@playwright/test";

import { openApp, openTab } from "./support/app";
import { getCenter, startMouseDrag } from "./support/freePlay";

function getSlider(page: Page) {
  return page.getByRole("slider", { name: "Narration volume" });
}

test.beforeEach(async ({ page }) => {
  await openApp(page, "newGuest");
  await openTab(page, "Profile");
  await getSlider(page).hover();
});

test("the thumb follows a horizontal drag", async ({ page }) => {
  await startMouseDrag(page, await getCenter(getSlider(page)), { x: -90, y: 0 });

  await expect(getSlider(page)).toHaveAttribute("aria-valuetext", "20%");
});

test("a drag past the start of the track mutes", async ({ page }) => {
  await startMouseDrag(page, await getCenter(getSlider(page)), { x: -190, y: 0 });

  await expect(getSlider(page)).toHaveAttribute("aria-valuetext", "Muted");
});

test("a vertical drag leaves the value alone", async ({ page }) => {
  await startMouseDrag(page, await getCenter(getSlider(page)), { x: -20, y: -90 });
  await page.mouse.up();

  await expect(getSlider(page)).toHaveAttribute("aria-valuetext", "100%");
});

test("an arrow key moves the value by one step", async ({ page }) => {
  await getSlider(page).press("ArrowLeft");

  await expect(getSlider(page)).toHaveAttribute("aria-valuetext", "90%");
});
