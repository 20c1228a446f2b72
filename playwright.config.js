const { defineConfig } = require("@playwright/test");
const { launchOptions } = require("./dev/chromium");
const { readOptions } = require("./dev/launcher/options");

const { previewUrl, expoPort } = readOptions({ isTest: true });

module.exports = defineConfig({
  testDir: "e2e",
  outputDir: `test-results/${expoPort}`,
  globalSetup: "./e2e/support/globalSetup.js",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: "100%",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: "en-US",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions
  },
  projects: [
    { name: "flows", testIgnore: ["screens/**", "benchmark/**"] },
    { name: "screens", testDir: "e2e/screens", use: { reducedMotion: "reduce" } },
    {
      name: "screenshots",
      testDir: "e2e/screens",
      use: { reducedMotion: "reduce", deviceScaleFactor: 2 }
    },
    { name: "benchmark", testDir: "e2e/benchmark" }
  ],
  webServer: {
    command: "exec node dev/launcher/index.js --test",
    url: `${previewUrl}/status`,
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
    gracefulShutdown: { signal: "SIGTERM", timeout: 10_000 }
  }
});
