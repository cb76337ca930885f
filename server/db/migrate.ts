import { runner } from "node-pg-migrate";
import type { Logger } from "pino";

export async function migrateDatabase(databaseUrl: string, log: Logger): Promise<void> {
  const applied = await runner({
    databaseUrl,
    dir: "server/migrations",
    direction: "up",
    migrationsTable: "applied",
    migrationsSchema: "migrations",
    createMigrationsSchema: true,
    singleTransaction: true,
    // Two processes may start together.
    advisoryLockMode: "wait",
    log: (line) => log.trace(line),
  });
  for (const { name } of applied) log.info({ migration: name }, "migration applied");
}
