import { aCatch, aDive } from "@test/support/dives";
import { tryImport, TURKISH_SHEET, withoutIds } from "@test/support/logbookFiles";
import { serverForFile } from "@test/support/serverForFile";
import fc from "fast-check";
import { expect, test } from "vitest";

const server = await serverForFile();

const logOf = async (member) =>
  withoutIds((await member.get("/dives")).items)
    .map((dive) => JSON.stringify(dive))
    .sort();

async function exportOf(member, query = "") {
  const headers = { authorization: `Bearer ${member.accessToken}` };
  return Buffer.from(
    await (await fetch(`${server.url}/api/logbook/export${query}`, { headers })).arrayBuffer(),
  ).toString();
}

test("a preview stores nothing, an import earns nothing, and importing again, also at once, adds nothing", async () => {
  const member = await server.register();
  await server.suspend(member);
  expect((await tryImport(member, TURKISH_SHEET, "?preview=true")).body.items).toHaveLength(2);
  expect(await logOf(member)).toEqual([]);

  const answers = await Promise.all([1, 2, 3].map(() => tryImport(member, TURKISH_SHEET)));
  expect(answers.map(({ body }) => body.skipped).sort()).toEqual([0, 2, 2]);
  expect((await tryImport(member, TURKISH_SHEET, "?timeZone=Asia/Manila")).body).toMatchObject({
    items: [],
    skipped: 2,
  });
  expect(await logOf(member)).toHaveLength(2);
  expect((await member.get("/me")).points).toBe(0);
});

test("different dives on one day are all kept, from one file or from two", async () => {
  const member = await server.register();
  const header = "date,place,duration,depth,notes\n";
  await tryImport(member, `${header}2025-07-04,Kaş,60,10,morning\n2025-07-04,Kaş,60,10,evening\n`);
  await tryImport(
    member,
    `${header}2025-07-04,Kalkan,60,10,\n2025-07-04,Kaş,60,12,\n2025-07-04,Kaş,60,10,night\n`,
  );
  expect(await logOf(member)).toHaveLength(5);
});

test("a corrected file adds only what was left out", async () => {
  const member = await server.register();
  const faulty = await tryImport(member, TURKISH_SHEET.replace("0,7", "yarım"));
  expect(faulty.body).toMatchObject({ items: [{ locationName: "Şile" }], problemCount: 2 });
  expect((await tryImport(member, TURKISH_SHEET)).body).toMatchObject({
    items: [{ catches: [{}, {}] }],
    skipped: 1,
  });
});

test("2,000 dives import in one request", async () => {
  const member = await server.register();
  const rows = Array.from(
    { length: 2000 },
    (_, day) => `${new Date(Date.UTC(2016, 0, 1 + day)).toISOString()},60,12,Sargos\n`,
  );
  await tryImport(member, `date,duration,depth,species\n${rows.join("")}`);
  expect(await server.queryAs(member, "select count(*) from catches")).toEqual([{ count: 2000 }]);
});

test("an unknown time zone is refused", async () => {
  const { body } = await tryImport(await server.register(), TURKISH_SHEET, "?timeZone=Atlantis");
  expect(body.error.fields).toEqual({ timeZone: "invalid" });
});

test("the export suits a Turkish and an English spreadsheet program, and formulas stay text", async () => {
  const member = await server.register({ language: "tr" });
  await member.post(
    "/dives",
    aDive({
      locationName: "1/2",
      lat: -8.5,
      lng: 115.25,
      notes: "=1+1",
      catches: [aCatch({ weightKg: 0.35 })],
    }),
  );

  const [header, row] = (await exportOf(member)).split("\r\n");
  expect(header).toMatch(/^\ufeffTarih;Saat dilimi;Yer;/);
  expect(row).toBe(
    `2025-07-05 01:30:00;UTC+03:00;'1/2;"-8,5";"115,25";95;"18,5";;;;;Sargos;1;"0,35";;'=1+1;1`,
  );
  expect((await exportOf(member, "?language=en")).split("\r\n")[1]).toBe(
    "2025-07-05 01:30:00,UTC+03:00,'1/2,-8.5,115.25,95,18.5,,,,,Sargos,1,0.35,,'=1+1,1",
  );
});

const piece = fc.constantFrom(..."=+-@'\";,\n\t İıŞç🐟a1", "\r\n", "Toplam");
const words = fc.array(piece, { maxLength: 8 }).map((pieces) => pieces.join("").trim() || "-");
const between = (min, max) => fc.double({ min, max, noNaN: true });
const anyDive = fc.record({
  date: fc.constantFrom("2025-07-05T01:30:00+03:00", "2019-12-31T23:59:59-09:30", "2024-02-29T00:00:00.250Z"),
  locationName: words,
  pin: fc.option(fc.record({ lat: between(-90, 90), lng: between(-180, 180) })),
  durationMin: fc.integer({ min: 15, max: 1440 }),
  maxDepthM: between(0.1, 300),
  waterTempC: fc.option(between(-3, 45)),
  visibilityM: fc.option(between(0, 100)),
  descentCount: fc.option(fc.integer({ min: 1, max: 1000 })),
  longestDescentS: fc.option(fc.integer({ min: 1, max: 900 })),
  notes: fc.option(words),
  catches: fc.array(
    fc.record({
      species: words,
      count: fc.integer({ min: 1, max: 999 }),
      weightKg: fc.option(between(0.001, 1000)),
      lengthCm: fc.option(between(1, 500)),
    }),
    { maxLength: 3 },
  ),
});

test("any log, exported and imported into an empty account, is the same log", async () => {
  const [from, to] = [await server.register(), await server.register()];
  await fc.assert(
    fc.asyncProperty(
      fc.array(anyDive, { maxLength: 5 }),
      fc.constantFrom("tr", "en"),
      async (dives, language) => {
        await server.query("delete from dives where user_id = any($1)", [[from.id, to.id]]);
        for (const { pin, catches, ...fields } of [...dives, ...dives.slice(0, 1)]) {
          await from.post("/dives", aDive({ ...fields, ...pin, catches: catches.map(aCatch) }));
        }
        const file = await exportOf(from, `?language=${language}`);
        expect((await tryImport(to, file)).body).toMatchObject({ problems: [], ignoredColumns: [] });
        expect(await logOf(to)).toEqual(await logOf(from));
        expect((await tryImport(from, file)).body.items).toEqual([]);
      },
    ),
    { seed: 9, numRuns: 30 },
  );
});
