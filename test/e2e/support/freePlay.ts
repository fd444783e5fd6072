import type { Locator, Page } from "@playwright/test";

import { openTab, pressButton } from "./app";

export type Point = { x: number; y: number };

export async function selectTab(page: Page, name: string) {
  await page.getByRole("tab", { name, exact: true }).click();
}

export async function openMyPatches(page: Page) {
  await openTab(page, "Free Play");
  await pressButton(page, /Open My Patches$/);
}

export function getKnob(page: Page, name: string) {
  return page.getByRole("slider", { name, exact: true });
}

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Leaves the mouse button down. */
export async function startMouseDrag(page: Page, start: Point, offset: Point) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + offset.x, start.y + offset.y, { steps: 12 });
}

/** Playwright's own touchscreen only taps, so several fingers go through the DevTools protocol. */
export async function createTouchscreen(page: Page) {
  const session = await page.context().newCDPSession(page);
  const touches = new Map<number, Point & { id: number }>();

  async function placeFinger(type: "touchStart" | "touchMove", id: number, point: Point) {
    touches.set(id, { id, ...point });
    await session.send("Input.dispatchTouchEvent", { type, touchPoints: [...touches.values()] });
  }

  async function removeFingers(type: "touchEnd" | "touchCancel") {
    touches.clear();
    await session.send("Input.dispatchTouchEvent", { type, touchPoints: [] });
  }

  return {
    pressFinger: (id: number, point: Point) => placeFinger("touchStart", id, point),
    moveFinger: (id: number, point: Point) => placeFinger("touchMove", id, point),
    liftFingers: () => removeFingers("touchEnd"),
    cancelTouches: () => removeFingers("touchCancel"),
  };
}
