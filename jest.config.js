const TRANSFORMED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "@reduxjs/toolkit",
  "@shopify/flash-list",
  "@formatjs",
  "canonicalize",
  "immer",
  "react-redux",
];

function createAppProject(platform) {
  const otherPlatform = platform === "ios" ? "android" : "ios";
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src", "<rootDir>/tests"],
    testMatch: ["<rootDir>/tests/app/**/*.test.js", `!**/*.${otherPlatform}.test.js`],
    resolver: "react-native-worklets/jest/resolver",
    moduleNameMapper: {
      // Metro uses the source. The CommonJS build's gesture callbacks do not compile to worklets.
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
      // The package has only an `import` export, which Jest's CommonJS resolution does not read.
      "^canonicalize$": "<rootDir>/node_modules/canonicalize/lib/canonicalize.js",
    },
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/tests/support/setup.js"],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
  };
}

module.exports = {
  // The first render of a test file includes transforming every module that it imports.
  testTimeout: 300_000,
  // A worker's heap grows with each test file. At 2 GB it needs more than Jest's 500 ms to exit.
  workerIdleMemoryLimit: "512MB",
  projects: [
    {
      displayName: "domain",
      testEnvironment: "node",
      roots: ["<rootDir>/domain", "<rootDir>/tests"],
      testMatch: ["<rootDir>/tests/domain/**/*.test.js"],
    },
    createAppProject("ios"),
    createAppProject("android"),
  ],
};
