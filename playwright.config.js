const { existsSync } = require("node:fs");
const path = require("node:path");
const { defineConfig } = require("@playwright/test");

const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error("Chromium is not on PATH. Set CHROMIUM_PATH to its executable.");
  }
  return executablePath;
}

module.exports = defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/support/globalSetup.js",
  // Tests share one server, and an anchor covers every home on it.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    launchOptions: { executablePath: findChromium(), args: ["--font-render-hinting=none"] },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-US",
    timezoneId: "America/Los_Angeles",
    permissions: ["clipboard-write"],
    contextOptions: { reducedMotion: "reduce" },
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "e2e", testMatch: "*.spec.js" },
    { name: "benchmark", testMatch: "*.benchmark.js", timeout: 900_000 },
    {
      name: "screenshots",
      testMatch: "*.screens.js",
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
