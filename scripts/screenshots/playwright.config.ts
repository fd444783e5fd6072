import { defineConfig } from "@playwright/test";

import { BASE_CONFIG, PHONE_VIEWPORT } from "@/test/e2e/support/baseConfig";

import type { DeviceOptions } from "./deviceTest";

export default defineConfig<DeviceOptions>(BASE_CONFIG, {
  testDir: ".",
  testMatch: "*.screens.ts",
  projects: [
    { name: "phone", use: { viewport: PHONE_VIEWPORT, safeAreaInsets: { top: 47, bottom: 34 } } },
    { name: "small", use: { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } } },
    {
      name: "tablet",
      use: { viewport: { width: 820, height: 1180 }, safeAreaInsets: { top: 24, bottom: 20 } },
    },
  ],
});
