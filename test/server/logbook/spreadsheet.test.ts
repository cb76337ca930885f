import { readLogbookFile } from "@server/logbook/readFile";
import { TURKISH_SHEET, withoutIds } from "@test/support/logbookFiles";
import { stringify } from "csv-stringify/sync";
import fc from "fast-check";
import { expect, test } from "vitest";

const read = (content, timeZone = "Europe/Istanbul") => readLogbookFile(Buffer.from(content), timeZone);
const sheet = (...rows) =>
  stringify(
    rows.map((row) => ({ date: "2025-07-04", duration: "60", depth: "10", ...row })),
    { header: true },
  );

test("a Turkish Excel sheet gives its dives, with rows that agree as one", async () => {
  expect(await read(TURKISH_SHEET)).toMatchObject({
    problems: [],
    dives: [
      {
        date: "2025-06-07T06:15:00+03:00",
        locationName: "Datça Kargı",
        durationMin: 150,
        maxDepthM: 16.5,
        notes: "Dip akıntılı, bulanık",
        catches: [
          { species: "Levrek", count: 1, weightKg: 1.35 },
          { species: "Karagöz", count: 2, weightKg: 0.7 },
        ],
      },
      { locationName: "Şile", waterTempC: null, notes: null, catches: [] },
    ],
  });
});

test("the same table gives the same dives however it is saved", async () => {
  const expected = withoutIds((await read(TURKISH_SHEET)).dives);
  const [turkish, ...rows] = TURKISH_SHEET.split("\r\n")
    .slice(2, -1)
    .map((line) => line.split(";"));
  const english = "Date,place,duration_min,Max. Depth (m),waterTempC,FISH,qty,Weight [kg],notes".split(",");
  const saving = fc.record({
    header: fc.constantFrom(
      turkish,
      english,
      turkish.map((title) => title.toLocaleLowerCase("tr")),
    ),
    order: fc.shuffledSubarray([...turkish.keys()], { minLength: turkish.length }),
    above: fc.subarray([["sep=,"], ["Tarih", "Haziran 2025"], []]),
    below: fc.subarray([["-"], []]),
    decimalMark: fc.constantFrom(",", "."),
    space: fc.constantFrom(" ", "\u00a0"),
    delimiter: fc.constantFrom(",", ";", "\t"),
    record_delimiter: fc.constantFrom("\n", "\r\n", "\r"),
    quoted: fc.boolean(),
    bom: fc.boolean(),
    eof: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(saving, async ({ header, order, above, below, decimalMark, space, ...options }) => {
      const respell = (cell) => cell.replace(/(?<=\d),(?=\d)/, decimalMark).replaceAll(" ", space);
      const table = [header, ...rows, "Toplam;;195;;;;3;2,05;".split(";")].map((row) =>
        order.map((index) => respell(row[index])),
      );
      const { dives, problems } = await read(stringify([...above, ...table, ...below], options));
      expect({ dives: withoutIds(dives), problems }).toEqual({ dives: expected, problems: [] });
    }),
    { seed: 9, numRuns: 200 },
  );
});

test.each([
  [{ date: "2025-07-04" }, "2025-07-04T00:00:00+03:00"],
  [{ date: "2025-07-04T06:30:15-05:00" }, "2025-07-04T06:30:15-05:00"],
  [{ date: "2025-07-04T06:30:00.000Z" }, "2025-07-04T06:30:00.000Z"],
  [{ date: "4.7.25 6.30" }, "2025-07-04T06:30:00+03:00"],
  [{ date: "18/07/2025", Saat: "17:05" }, "2025-07-18T17:05:00+03:00"],
  [{ date: "4 AĞUSTOS 2025" }, "2025-08-04T00:00:00+03:00"],
  [{ date: "July 4, 2025 12:10 AM" }, "2025-07-04T00:10:00+03:00"],
  [{ date: "5 Temmuz 2025 Cumartesi", time: "-" }, "2025-07-05T00:00:00+03:00"],
  [{ date: "Friday, July 4, 2025", time: "6:30 ÖS" }, "2025-07-04T18:30:00+03:00"],
  [{ time: "06:30-09:00" }, "2025-07-04T06:30:00+03:00"],
  [{ date: "15.01.2015 10:00" }, "2015-01-15T10:00:00+02:00"],
])("%o is %s", async (cells, date) => {
  expect((await read(sheet(cells))).dives).toMatchObject([{ date }]);
});

test.each([
  [["18/7/2025"], ["2025-04-07", "2025-07-18"]],
  [["7/18/2025 6:30 AM"], ["2025-07-04", "2025-07-18"]],
  [["18/7/2025", "7/19/2025"], ["2025-07-18"]],
])("7/4/2025 beside %o gives the days %o", async (others, days) => {
  const { dives, problems } = await read(sheet(...["7/4/2025", ...others].map((date) => ({ date }))));
  expect(dives.map(({ date }) => date.slice(0, 10))).toEqual(days);
  expect(problems).toHaveLength(1 + others.length - days.length);
});

test("a time with no offset is in the member's zone", async () => {
  expect((await read(sheet({}), "America/St_Johns")).dives[0].date).toBe("2025-07-04T00:00:00-02:30");
});

test.each([
  [
    { depth: "18,5 m", duration: "1,5 saat" },
    { maxDepthM: 18.5, durationMin: 90 },
  ],
  [
    { duration: "03:05:00", "longest descent": "1:10" },
    { durationMin: 185, longestDescentS: 70 },
  ],
  [
    { "Visibility (ft)": "33", "Temp (°F)": "77" },
    { visibilityM: 10.1, waterTempC: 25 },
  ],
  [
    { temp: "-", visibility: "0" },
    { waterTempC: null, visibilityM: 0 },
  ],
  [{ fish: "Sargos", "Ağırlık (gr)": "350" }, { catches: [{ count: 1, weightKg: 0.35 }] }],
  [{ fish: "Sargos", weight: "1.250" }, { catches: [{ weightKg: 1.25 }] }],
  [
    { duration: "2 saat 30 dk", fish: "Yok" },
    { durationMin: 150, catches: [] },
  ],
  [{ fish: "-", count: "0" }, { catches: [] }],
])("%o gives %o", async (cells, dive) => {
  expect((await read(sheet(cells))).dives).toMatchObject([dive]);
});

test.each([
  [{ date: "04/07/2025" }, "date", "ambiguous_date"],
  [{ date: "31.02.2025" }, "date", "not_a_date"],
  [{ date: "45842" }, "date", "not_a_date"],
  [{ date: "2125-01-01" }, "date", "in_future"],
  [{ date: "" }, "date", "required"],
  [{ time: "sabah" }, "time", "not_a_time"],
  [{ depth: "" }, "depth", "required"],
  [{ depth: "1,2,3" }, "depth", "not_a_number"],
  [{ depth: "5 kulaç" }, "depth", "not_a_number"],
  [{ depth: "1850" }, "depth", "too_high:300"],
  [{ duration: "1:30" }, "duration", "not_minutes"],
  [{ fish: "Sargos", "weight (g)": "1.250" }, "weight (g)", "not_a_weight"],
  [{ fish: "Sargos", weight: "850" }, "weight", "not_a_weight"],
  [{ lat: "36.2" }, "lat", "half_a_position"],
  [{ species: "", count: "2" }, "species", "required"],
])("%o is a problem in %s: %s", async (cells, column, code) => {
  const { dives, problems } = await read(sheet(cells, { date: "2025-01-01" }));
  expect(problems).toMatchObject([
    { row: 2, column, code, message: expect.stringContaining(`Row 2: ${column}`) },
  ]);
  expect(dives).toHaveLength(1);
});

test("a problem's row is the spreadsheet's, past empty lines and notes of several lines", async () => {
  const { problems } = await read(
    'Log\n\ndate,duration,depth,notes\n2025-07-04,60,10,"a\nb"\n\n2025-07-05,60,18,5,\n',
  );
  expect(problems).toMatchObject([{ row: 6, code: "extra_cells" }]);
});

test("a dive is taken whole or not at all", async () => {
  const { dives, problems } = await read(
    sheet({ fish: "Levrek", count: "1" }, { fish: "Sargos", count: "iki" }),
  );
  expect(dives).toEqual([]);
  expect(problems).toMatchObject([
    { row: 2, code: "held_back:3" },
    { row: 3, value: "iki" },
  ]);
  for (const slip of [{ date: "4.7.2025", count: "iki" }, { date: "2O25-07-04" }, { date: "" }]) {
    const findings = await read(sheet({ fish: "Levrek", count: "1" }, { fish: "Sargos", ...slip }));
    expect(findings.dives).toEqual([]);
  }
  expect(await read(sheet(...Array(51).fill({ fish: "Sargos" })))).toMatchObject({
    dives: [],
    problems: [{ code: "too_many_catches:50" }],
  });
});

test("reading stops after 2,000 faulty rows, and says what is wrong with them", async () => {
  const { dives, problems } = await read(sheet({}, ...Array(5000).fill({ depth: "deep" })));
  expect(dives).toEqual([]);
  expect(problems).toHaveLength(2002);
  expect(problems.slice(0, 2)).toMatchObject([{ code: "import_too_faulty" }, { row: 3, value: "deep" }]);
});

test("a row with only a catch, as under merged cells, belongs to the dive above", async () => {
  const { dives } = await read(
    sheet(
      { fish: "Levrek" },
      { date: "", duration: "", depth: "", fish: "Sargos" },
      { duration: "", depth: "", fish: "Kefal" },
    ),
  );
  expect(dives).toMatchObject([{ catches: ["Levrek", "Sargos", "Kefal"].map((species) => ({ species })) }]);
});

test("a season's tally under the table is not the last dive's catch", async () => {
  const { problems } = await read(
    "date,duration,depth,fish,count\n2025-07-04,60,10,Levrek,1\n\n,,,Levrek,14\n",
  );
  expect(problems).toContainEqual(expect.objectContaining({ row: 4, column: "date", code: "required" }));
});

test("a row of units, a month's name and a repeated header are passed over", async () => {
  const findings = await read("date,duration,depth\n,min,m\nJULY\ndate,duration,depth\n2025-07-04,60,10\n");
  expect(findings).toMatchObject({ dives: [{ maxDepthM: 10 }], problems: [] });
});

test("columns that are left out are named", async () => {
  const findings = await read(
    sheet({ Bölge: "Ege", Yer: "Ildır", Badi: "Ece", Boş: "", "Görüş (kulaç)": "4" }),
  );
  expect(findings).toMatchObject({
    dives: [{ locationName: "Ildır", visibilityM: null }],
    ignoredColumns: ["Bölge", "Badi", "Görüş (kulaç)"],
  });
});

test.each([
  [
    "Windows-1254",
    "import_not_utf8",
    Buffer.from("date;duration;depth;yer\n2025-07-04;60;9;Ka\xfe\n", "latin1"),
  ],
  ["UTF-16", "import_not_utf8", Buffer.from(sheet({}), "utf16le")],
  ["an empty file", "import_missing_columns", ""],
  ["no depth", "import_missing_columns", "date,duration\n2025-07-04,60\n"],
  ["two depths", "import_doubled_column", "date,duration,depth,Depth\n"],
  ["a cut inside quotes", "import_damaged", 'date,duration,depth,notes\n2025-07-04,60,9,"Dip ak'],
  ["a cut inside a row", "import_damaged", "date,duration,depth,notes\n2025-07-04,60,9,x\n2025-07-05,60,1"],
  ["100,001 rows", "import_too_long", `date,duration,depth\n${"1,1,1\n".repeat(100_000)}`],
  ["a million rows", "import_too_long", `date,duration,depth\n${"1,1,1\n".repeat(1_000_000)}`],
])("%s is refused as %s", async (_, code, content) => {
  await expect(read(content)).rejects.toMatchObject({ code });
});

test("whatever is typed into a sheet, each row ends as a dive or a problem, or the file is refused", async () => {
  const cell = fc.oneof(fc.string({ unit: "binary" }), fc.stringMatching(/^[\d.:/ ,+TZe-]{1,25}$/));
  const column = fc.constantFrom("date", "time", "offset", "duration", "depth", "fish", "weight", "lat");
  await fc.assert(
    fc.asyncProperty(fc.dictionary(column, cell, { maxKeys: 2 }), async (cells) => {
      const outcome = await read(sheet({ ...cells, notes: "x" })).catch((error) => error);
      expect(outcome.status === 422 || outcome.dives.length + outcome.problems.length > 0).toBe(true);
    }),
    { seed: 9, numRuns: 400 },
  );
});
