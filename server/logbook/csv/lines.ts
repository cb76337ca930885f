import type { Catch, DiveFields } from "@domain/dives/schemas";
import { fold } from "@domain/fold";
import { IMPORT_LIMITS, type ImportProblem } from "@domain/logbook/api";
import { DIVE_COLUMNS, namesIn } from "@server/logbook/csv/columns";
import { dateOrderOf, readsTwoWays } from "@server/logbook/csv/dates";
import { rowProblem } from "@server/logbook/csv/problems";
import { readCatchCells, readDiveCells, type Reading } from "@server/logbook/csv/row";
import { cellOf, type Table, type TableRow } from "@server/logbook/csv/table";
import { FileRefusal } from "@server/logbook/findings";
import { paced } from "@server/logbook/paced";

/** A row, read with what the rest of the table says about it. */
export interface Line {
  row: TableRow;
  /** The date and the place as written, which a faulty row has too. */
  outing: string;
  /** Rows that agree in every dive field share one object. */
  dive?: DiveFields;
  caught: Reading<Catch> | null;
  problems: ImportProblem[];
}

const DIVE_NAMES = namesIn(DIVE_COLUMNS);

/** Between commas even an empty extra cell is suspect: an unquoted 18,5 has shifted the row. */
function hasExtraCells({ titles, delimiter }: Table, { cells }: TableRow): boolean {
  return cells.slice(titles.length).some((cell) => cell !== "" || delimiter === ",");
}

/** The dive cells in which `row` says something else than `other`. */
export function differences(table: Table, row: TableRow, other: TableRow) {
  return DIVE_NAMES.filter((name) => !["", cellOf(table, other, name)].includes(cellOf(table, row, name)));
}

/** What merged cells leave behind: a further catch right under its dive, with no figures of its own. */
function continuesDive(table: Table, row: TableRow, above: TableRow): boolean {
  const hasFigures = cellOf(table, row, "durationMin") || cellOf(table, row, "maxDepthM");
  if (hasFigures || !cellOf(table, row, "species") || row.number !== above.number + 1) return false;
  return differences(table, row, above).length === 0;
}

function diveReader(table: Table, timeZone: string): (row: TableRow) => Reading<DiveFields> {
  const dates = table.rows.map((row) => cellOf(table, row, "date"));
  const order = dateOrderOf(dates, fold(table.columns.date?.title ?? "").includes("tarih"));
  const byValues = new Map<string, DiveFields>();
  let previous: { written: string; value: DiveFields } | undefined;

  return (row) => {
    const written = JSON.stringify(DIVE_NAMES.map((name) => cellOf(table, row, name)));
    if (written === previous?.written) return { value: previous.value, problems: [] };
    if (order === "unknown" && readsTwoWays(cellOf(table, row, "date"))) {
      return { problems: [rowProblem(table, row, "ambiguous_date", "date")] };
    }
    const { value, problems } = readDiveCells(table, row, order, timeZone);
    if (!value) return { problems };

    const key = JSON.stringify({ ...value, id: cellOf(table, row, "entry") });
    previous = { written, value: byValues.get(key) ?? value };
    if (byValues.set(key, previous.value).size > IMPORT_LIMITS.dives)
      throw new FileRefusal("import_too_long");
    return { value: previous.value, problems };
  };
}

export async function* readLines(table: Table, timeZone: string): AsyncGenerator<Line> {
  const readDive = diveReader(table, timeZone);
  let diveRow: TableRow | undefined;
  for await (const row of paced(table.rows)) {
    diveRow = diveRow && continuesDive(table, row, diveRow) ? { ...diveRow, number: row.number } : row;
    const outing = `${cellOf(table, diveRow, "date")} ${cellOf(table, diveRow, "locationName")}`;
    const caught = readCatchCells(table, row);
    if (hasExtraCells(table, row)) {
      yield { row, outing, caught, problems: [rowProblem(table, row, "extra_cells")] };
    } else {
      const { value: dive, problems } = readDive(diveRow);
      yield { row, outing, dive, caught, problems: [...problems, ...(caught?.problems ?? [])] };
    }
  }
}
