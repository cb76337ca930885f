import { resolve } from "node:path";
import { defineConfig } from "vitest/config";

// `--mode build` runs the slow checks of the production builds in place of the server tests.
export default defineConfig(({ mode }) => ({
  resolve: {
    alias: [
      { find: /^@(domain|server|dev|test)\//, replacement: `${resolve("$1")}/` },
      { find: /^@\/assets\//, replacement: `${resolve("assets")}/` },
      { find: /^@\//, replacement: `${resolve("src")}/` },
    ],
  },
  test: {
    include: [mode === "build" ? "test/build/*.check.ts" : "test/**/*.test.ts"],
    exclude: ["test/app/**", "test/browser/**"],
    // Most tests wait for the database, a lease or another process, so this suits two cores too.
    maxWorkers: 4,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { requireAssertions: true, poll: { timeout: 20_000 } },
    reporters: [
      "default",
      ["json", { outputFile: `test-results/${mode === "build" ? mode : "server"}.json` }],
    ],
  },
}));
