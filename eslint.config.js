const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

// A directory may import its own layer and the layers after it.
const LAYERS = [
  ["app"],
  ["components"],
  ["hooks"],
  ["sync"],
  ["api", "db", "device"],
  ["libs", "locales", "branding"],
];
const TEST_FILES = ["**/__tests__/**", "e2e/**"];

const layerZones = LAYERS.flatMap((target, layerIndex) =>
  LAYERS.slice(0, layerIndex)
    .flat()
    .map((from) => ({ target, from, except: ["./generated"] })),
);
const devZone = { target: [...LAYERS.flat(), "index.tsx"], from: "dev" };

module.exports = defineConfig([
  globalIgnores([
    "api/generated",
    "db/migrations",
    "server",
    "dev/.data",
    "test-results",
    "**/dist",
    "**/.expo",
  ]),
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    // Playwright reads a fixture's dependencies from its destructured parameter.
    files: ["e2e/**"],
    rules: {
      "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    ignores: [...TEST_FILES, "dev/**"],
    rules: {
      "import/no-restricted-paths": [
        "error",
        { zones: [...layerZones, devZone] },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "Identifier[name='__DEV__'], BinaryExpression[left.property.name='OS'][right.value='web']",
          message: "Pass a fake through Services from the dev entry instead.",
        },
      ],
    },
  },
]);
