const UNTRANSPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@shopify/flash-list",
  "@expo",
  "expo",
  "fast-check",
  "pure-rand",
  "standard-navigation",
  "uuid",
];

const sharedOptions = {
  modulePathIgnorePatterns: ["<rootDir>/dist", "<rootDir>/dev/dist"],
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")}))`],
};

function createPhoneProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-reanimated/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/dev/testing/setupPhoneTests.js"],
    testMatch: ["<rootDir>/*.test.js", "<rootDir>/src/{navigation,screens,components,state,device}/**/*.test.js"],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: "node",
      testEnvironment: "node",
      testMatch: [
        "<rootDir>/src/{services,database,documents,domain,utils,theme}/**/*.test.js",
        "<rootDir>/dev/**/*.test.js",
      ],
    },
    createPhoneProject("ios"),
    createPhoneProject("android"),
  ],
};
