import { catchFields, diveFields, type Catch, type DiveFields } from "@domain/dives/schemas";
import type { ImportProblem } from "@domain/logbook/api";
import { fieldErrorsOf, instant, type z } from "@domain/schema";
import { CATCH_COLUMNS, COLUMNS, DIVE_COLUMNS, namesIn, type ColumnName } from "@server/logbook/csv/columns";
import { readDate, withDayFirst, type DateOrder } from "@server/logbook/csv/dates";
import { unguardText } from "@server/logbook/csv/formulas";
import { rowProblem } from "@server/logbook/csv/problems";
import { cellOf, type Table, type TableRow } from "@server/logbook/csv/table";
import { NOT_KNOWN, readMeasure } from "@server/logbook/csv/units";
import { randomUUID } from "node:crypto";

export interface Reading<Value> {
  value?: Value;
  problems: ImportProblem[];
}

/** In a spreadsheet these faults have a cure that the form's wording would not name. */
const CLEARER: Record<string, string> = {
  "date invalid": "not_a_date",
  "durationMin not_a_number": "not_minutes",
  "weightKg not_a_number": "not_a_weight",
  "count not_a_number": "not_whole",
  "lat invalid": "half_a_position",
};

/** The end of "06:30-09:00" must not pass for an offset. */
const FROM_UNTIL = /^(?<from>\d\d?[:.]\d\d) ?[-–] ?\d\d?[:.]\d\d$/;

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

export function readDiveCells(
  table: Table,
  row: TableRow,
  order: DateOrder,
  timeZone: string,
): Reading<DiveFields> {
  const day = withDayFirst(cellOf(table, row, "date"), order);
  const time = cellOf(table, row, "time").replace(NOT_KNOWN, "").replace(FROM_UNTIL, "$<from>");
  // A spreadsheet program may add midnight to a date whose time has a column of its own.
  const written = [time ? day.replace(/ 0?0:00(:00)?$/, "") : day, time, cellOf(table, row, "offset")].join(
    " ",
  );
  const date = day && (readDate(written, timeZone) ?? written);
  if (time && !instant.safeParse(readDate(`2000-01-01 ${time}`, "UTC")).success) {
    return { problems: [rowProblem(table, row, "not_a_time", "time")] };
  }
  return check(table, row, diveFields, { ...valuesOf(table, row, namesIn(DIVE_COLUMNS)), date });
}

/** Null for a row without a catch. A fish with no count is one fish. */
export function readCatchCells(table: Table, row: TableRow): Reading<Catch> | null {
  const values = valuesOf(table, row, namesIn(CATCH_COLUMNS));
  if (Object.values(values).every((value) => value === 0 || NOT_KNOWN.test(String(value ?? "")))) return null;
  return check(table, row, catchFields, { ...values, count: values.count ?? 1 });
}
