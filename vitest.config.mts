import { defineConfig } from "vitest/config";

function createProject(name: string, include: string) {
  return { extends: true as const, test: { name, include: [include] } };
}

// These tests run in plain Node: they render audio, run compilers or start the server. Jest runs the app's tests.
export default defineConfig({
  resolve: { alias: { "@": import.meta.dirname } },
  test: {
    globals: true,
    testTimeout: 300_000,
    hookTimeout: 600_000,
    projects: [
      createProject("engine", "test/engine/**/*.test.ts"),
      createProject("native", "test/native/**/*.test.ts"),
      createProject("scripts", "scripts/**/*.test.ts"),
      createProject("sync", "test/sync/**/*.test.ts"),
    ],
  },
});
