import { checkEnvironment, type Environment } from "@server/environment";
import { existsSync } from "node:fs";

export function exitWith(status: number, ...lines: string[]): never {
  (status === 0 ? process.stdout : process.stderr).write(`${lines.join("\n")}\n`);
  process.exit(status);
}

/** The process's variables, filled up from `.env`. A fault ends the process. */
export function readEnvironment(): Environment {
  if (existsSync(".env")) process.loadEnvFile();
  const { environment, faults } = checkEnvironment(process.env);
  return environment ?? exitWith(1, ...faults);
}

export function exitForFailure({ syscall, message, code }: NodeJS.ErrnoException): never {
  const what = syscall === "listen" ? "listen on HOST and PORT" : "use the database at DATABASE_URL";
  exitWith(1, `Cannot ${what}: ${message || code}`);
}
