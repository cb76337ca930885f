import type { ImportProblem } from "@domain/logbook/api";
import type { ColumnName } from "@server/logbook/csv/columns";
import { cellOf, type Table, type TableRow } from "@server/logbook/csv/table";

const QUOTED_LENGTH = 60;

/** For programs that call the API. The app translates the code. */
const REASONS: Record<string, string> = {
  required: "is empty",
  not_a_number: "is not a number",
  not_whole: "is not a whole number",
  too_low: "is less than",
  too_high: "is more than",
  too_long: "has more characters than",
  in_future: "is in the future",
  longer_than_outing: "is longer than the whole dive",
  not_a_date: "is not a date; write it as 2026-07-04 06:30",
  not_a_time: "is not a time of day; write it as 06:30",
  ambiguous_date: "could have the day or the month first; write it as 2026-07-04",
  not_minutes: "is not a clear duration; write it in minutes, as 90",
  not_a_weight: "is not a clear weight; write it with its unit, as 0.85 kg or 850 g",
  half_a_position: "needs both a latitude and a longitude",
  extra_cells: "has more cells than the header; put a value that holds the separator in quotes",
  too_many_catches: "gives its dive more catch rows than",
  held_back: "may belong to the same dive as the faulty row",
};

export function rowProblem(table: Table, row: TableRow, code: string, name?: ColumnName): ImportProblem {
  const [kind = "", limit] = code.split(":");
  const column = name && table.columns[name]?.title;
  const value = (name && cellOf(table, row, name).slice(0, QUOTED_LENGTH)) || undefined;
  const words = [
    `Row ${row.number}:`,
    column ?? "it",
    value && `"${value}"`,
    REASONS[kind] ?? "is not valid",
    limit,
  ];
  return { row: row.number, column, value, code, message: `${words.filter(Boolean).join(" ")}.` };
}
