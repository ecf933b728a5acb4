export default {
  transform: {},
  testMatch: ["<rootDir>/tests/**/*.test.js"],
  globalSetup: "<rootDir>/tests/support/createTemplateDatabase.js",
  globalTeardown: "<rootDir>/tests/support/dropTemplateDatabase.js",
  testTimeout: 60_000,
  workerIdleMemoryLimit: "1GB",
};
