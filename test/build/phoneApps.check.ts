import english from "@/assets/permissions/en.json";
import turkish from "@/assets/permissions/tr.json";
import { scriptsIn, standInsIn } from "@test/support/standIns";
import { exec } from "node:child_process";
import { promisify } from "node:util";
import { expect, test } from "vitest";

const expo = (command, PUBLIC_URL = "https://nefes.example") =>
  promisify(exec)(`npx expo ${command}`, { env: { ...process.env, APP_VARIANT: "release", PUBLIC_URL } });

const config = JSON.parse((await expo("config --type introspect --json")).stdout);
const { infoPlist } = config.ios;
const { manifest } = config._internal.modResults.android.manifest;

test("the release app talks only https", async () => {
  expect(config.extra.serverUrl).toBe("https://nefes.example");
  expect(infoPlist.NSAppTransportSecurity).toEqual({});
  expect(manifest.application[0].$).not.toHaveProperty("android:usesCleartextTraffic");
  await expect(expo("config", "http://nefes.example")).rejects.toThrow("https address");
});

test("on iOS it asks for four things, with reasons in both languages", () => {
  // The dev client's own build phase takes its local network prompt out of a Release build.
  const prompts = Object.keys(infoPlist).filter((key) => /(?<!LocalNetwork)UsageDescription$/.test(key));
  expect(prompts).toHaveLength(4);
  for (const { ios } of [english, turkish]) expect(Object.keys(ios).sort()).toEqual(prompts.sort());
});

test("on iOS it may work in the background, for pings and an unsent “I surfaced”", () => {
  expect(infoPlist.UIBackgroundModes).toEqual(expect.arrayContaining(["location", "processing"]));
});

test("on Android it asks only for what it uses", () => {
  const asked = manifest["uses-permission"].filter(({ $ }) => $["tools:node"] !== "remove");
  expect(asked.map(({ $ }) => $["android:name"].split(".").at(-1)).sort()).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "CAMERA",
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_LOCATION",
    "INTERNET",
    "READ_EXTERNAL_STORAGE",
    "RECORD_AUDIO",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test.for(["ios", "android"])(
  "the %s bundle builds, and holds no test login or fake",
  { timeout: 1_200_000 },
  async (platform) => {
    await expo(`export --platform ${platform} --no-bytecode --output-dir dist/${platform}`);
    const code = scriptsIn(`dist/${platform}`);
    expect(code.includes("/dive-sessions")).toBe(true);
    expect(standInsIn(code)).toEqual([]);
  },
);
