import pg from "pg";
import type { Sql } from "sql-template-tag";

export { default as sql, empty, join, raw, type Sql } from "sql-template-tag";

/** Runs SQL. Rows come with camelCase keys, times as ISO strings and every number as a number. */
export interface Db {
  many<Row>(query: Sql): Promise<Row[]>;
  maybe<Row>(query: Sql): Promise<Row | undefined>;
  /** Throws `NoRow`, which a route answers with 404. */
  one<Row>(query: Sql): Promise<Row>;
  /** Gives the number of rows that the statement touched. */
  run(query: Sql): Promise<number>;
}

export class NoRow extends Error {}

const { builtins, getTypeParser } = pg.types;
const parseTime = getTypeParser(builtins.TIMESTAMPTZ) as (value: string) => Date;

export const columnTypes = new pg.TypeOverrides();
columnTypes.setTypeParser(builtins.TIMESTAMPTZ, (value) => parseTime(value).toISOString());
columnTypes.setTypeParser(builtins.INT8, Number);
columnTypes.setTypeParser(builtins.NUMERIC, Number);

/** Each distinct text is prepared once per connection. So pass a list as one array value, not with `join`. */
const statements = new Map<string, { name: string; keys?: string[] }>();

function statementFor(text: string) {
  const statement = statements.get(text) ?? { name: `s${statements.size}` };
  statements.set(text, statement);
  return statement;
}

function camelCase(column: string): string {
  return column.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());
}

/** `wrap` rewrites each query before it is sent. */
export function dbOn(connection: pg.Pool | pg.ClientBase, wrap = (query: Sql) => query): Db {
  async function many<Row>(query: Sql): Promise<Row[]> {
    const { text, values } = wrap(query);
    const statement = statementFor(text);
    const { rows, fields } = await connection.query({ name: statement.name, text, values, rowMode: "array" });
    const keys = (statement.keys ??= fields.map((field) => camelCase(field.name)));
    return rows.map((cells) => {
      const row: Record<string, unknown> = {};
      keys.forEach((key, column) => (row[key] = cells[column]));
      return row as Row;
    });
  }

  return {
    many,
    maybe: async <Row>(query: Sql) => (await many<Row>(query))[0],
    async one<Row>(query: Sql) {
      const [row] = await many<Row>(query);
      if (!row) throw new NoRow();
      return row;
    },
    async run(query) {
      const { text, values } = wrap(query);
      const { rowCount } = await connection.query({ name: statementFor(text).name, text, values });
      return rowCount ?? 0;
    },
  };
}
