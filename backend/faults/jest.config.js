import baseConfig from "../jest.config.js";

export default {
  ...baseConfig,
  rootDir: "..",
  testMatch: ["<rootDir>/faults/*.faults.js", "<rootDir>/tests/contract/badInput.test.js"],
  testTimeout: 400_000,
  maxWorkers: 2,
  verbose: true,
};
