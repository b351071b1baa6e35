const { transformIgnorePatterns } = require("jest-expo/jest-preset");

// These packages publish ES modules or JSX, which Jest must transform.
const UNTRANSPILED_PACKAGES =
  "sonner-native|@rn-primitives|@shopify/flash-list";
const [nodeModulesPattern, ...otherIgnorePatterns] = transformIgnorePatterns;

const sharedConfig = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["<rootDir>/server/"],
};

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/{components,device,hooks}/**/*.test.{ts,tsx}"],
    setupFilesAfterEnv: ["<rootDir>/dev/testing/jest-setup.ts"],
    transformIgnorePatterns: [
      nodeModulesPattern.replace("(?!(", `(?!(${UNTRANSPILED_PACKAGES}|`),
      ...otherIgnorePatterns,
    ],
  };
}

module.exports = {
  // With a cold cache, the first test of a file also transforms React Native.
  testTimeout: 300_000,
  projects: [
    {
      ...sharedConfig,
      displayName: "logic",
      testMatch: [
        "<rootDir>/{api,branding,db,dev,libs,locales,sync}/**/*.test.ts",
      ],
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
