const moduleNameMapper = {
  "\\.css$": "<rootDir>/test/setup/emptyModule.js",
  "^@/(.*)$": "<rootDir>/$1",
};

/** Code that touches React Native runs once for each platform. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src", "<rootDir>/dev", "<rootDir>/test/acceptance", "<rootDir>/test/app"],
    testMatch: ["**/*.test.{ts,tsx}"],
    testPathIgnorePatterns: ["<rootDir>/src/(data|storage|stores)/"],
    moduleNameMapper,
    // As in Metro, the app's own files go through React Compiler.
    transform: {
      "^(?!.*node_modules).+\\.tsx?$": [
        "babel-jest",
        { caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: true } },
      ],
    },
    setupFilesAfterEnv: ["<rootDir>/test/setup/setUpReactNative.ts"],
  };
}

module.exports = {
  testTimeout: 180_000,
  workerIdleMemoryLimit: "1GB",
  projects: [
    {
      displayName: "logic",
      roots: ["domain", "plugins", "src/data", "src/storage", "src/stores"].map(
        (root) => `<rootDir>/${root}`,
      ),
      testMatch: ["**/*.test.ts"],
      transform: {
        "\\.[jt]sx?$": "babel-jest",
        "\\.mp3$": "jest-expo/src/preset/assetFileTransformer.js",
      },
      moduleNameMapper,
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
