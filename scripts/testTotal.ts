// Adds up the reports that the test runners left in test-results.
import { readdirSync, readFileSync } from "node:fs";

type JestReport = { numPassedTests: number; numFailedTests: number; success: boolean };
type PlaywrightReport = { stats: { expected: number; unexpected: number }; errors: unknown[] };

/** A run that broke outside any test counts as one failure. */
function tally(report: JestReport | PlaywrightReport) {
  return "stats" in report
    ? { passed: report.stats.expected, failed: report.stats.unexpected + report.errors.length }
    : { passed: report.numPassedTests, failed: Math.max(report.numFailedTests, report.success ? 0 : 1) };
}

const tallies = readdirSync("test-results")
  .filter((name) => name.endsWith(".json"))
  .map((name) => tally(JSON.parse(readFileSync(`test-results/${name}`, "utf8"))));
const total = (outcome: "passed" | "failed") => tallies.reduce((sum, each) => sum + each[outcome], 0);

console.log(`${total("passed")} passed, ${total("failed")} failed`);
