const ESM_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@shopify/flash-list",
  "gifted-charts-core",
  "lucide-react-native",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/__tests__/**/*.test.ts?(x)"],
    modulePathIgnorePatterns: ["<rootDir>/server/node_modules"],
    setupFilesAfterEnv: ["<rootDir>/__tests__/support/setup.ts"],
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join("|")}))`],
    clearMocks: true,
  };
}

// With an empty cache, the first screen test of each platform also compiles the whole app.
module.exports = { projects: [createProject("ios"), createProject("android")], testTimeout: 400_000 };
