import { catchFields, diveFields, type Catch, type DiveFields } from "@domain/dives/schemas";
import type { ImportProblem } from "@domain/logbook/api";
import { fieldErrorsOf, type z } from "@domain/schema";
import { CATCH_COLUMNS, COLUMNS, DIVE_COLUMNS, namesIn, type ColumnName } from "@server/logbook/csv/columns";
import { readDate } from "@server/logbook/csv/dates";
import { unguardText } from "@server/logbook/csv/formulas";
import { rowProblem } from "@server/logbook/csv/problems";
import { cellOf, type Table, type TableRow } from "@server/logbook/csv/table";
import { readMeasure } from "@server/logbook/csv/units";
import { randomUUID } from "node:crypto";

interface Reading<Value> {
  value?: Value;
  problems: ImportProblem[];
}

/** In a spreadsheet these faults have a cure that the form's wording would not name. */
const CLEARER: Record<string, string> = {
  "date invalid": "not_a_date",
  "durationMin not_a_number": "not_minutes",
  "lat invalid": "half_a_position",
};

function valuesOf(table: Table, row: TableRow, names: ColumnName[]) {
  const valueOf = (name: ColumnName) => {
    const [cell, { units }] = [cellOf(table, row, name), COLUMNS[name]];
    if (units) return readMeasure(cell, units, table.columns[name]?.unit ?? "");
    return cell === "-" ? "" : unguardText(cell);
  };
  return Object.fromEntries(names.map((name) => [name, valueOf(name)]));
}

function check<Value>(table: Table, row: TableRow, schema: z.ZodType<Value>, values: object): Reading<Value> {
  const { data, error } = schema.safeParse({ ...values, id: randomUUID() });
  const codes = error ? fieldErrorsOf(error) : {};
  const problems = namesIn(COLUMNS).flatMap((name) => {
    const code = codes[name];
    return code ? [rowProblem(table, row, CLEARER[`${name} ${code}`] ?? code, name)] : [];
  });
  return { value: data, problems };
}

export function readDiveCells(table: Table, row: TableRow, timeZone: string): Reading<DiveFields> {
  const [day, time, offset] = (["date", "time", "offset"] as const).map((name) => cellOf(table, row, name));
  // A spreadsheet program may add midnight to a date whose time has a column of its own.
  const written = [time ? day?.replace(/ 0?0:00(:00)?$/, "") : day, time, offset].join(" ");
  const date = day && (readDate(written, timeZone) ?? written);
  return check(table, row, diveFields, { ...valuesOf(table, row, namesIn(DIVE_COLUMNS)), date });
}

/** Null for a row without a catch. A fish with no count is one fish. */
export function readCatchCells(table: Table, row: TableRow): Reading<Catch> | null {
  const values = valuesOf(table, row, namesIn(CATCH_COLUMNS));
  if (Object.values(values).every((value) => value === null || value === "" || value === 0)) return null;
  return check(table, row, catchFields, { ...values, count: values.count ?? 1 });
}
