import { expect, type Page } from "@playwright/test";

import type { Learner, SeededLearnerName } from "@/dev/seeded-learners/learners";

import { installAudioTap } from "./audioTap";

export async function waitForLaunch(page: Page) {
  await expect(page.locator("#root > *").first()).toBeVisible();
  await expect(page.getByLabel("Loading Earshape")).toBeHidden();
}

/** Without a learner, the app opens on Welcome. In `page.evaluate`, `earshapeDev.services` has the stand-ins. */
export async function openApp(page: Page, learner?: SeededLearnerName | Partial<Learner>) {
  // Keeps a saved file from reloading the page in the middle of a test.
  await page.routeWebSocket(/\/(hot|message)$/, () => {});
  await installAudioTap(page);
  await page.goto("/");
  await waitForLaunch(page);

  if (learner) {
    await page.evaluate((description) => earshapeDev.loadLearner(description), learner);
    await waitForLaunch(page);
  }
}

export async function reloadApp(page: Page) {
  await page.reload();
  await waitForLaunch(page);
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

export async function pressButton(page: Page, name: string | RegExp) {
  await getButton(page, name).click();
}

export async function openTab(page: Page, title: string) {
  await page.getByRole("tab", { name: new RegExp(`^${title}`) }).click();
}

/** Returns a list that collects the page's uncaught errors, and its console's errors and warnings. */
export function collectConsoleProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on("pageerror", (error) => problems.push(String(error.stack)));
  page.on("console", (message) => {
    if (message.type() === "error" || message.type() === "warning") problems.push(message.text());
  });
  return problems;
}
