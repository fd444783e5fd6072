const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

/** From the top down. A layer imports from its own row and the rows below it. */
const LAYERS = [
  ["./dev", "./test", "./scripts"],
  ["./src/App.tsx", "./src/navigation", "./src/components"],
  ["./src/hooks"],
  ["./src/stores"],
  ["./src/services", "./src/storage", "./src/data"],
  ["./domain"],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: "Imports go one way. See docs/architecture.md.",
}));

const BROWSER_GLOBALS = [
  "window",
  "document",
  "navigator",
  "location",
  "localStorage",
  "sessionStorage",
  "indexedDB",
  "crypto",
  "structuredClone",
  "AudioContext",
  "alert",
  "confirm",
];
const METHODS_MISSING_FROM_HERMES = [
  "toSorted",
  "groupBy",
  "Segmenter",
  "RelativeTimeFormat",
  "PluralRules",
  "ListFormat",
];
const TEST_FILES = ["**/__tests__/**", "test/**"];

module.exports = defineConfig([
  globalIgnores([
    "server",
    "artifacts",
    "ios",
    "android",
    "**/build",
    "**/dist",
    "**/.expo",
    "**/generated",
    "**/*.generated.*",
  ]),
  expoConfig,
  {
    rules: {
      // tsc checks these, and they are the slowest rules.
      "import/namespace": "off",
      "import/default": "off",
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          pathGroupsExcludedImportTypes: ["builtin"],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      "no-nested-ternary": "error",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-empty-object-type": ["error", { allowInterfaces: "with-single-extends" }],
    },
  },
  {
    files: ["index.ts", "src/**", "domain/**"],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": [
        "error",
        { zones: [...layerZones, { target: "./index.ts", from: LAYERS[0] }] },
      ],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "no-console": "error",
      "no-restricted-globals": ["error", "__DEV__", "process", ...BROWSER_GLOBALS],
      "no-restricted-properties": [
        "error",
        ...METHODS_MISSING_FROM_HERMES.map((property) => ({ property, message: "Hermes does not have it." })),
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: "JSXAttribute[name.name='style'] > JSXExpressionContainer > :function",
          message: "NativeWind drops a function-valued style on a phone. Use an active: class.",
        },
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: "The app has no web branch. Pass a stand-in from dev/index.ts.",
        },
      ],
    },
  },
  {
    files: ["**/*.config.js", "plugins/**/*.js"],
    languageOptions: { globals: globals.node },
  },
]);
