import { defineConfig } from "@playwright/test";

import { BASE_CONFIG } from "./test/e2e/support/baseConfig";

export default defineConfig(BASE_CONFIG, { testDir: "test/e2e" });
