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
// A worker that fails between two tasks is replaced. With no listener, its error would end the server.
pool.on("error", () => undefined);

/**
 * Runs a script's default export on another thread, so that reading a large or hostile file never delays an
 * alert. The script is plain JavaScript, named from the project's root, since Node starts it without a compiler.
 * Null if the file takes more memory than a sound one can.
 */
export async function runInWorker<Result>(script: string, task: object): Promise<Result | null> {
  try {
    return await pool.run(task, { filename: resolve(script), signal: AbortSignal.timeout(PATIENCE_MS) });
  } catch (error) {
    if (error instanceof Error && "code" in error && error.code === "ERR_WORKER_OUT_OF_MEMORY") return null;
    throw error;
  }
}
