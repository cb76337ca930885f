import { IMPORT_LIMITS } from "@domain/logbook/api";
import { aDive } from "@test/support/dives";
import { fitFile, tryImport, zipOf } from "@test/support/logbookFiles";
import { serverForFile } from "@test/support/serverForFile";
import fc from "fast-check";
import { expect, test } from "vitest";

const server = await serverForFile();
const reader = await server.register();
const preview = async (content, query = "") =>
  (await tryImport(reader, content, `?preview=true${query}`)).body;

test.each([true, false])("an outing becomes one entry (summaries: %s)", async (summaries) => {
  const member = await server.register();
  await tryImport(member, fitFile({ summaries }));
  expect((await member.get("/dives")).items).toMatchObject([
    {
      date: "2025-07-05T01:30:00+03:00",
      locationName: "",
      lat: 36.1875,
      lng: 29.6425,
      durationMin: 16,
      maxDepthM: 21.4,
      waterTempC: 19,
      descentCount: 3,
      longestDescentS: 95,
      hasProfile: true,
    },
  ]);
});

test("the watch's offset counts, and the member's zone only where it states none", async () => {
  const dateOf = async (offsetH) =>
    (await preview(fitFile({ offsetH, position: null }), "&timeZone=Asia/Kolkata")).items[0].date;
  expect(await dateOf(-5)).toBe("2025-07-04T17:30:00-05:00");
  expect(await dateOf(null)).toBe("2025-07-05T04:00:00+05:30");
});

test("any outing gives its count, deepest point and longest descent", async () => {
  const descent = fc.record({
    depthM: fc.integer({ min: 3, max: 90 }),
    lengthS: fc.integer({ min: 15, max: 240 }),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(descent, { minLength: 1, maxLength: 8 }),
      fc.boolean(),
      async (descents, summaries) => {
        expect((await preview(fitFile({ descents, summaries }))).items[0]).toMatchObject({
          descentCount: descents.length,
          maxDepthM: Math.max(...descents.map(({ depthM }) => depthM)),
          longestDescentS: Math.max(...descents.map(({ lengthS }) => lengthS)),
        });
      },
    ),
    { seed: 9, numRuns: 20 },
  );
});

test("the profile holds only time and depth, is private, and goes with its dive", async () => {
  const [member, admin] = [await server.register(), await server.register({ role: "admin" })];
  const [{ id }] = (await tryImport(member, fitFile())).body.items;
  const { samples, descents } = await member.get(`/dives/${id}/profile`);
  expect(descents.map(({ maxDepthM }) => maxDepthM)).toEqual([12, 21.4, 16]);
  expect(samples.filter((sample) => sample.length !== 2)).toEqual([]);

  expect(await admin.try.get(`/dives/${id}/profile`)).toMatchObject({ status: 404 });
  expect(await server.queryAs(admin, "select from dive_sources")).toEqual([]);
  await member.delete(`/dives/${id}`);
  expect(await server.query("select from dive_sources where dive_id = $1", [id])).toEqual([]);
});

test("the place is the member's own nearest one, never another's or a far one", async () => {
  const [member, stranger] = [await server.register(), await server.register()];
  await stranger.post("/dives", aDive({ locationName: "Secret reef", lat: 36.1875, lng: 29.6425 }));
  await member.post("/dives", aDive({ locationName: "Two km off", lat: 36.1875, lng: 29.665 }));
  const place = async () => (await tryImport(member, fitFile(), "?preview=true")).body.items[0].locationName;
  expect(await place()).toBe("");
  await member.post("/dives", aDive({ locationName: "Near", lat: 36.19, lng: 29.6425 }));
  await member.post("/dives", aDive({ locationName: "Nearest", lat: 36.188, lng: 29.6425 }));
  expect(await place()).toBe("Nearest");
});

test("a file is recognised after its entry was edited, and inside a ZIP", async () => {
  const member = await server.register();
  const [dive] = (await tryImport(member, fitFile())).body.items;
  await member.post("/dives", { ...dive, version: 1, locationName: "Kaş", maxDepthM: 22 });
  const again = await tryImport(member, await zipOf({ "123_ACTIVITY.fit": fitFile() }));
  expect(again.body).toMatchObject({ items: [], skipped: 1 });
});

test.each(["running", "cycling"])("%s is refused by name", async (sport) => {
  expect((await preview(fitFile({ sport }))).error).toMatchObject({
    code: "import_not_a_dive",
    message: expect.stringContaining(sport),
  });
});

test("a ZIP gives its dives and names the files that are not", async () => {
  const files = {
    "a/dive.FIT": fitFile(),
    "__MACOSX/a/._dive.FIT": "x",
    "run.fit": fitFile({ sport: "running" }),
  };
  expect(await preview(await zipOf(files))).toMatchObject({
    items: [{ maxDepthM: 21.4 }],
    problems: [{ file: "run.fit", code: "import_not_a_dive", value: "running" }],
  });
});

test.each([
  ["a file past the limit", "import_too_large", () => Buffer.alloc(IMPORT_LIMITS.bytes + 1, "a")],
  [
    "a ZIP that unpacks past it",
    "import_too_large",
    () => zipOf({ "a.fit": Buffer.alloc(IMPORT_LIMITS.bytes + 1) }),
  ],
  ["an Excel workbook", "import_no_watch_files", () => zipOf({ "[Content_Types].xml": "<Types/>" })],
  ["a cut-off ZIP", "import_damaged", async () => (await zipOf({ "a.fit": fitFile() })).subarray(0, 500)],
])("%s is refused as %s", async (_, code, make) => {
  expect(await tryImport(reader, await make())).toMatchObject({ code });
});

test("a ZIP that understates its size is refused", async () => {
  const zip = await zipOf({ "a.fit": fitFile() });
  zip.writeUInt32LE(100, zip.lastIndexOf("PK\x01\x02") + 24);
  expect(await tryImport(reader, zip)).toMatchObject({ code: "import_damaged" });
});

test("a file that is cut off or changed anywhere is refused, and nothing is stored", async () => {
  const whole = fitFile();
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 12, max: whole.length - 1 }), fc.boolean(), async (at, cut) => {
      const damaged = cut ? whole.subarray(0, at) : whole.with(at, whole[at] ^ 0x55);
      expect(await tryImport(reader, damaged)).toMatchObject({ code: "import_damaged" });
    }),
    { seed: 9, numRuns: 50 },
  );
  expect((await reader.get("/dives")).items).toEqual([]);
});
