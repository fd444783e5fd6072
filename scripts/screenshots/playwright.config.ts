import { defineConfig } from "@playwright/test";

import { BASE_CONFIG, PHONE_VIEWPORT } from "@/test/e2e/support/baseConfig";

export default defineConfig(BASE_CONFIG, {
  testDir: ".",
  testMatch: "*.screens.ts",
  projects: [
    { name: "phone", use: { viewport: PHONE_VIEWPORT } },
    { name: "small", use: { viewport: { width: 320, height: 568 } } },
    { name: "tablet", use: { viewport: { width: 820, height: 1180 } } },
  ],
});
