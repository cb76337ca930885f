import "@server/db/pools";
import pg from "pg";

export const DEV_DATABASE_URL = process.env.DATABASE_URL || "postgres://localhost/nefes_dev";

const NO_SUCH_DATABASE = "3D000";

/** The address of another database on the same server. */
export function siblingUrl(name: string): string {
  return Object.assign(new URL(DEV_DATABASE_URL), { pathname: `/${name}` }).href;
}

async function runOn(connectionString: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function quotedName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    await runOn(databaseUrl, "select");
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === NO_SUCH_DATABASE)) throw error;
    await runOn(
      siblingUrl("postgres"),
      `create database ${quotedName(databaseUrl)} encoding 'UTF8' template template0`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runOn(siblingUrl("postgres"), `drop database if exists ${quotedName(databaseUrl)} with (force)`);
}
