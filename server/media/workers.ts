import { resolve } from "node:path";
import { Piscina } from "piscina";

const PATIENCE_MS = 120_000;

const pool = new Piscina({
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 10_000,
  resourceLimits: { maxOldGenerationSizeMb: 512 },
  execArgv: [],
});

/**
 * Runs a script's default export on another thread, so that reading a large or hostile file never delays an
 * alert. The script is plain JavaScript, named from the project's root, since Node starts it without a compiler.
 */
export function runInWorker<Result>(script: string, task: object): Promise<Result> {
  return pool.run(task, { filename: resolve(script), signal: AbortSignal.timeout(PATIENCE_MS) });
}
