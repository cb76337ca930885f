import { resolve } from "node:path";
import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: {
    alias: [
      { find: /^@(domain|server|dev|test)\//, replacement: `${resolve("$1")}/` },
      { find: /^@\/assets\//, replacement: `${resolve("assets")}/` },
      { find: /^@\//, replacement: `${resolve("src")}/` },
    ],
  },
  test: {
    include: ["test/**/*.test.ts"],
    exclude: ["test/app/**", "test/browser/**", "test/build/**"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { requireAssertions: true, poll: { timeout: 20_000 } },
    reporters: ["default", ["json", { outputFile: "test-results/server.json" }]],
  },
});
