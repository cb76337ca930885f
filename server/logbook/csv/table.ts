import { IMPORT_LIMITS } from "@domain/logbook/api";
import { COLUMNS, meaningOf, namesIn, type ColumnName, type Meaning } from "@server/logbook/csv/columns";
import { lettersOf } from "@server/logbook/csv/units";
import { FileRefusal } from "@server/logbook/findings";
import { paced } from "@server/logbook/paced";
import { CsvError, parse, type Info } from "csv-parse";
import { Readable } from "node:stream";

export interface TableRow {
  number: number;
  cells: string[];
}

export interface Table {
  delimiter: string;
  titles: string[];
  columns: Partial<Record<ColumnName, Meaning & { index: number; title: string }>>;
  rows: TableRow[];
}

const DELIMITERS = [",", ";", "\t", "|"];
const REQUIRED: ColumnName[] = ["date", "durationMin", "maxDepthM"];
const HEADER_WITHIN_ROWS = 50;
const HEADER_WITHIN_BYTES = 32 * 1024;
const CHUNK_BYTES = 4 * 1024;

function* inChunks(bytes: Buffer, hasEnough: () => boolean) {
  for (let at = 0; at < bytes.length && !hasEnough(); at += CHUNK_BYTES) {
    yield bytes.subarray(at, at + CHUNK_BYTES);
  }
}

/** The rows that hold anything, up to the one at which the file stops making sense, if it does. */
async function splitRows(bytes: Buffer, delimiter: string, limit: number) {
  const rows: TableRow[] = [];
  const numberOf = (info: Pick<Info, "records" | "empty_lines">) => info.records + info.empty_lines;
  const parser = parse({
    delimiter,
    bom: true,
    ltrim: true,
    record_delimiter: ["\r\n", "\n", "\r"],
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    // Together these two bound a row's width.
    ignore_last_delimiters: 100,
    max_record_size: 64 * 1024,
    on_record(record, info) {
      const cells = record.map((cell) => cell.replaceAll("\u00a0", " ").trim());
      if (info.records <= limit && cells.some(Boolean)) rows.push({ number: numberOf(info), cells });
      return null;
    },
  });
  // The parser's own `to` ends it while chunks are still on their way.
  const isPastLimit = () => parser.info.records > limit;
  try {
    await Readable.from(paced(inChunks(bytes, isPastLimit)))
      .pipe(parser)
      .toArray();
    return { rows, isTooLong: isPastLimit() };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    return { rows, isTooLong: isPastLimit(), brokenRow: numberOf(parser.info) + 1 };
  }
}

/** The header is the row, and the delimiter the one, that give the most known titles. */
async function findHeader(bytes: Buffer) {
  let best = { delimiter: ",", header: { number: 0, cells: [""] }, known: 0 };
  for (const delimiter of DELIMITERS) {
    const { rows } = await splitRows(bytes.subarray(0, HEADER_WITHIN_BYTES), delimiter, HEADER_WITHIN_ROWS);
    for (const header of rows) {
      const known = header.cells.filter(meaningOf).length;
      if (known > best.known) best = { delimiter, header, known };
    }
  }
  return best;
}

function columnsOf(titles: string[]): Table["columns"] {
  const columns: Table["columns"] = {};
  for (const [index, title] of titles.entries()) {
    const meaning = meaningOf(title);
    if (!meaning) continue;
    const earlier = columns[meaning.name];
    if (earlier?.rank === meaning.rank)
      throw new FileRefusal("import_doubled_column", { value: `${earlier.title}, ${title}` });
    if (!earlier || meaning.rank < earlier.rank) columns[meaning.name] = { ...meaning, index, title };
  }
  const missing = REQUIRED.find((name) => !columns[name]);
  if (missing) throw new FileRefusal("import_missing_columns", { value: missing });
  return columns;
}

/** A total, the header again, or a row with no figure and no text to lose, such as a month's name or units. */
function isCaption(table: Pick<Table, "columns">, row: TableRow): boolean {
  const cell = (name: ColumnName) => cellOf(table, row, name);
  if (/\d/.test(cell("date"))) return false;
  const isTotal = row.cells.some((text) => /^(genel|ara|grand|sub)?(toplam|totals?)$/.test(lettersOf(text)));
  const saysNothing =
    !lettersOf(cell("species") + cell("notes")) && !/\d/.test(namesIn(COLUMNS).map(cell).join());
  return isTotal || saysNothing || cell("date") === table.columns.date?.title;
}

/** A file that stops in the middle of its last row, where every other row is whole. */
function cutOffRow(bytes: Buffer, rows: TableRow[], width: number): number | undefined {
  const short = rows.find(({ cells }) => cells.length < width);
  return short === rows.at(-1) && !/[\r\n]/.test(bytes.subarray(-1).toString()) ? short?.number : undefined;
}

export async function readTable(bytes: Buffer): Promise<Table> {
  const { delimiter, header } = await findHeader(bytes);
  const titles = header.cells;
  const columns = columnsOf(titles);

  const all = await splitRows(bytes, delimiter, IMPORT_LIMITS.rows);
  if (all.isTooLong) throw new FileRefusal("import_too_long");
  const rows: TableRow[] = [];
  for await (const row of paced(all.rows)) {
    if (row.number > header.number && !isCaption({ columns }, row)) rows.push(row);
  }
  const row = all.brokenRow ?? cutOffRow(bytes, rows, titles.length);
  if (row) throw new FileRefusal("import_damaged", { row });
  return { delimiter, titles, columns, rows };
}

export function cellOf({ columns }: Pick<Table, "columns">, { cells }: TableRow, name: ColumnName): string {
  const column = columns[name];
  return (column && cells[column.index]) ?? "";
}
