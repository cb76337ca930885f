import { chromiumOptions } from "@dev/chromium";
import { defineConfig } from "@playwright/test";

export default defineConfig({
  testDir: "test/browser",
  outputDir: "test-results/browser",
  globalSetup: "./test/support/webBuild.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: [["list"], ["json", { outputFile: "test-results/browser.json" }]],
  use: { launchOptions: chromiumOptions(), actionTimeout: 20_000, screenshot: "only-on-failure" },
});
