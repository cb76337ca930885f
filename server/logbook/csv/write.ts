import { writeDecimal } from "@domain/decimal";
import type { DiveFields } from "@domain/dives/schemas";
import type { Language } from "@domain/language";
import { CATCH_COLUMNS, COLUMNS, DIVE_COLUMNS, namesIn } from "@server/logbook/csv/columns";
import { guardText } from "@server/logbook/csv/formulas";
import { paced } from "@server/logbook/paced";
import { stringify } from "csv-stringify";
import { Readable } from "node:stream";

const { time: _writtenWithDate, notes, entry, ...leading } = DIVE_COLUMNS;
const WRITTEN = namesIn({ ...leading, ...CATCH_COLUMNS, notes, entry });

/** One row per catch. The offset stands apart, or a spreadsheet program would take the date for text. */
async function* rowsOf(dives: DiveFields[]) {
  for await (const [index, dive] of paced(dives.entries())) {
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
      // LibreOffice splits at commas, semicolons and tabs alike unless it is told otherwise.
      quoted_match: /[\r\n\t;,]/,
      cast: {
        number: (value) => writeDecimal(value, language),
        string: (text, { column }) => (column === "date" ? text : guardText(text)),
      },
    }),
  );
}
