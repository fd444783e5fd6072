import path from "node:path";

import { AxeBuilder } from "@axe-core/playwright";
import { expect, test, type Page } from "@playwright/test";

import { REPOSITORY_ROOT } from "@/test/e2e/support/baseConfig";

const ANIMATION_TIMEOUT_MS = 600;

/** Writes artifacts/screenshots/SIZE/NAME.png. At phone size, the state must also have no serious axe violation. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const sizeName = test.info().project.name;
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  await page.screenshot({
    path: path.join(REPOSITORY_ROOT, "artifacts/screenshots", sizeName, `${name}.png`),
  });
  if (sizeName !== "phone") return;

  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(seriousViolations, `axe violations on ${name}`).toEqual([]);
}
