import { IMPORT_LIMITS } from "@domain/logbook/api";
import { COLUMNS, meaningOf, namesIn, type ColumnName, type Meaning } from "@server/logbook/csv/columns";
import { lettersOf } from "@server/logbook/csv/units";
import { FileRefusal } from "@server/logbook/findings";
import { CsvError, parse, type Info } from "csv-parse";
import { Readable } from "node:stream";
import { setImmediate as letOthersRun } from "node:timers/promises";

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
const CHUNK_BYTES = 32 * 1024;

/** In pieces, so that a long file does not hold up an alert. */
async function* inChunks(bytes: Buffer) {
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
    yield bytes.subarray(at, at + CHUNK_BYTES);
    await letOthersRun();
  }
}

/** The rows that hold anything, up to the one at which the file stops making sense, if it does. */
async function splitRows(bytes: Buffer, delimiter: string, limit: number) {
  const rows: TableRow[] = [];
  const numberOf = (info: Pick<Info, "records" | "empty_lines">) => info.records + info.empty_lines;
  const parser = parse({
    delimiter,
    to: limit,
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
      if (cells.some(Boolean)) rows.push({ number: numberOf(info), cells });
      return null;
    },
  });
  try {
    await Readable.from(inChunks(bytes)).pipe(parser).toArray();
    return { rows, reachedLimit: parser.info.records >= limit };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    return { rows, brokenRow: numberOf(parser.info) + 1 };
  }
}

/** The header is the row, and the delimiter the one, that give the most known titles. */
async function findHeader(bytes: Buffer) {
  let best = { delimiter: ",", header: { number: 0, cells: [""] }, known: 0 };
  for (const delimiter of DELIMITERS) {
    for (const header of (await splitRows(bytes.subarray(0, CHUNK_BYTES), delimiter, HEADER_WITHIN_ROWS))
      .rows) {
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

  const all = await splitRows(bytes, delimiter, IMPORT_LIMITS.rows + 1);
  if (all.reachedLimit) throw new FileRefusal("import_too_long");
  const rows = all.rows.filter((row) => row.number > header.number && !isCaption({ columns }, row));
  const row = all.brokenRow ?? cutOffRow(bytes, rows, titles.length);
  if (row) throw new FileRefusal("import_damaged", { row });
  return { delimiter, titles, columns, rows };
}

export function cellOf({ columns }: Pick<Table, "columns">, { cells }: TableRow, name: ColumnName): string {
  const column = columns[name];
  return (column && cells[column.index]) ?? "";
}
