const moduleNameMapper = {
  "^@/assets/(.*)$": "<rootDir>/assets/$1",
  "^@/(.*)$": "<rootDir>/src/$1",
};

/** Packages that ship only ES modules, which Jest must transform. */
const ES_MODULE_PACKAGES = "ml-|is-any-array|d3-|internmap";

/** Algorithms, repositories and stores: `*.test.ts`, run once in plain Node. */
const nodeProject = {
  displayName: "node",
  testEnvironment: "node",
  testMatch: ["<rootDir>/test/**/*.test.ts"],
  moduleNameMapper,
  transform: { "\\.m?[jt]sx?$": "babel-jest" },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES}))`],
};

/** Screens and device services: `*.test.tsx`, run on the preset of each platform. */
function createPlatformProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver",
    testMatch: ["<rootDir>/test/**/*.test.tsx"],
    setupFilesAfterEnv: ["<rootDir>/test/support/setUpPlatform.ts"],
    moduleNameMapper,
    transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${ES_MODULE_PACKAGES}|`),
    ),
  };
}

module.exports = {
  projects: [nodeProject, createPlatformProject("ios"), createPlatformProject("android")],
  // The first screen test of a run transforms the whole app when the cache is cold.
  testTimeout: 180_000,
  workerIdleMemoryLimit: "1500MB",
};
