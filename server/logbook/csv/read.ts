import { MAX_CATCHES, type DiveFields } from "@domain/dives/schemas";
import { IMPORT_LIMITS, type ImportProblem } from "@domain/logbook/api";
import type { ColumnName } from "@server/logbook/csv/columns";
import { differences, readLines, type Line } from "@server/logbook/csv/lines";
import { rowProblem } from "@server/logbook/csv/problems";
import { readTable, type Table } from "@server/logbook/csv/table";
import { FileRefusal, type Findings } from "@server/logbook/findings";
import { paced } from "@server/logbook/paced";

/** The faulty catch row that may belong to an outing, or to the dive in the row above or below it. */
function faultyRowsOf(table: Table, lines: Line[]): Map<string | DiveFields, number> {
  const faultyRows = new Map<string | DiveFields, number>();
  for (const [index, { row, outing, caught, problems }] of lines.entries()) {
    if (!caught || problems.length === 0) continue;
    faultyRows.set(outing, row.number);
    const isFaulty = (name: ColumnName) =>
      problems.some(({ column }) => column === table.columns[name]?.title);
    for (const near of lines.slice(Math.max(0, index - 1), index + 2)) {
      if (near.dive && differences(table, row, near.row).every(isFaulty))
        faultyRows.set(near.dive, row.number);
    }
  }
  return faultyRows;
}

/**
 * A dive is taken whole or not at all: once a part of it is in the log, the corrected file would be skipped as
 * known, and a catch lost.
 */
async function gatherDives(table: Table, lines: Line[]): Promise<Findings> {
  const faultyRows = faultyRowsOf(table, lines);
  const dives = new Set<DiveFields>();
  const problems: ImportProblem[] = [];

  for await (const { row, outing, dive, caught, problems: own } of paced(lines)) {
    const faultyRow = faultyRows.get(outing) ?? (dive && faultyRows.get(dive));
    if (!dive || own.length > 0) problems.push(...own);
    else if (faultyRow) problems.push(rowProblem(table, row, `held_back:${faultyRow}`));
    else {
      dives.add(dive);
      if (caught?.value && dive.catches.push(caught.value) === MAX_CATCHES + 1) {
        problems.push(rowProblem(table, row, `too_many_catches:${MAX_CATCHES}`));
      }
    }
  }
  return { dives: [...dives].filter(({ catches }) => catches.length <= MAX_CATCHES), problems };
}

function ignoredColumnsOf({ columns, titles, rows }: Table): string[] {
  const read = new Set(Object.values(columns).map(({ index }) => index));
  return titles.flatMap((title, index) =>
    !read.has(index) && rows.some(({ cells }) => cells[index]) ? [title || `#${index + 1}`] : [],
  );
}

export async function readSpreadsheet(bytes: Buffer, timeZone: string): Promise<Findings> {
  const table = await readTable(bytes);
  const lines: Line[] = [];
  let faultyCount = 0;
  for await (const line of readLines(table, timeZone)) {
    lines.push(line);
    if (line.problems.length > 0 && ++faultyCount > IMPORT_LIMITS.faultyRows) {
      const { code, message } = new FileRefusal("import_too_faulty");
      return { dives: [], problems: [{ code, message }, ...lines.flatMap(({ problems }) => problems)] };
    }
  }
  return { ...(await gatherDives(table, lines)), ignoredColumns: ignoredColumnsOf(table) };
}
