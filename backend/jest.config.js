import { availableParallelism } from "node:os";

export default {
  transform: {},
  testMatch: ["<rootDir>/tests/**/*.test.js"],
  globalSetup: "<rootDir>/tests/support/createTemplateDatabase.js",
  globalTeardown: "<rootDir>/tests/support/dropTemplateDatabase.js",
  testTimeout: 60_000,
  // Each worker opens up to 10 connections, and PostgreSQL allows 100 by default.
  maxWorkers: Math.min(4, availableParallelism()),
  workerIdleMemoryLimit: "1GB",
};
