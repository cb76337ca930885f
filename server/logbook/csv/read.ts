import { MAX_CATCHES, type Catch, type DiveFields } from "@domain/dives/schemas";
import { fold } from "@domain/fold";
import { IMPORT_LIMITS, type ImportProblem } from "@domain/logbook/api";
import { DIVE_COLUMNS, namesIn } from "@server/logbook/csv/columns";
import { ambiguousDates } from "@server/logbook/csv/dates";
import { rowProblem } from "@server/logbook/csv/problems";
import { readCatchCells, readDiveCells } from "@server/logbook/csv/row";
import { cellOf, readTable, type Table, type TableRow } from "@server/logbook/csv/table";
import { FileRefusal, type Findings } from "@server/logbook/findings";
import { setImmediate as letOthersRun } from "node:timers/promises";

interface Line {
  row: TableRow;
  /** The date and the place as written, which a faulty row has too. */
  outing: string;
  dive?: DiveFields;
  caught?: Catch;
  problems: ImportProblem[];
}

const ROWS_AT_A_TIME = 100;

/** Between commas even an empty extra cell is suspect: an unquoted 18,5 has shifted the row. */
function hasExtraCells({ titles, delimiter }: Table, { cells }: TableRow): boolean {
  return cells.slice(titles.length).some((cell) => cell !== "" || delimiter === ",");
}

/** What merged cells leave behind: a further catch with no dive of its own. */
function continuesDive(table: Table, row: TableRow): boolean {
  return (
    cellOf(table, row, "species") !== "" && namesIn(DIVE_COLUMNS).every((name) => !cellOf(table, row, name))
  );
}

async function readLines(table: Table, timeZone: string): Promise<Line[]> {
  const dates = table.rows.map((row) => cellOf(table, row, "date"));
  const ambiguous = ambiguousDates(dates, fold(table.columns.date?.title ?? "").includes("tarih"));

  function readLine(row: TableRow, diveRow: TableRow): Omit<Line, "row" | "outing"> {
    if (hasExtraCells(table, row)) return { problems: [rowProblem(table, row, "extra_cells")] };
    if (ambiguous.has(cellOf(table, diveRow, "date"))) {
      return { problems: [rowProblem(table, diveRow, "ambiguous_date", "date")] };
    }
    const [dive, caught] = [readDiveCells(table, diveRow, timeZone), readCatchCells(table, row)];
    return {
      dive: dive.value,
      caught: caught?.value,
      problems: [...dive.problems, ...(caught?.problems ?? [])],
    };
  }

  const lines: Line[] = [];
  let diveRow: TableRow | undefined;
  for (const row of table.rows) {
    diveRow = diveRow && continuesDive(table, row) ? { ...diveRow, number: row.number } : row;
    const outing = `${cellOf(table, diveRow, "date")} ${cellOf(table, diveRow, "locationName")}`;
    lines.push({ row, outing, ...readLine(row, diveRow) });
    if (lines.length % ROWS_AT_A_TIME === 0) await letOthersRun();
  }
  return lines;
}

/**
 * Rows that agree in every dive field are one dive. It is taken whole or not at all: once a part of it is in
 * the log, the corrected file would be skipped as known, and a catch lost.
 */
function gatherDives(table: Table, lines: Line[]): Findings {
  const faulty = lines.filter(({ row, problems }) => problems.length > 0 && readCatchCells(table, row));
  const faultyRows = new Map(faulty.map(({ outing, row }) => [outing, row.number]));
  const dives = new Map<string, DiveFields>();
  const problems: ImportProblem[] = [];

  for (const { row, outing, dive, caught, problems: own } of lines) {
    if (!dive || own.length > 0) problems.push(...own);
    else if (faultyRows.has(outing))
      problems.push(rowProblem(table, row, `held_back:${faultyRows.get(outing)}`));
    else {
      const key = JSON.stringify({ ...dive, id: cellOf(table, row, "entry") });
      const whole = dives.get(key) ?? dive;
      dives.set(key, whole);
      if (dives.size > IMPORT_LIMITS.dives) throw new FileRefusal("import_too_long");
      if (caught && whole.catches.push(caught) === MAX_CATCHES + 1) {
        problems.push(rowProblem(table, row, `too_many_catches:${MAX_CATCHES}`));
      }
    }
  }
  return { dives: [...dives.values()].filter(({ catches }) => catches.length <= MAX_CATCHES), problems };
}

export async function readSpreadsheet(bytes: Buffer, timeZone: string): Promise<Findings> {
  const table = await readTable(bytes);
  const read = new Set(Object.values(table.columns).map(({ index }) => index));
  const ignoredColumns = table.titles.flatMap((title, index) =>
    !read.has(index) && table.rows.some(({ cells }) => cells[index]) ? [title || `#${index + 1}`] : [],
  );
  return { ...gatherDives(table, await readLines(table, timeZone)), ignoredColumns };
}
