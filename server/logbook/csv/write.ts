import { writeDecimal } from "@domain/decimal";
import type { DiveFields } from "@domain/dives/schemas";
import type { Language } from "@domain/language";
import { CATCH_COLUMNS, COLUMNS, DIVE_COLUMNS, namesIn } from "@server/logbook/csv/columns";
import { guardText } from "@server/logbook/csv/formulas";
import { stringify } from "csv-stringify";
import { Readable } from "node:stream";
import { setImmediate as letOthersRun } from "node:timers/promises";

const DIVES_AT_A_TIME = 100;

const { time: _writtenWithDate, notes, entry, ...leading } = DIVE_COLUMNS;
const WRITTEN = namesIn({ ...leading, ...CATCH_COLUMNS, notes, entry });

/** One row per catch. The offset stands apart, or a spreadsheet program would take the date for text. */
async function* rowsOf(dives: DiveFields[]) {
  for (const [index, dive] of dives.entries()) {
    if (index % DIVES_AT_A_TIME === 0) await letOthersRun();
    const [day, clock, offset = ""] = dive.date.split(/T|Z|(?=[+-]\d\d:\d\d$)/);
    const row = { ...dive, date: `${day} ${clock}`, offset: `UTC${offset}`, entry: index + 1 };
    yield* dive.catches.length > 0 ? dive.catches.map((caught) => ({ ...row, ...caught })) : [row];
  }
}

/** Where the decimal mark is a comma, spreadsheet programs expect semicolons. Excel needs the BOM for UTF-8. */
export function writeSpreadsheet(dives: DiveFields[], language: Language): Readable {
  return Readable.from(rowsOf(dives)).pipe(
    stringify({
      bom: true,
      header: true,
      columns: WRITTEN.map((key) => ({ key, header: COLUMNS[key][language] })),
      delimiter: language === "tr" ? ";" : ",",
      record_delimiter: "windows",
      quoted_match: /[\r\n\t;]/,
      cast: { number: (value) => writeDecimal(value, language), string: guardText },
    }),
  );
}
