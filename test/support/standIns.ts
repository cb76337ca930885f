import { SAMPLE_PASSWORD } from "@dev/samples/members";
import { STAND_IN_SETTINGS } from "@dev/settings";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

const SIGNS = [
  SAMPLE_PASSWORD,
  STAND_IN_SETTINGS.tokenSecret,
  "@nefes.example",
  "/dev/outbox",
  "FakePushSender",
  "FakeMailer",
  "FakeMap",
];

export function scriptsIn(folder) {
  const names = readdirSync(folder, { recursive: true }).filter((name) => name.endsWith(".js"));
  return names.map((name) => readFileSync(join(folder, name), "utf8")).join("\n");
}

/** The signs of a test login or a fake in built code. */
export const standInsIn = (code) => SIGNS.filter((sign) => code.includes(sign));
