import { expect, test, type Page } from "@playwright/test";

import { collectConsoleProblems, openApp, openTab, pressButton, reloadApp } from "./support/app";

/** The button that opens a screen or a sheet, that screen's heading, and the button that closes it. */
type Visit = [openButton: string | RegExp, heading: string | RegExp, closeButton: string];

const VISITS_BY_TAB: Record<string, Visit[]> = {
  Path: [
    ["Unlimited hearts", "Unlimited hearts", "Got it"],
    [/^Module 1,/, "Waveforms", "Back"],
    [/^Take the placement test/, "Test out of Foundations", "Close"],
  ],
  "Free Play": [
    ["Save", "Name your patch", "Cancel"],
    [/Open My Patches$/, "My Patches", "Back"],
  ],
  Practice: [
    ["Start review", "Which one is the sine?", "Close"],
    [/^Your ear profile/, "Ear profile", "Back"],
    [/^Waveforms, /, /^Which /, "Close"],
  ],
  Profile: [
    [/^First Sound,/, "First Sound", "Done"],
    [/^Account,/, "Account", "Back"],
    [/^Reminder time,/, "When should we remind you?", "Cancel"],
    ["Privacy", "Privacy", "Back"],
    ["Terms of use", "Terms of use", "Back"],
    ["Licenses and credits", "Licenses and credits", "Back"],
  ],
};

function getHeading(page: Page, name: string | RegExp) {
  return page.getByRole("heading", { name, exact: true });
}

for (const [tabTitle, visits] of Object.entries(VISITS_BY_TAB)) {
  test(`the screens and sheets of ${tabTitle} open and close with a clean console`, async ({ page }) => {
    const consoleProblems = collectConsoleProblems(page);
    await openApp(page, {
      isPro: true,
      lessonCount: 6,
      reminderTime: "19:00",
      dueReviews: ["m01-l1.find-sine"],
    });
    await page.evaluate(() => earshapeDev.services.push.setPermission("granted"));
    await reloadApp(page);
    await openTab(page, tabTitle);

    for (const [openButton, heading, closeButton] of visits) {
      await pressButton(page, openButton);
      await expect(getHeading(page, heading)).toBeVisible();
      await pressButton(page, closeButton);
      await expect(getHeading(page, heading)).toBeHidden();
    }

    expect(consoleProblems).toEqual([]);
  });
}
