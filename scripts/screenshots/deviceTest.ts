import { test as baseTest } from "@playwright/test";

export type DeviceOptions = { safeAreaInsets: { top: number; bottom: number } };

/** Gives the page a device's status bar and home bar, which a browser does not have. */
export const test = baseTest.extend<DeviceOptions>({
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],
  page: async ({ page, safeAreaInsets }, runTest) => {
    const session = await page.context().newCDPSession(page);
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets: safeAreaInsets });
    await runTest(page);
  },
});
