import type { Services } from "@server/services";
import { setTimeout as delay } from "node:timers/promises";

/** Background work. Every process may run it at once, so it must claim its rows. */
export interface Job {
  name: string;
  /** The longest pause between two runs. */
  everyMs: number;
  /** A NOTIFY channel that ends the pause. */
  wakeOn?: string;
  /** May answer with the milliseconds until it is next needed, if that is sooner. `runAgain` ends the pause. */
  run(services: Services, runAgain: () => void): Promise<number | void>;
  /** At a stop, waits for work that the runs left going. */
  finish?(): Promise<unknown>;
}

async function repeat(job: Job, services: Services, stop: AbortSignal): Promise<void> {
  let wake = new AbortController();
  const runAgain = () => wake.abort("woken");
  stop.addEventListener("abort", runAgain);
  // Not awaited: a job must run even if the listening connection hangs.
  if (job.wakeOn) void services.bus.listen(job.wakeOn, runAgain).then(runAgain);

  while (!stop.aborted) {
    // Made before the run, so that a wake-up during it is not lost.
    wake = new AbortController();
    const soonerMs = await job.run(services, runAgain).catch((err: unknown) => {
      services.log.error({ err, job: job.name }, "job failed");
    });
    const pauseMs = Math.max(0, Math.min(soonerMs ?? Infinity, job.everyMs));
    await delay(pauseMs, undefined, { signal: wake.signal }).catch(() => undefined);
  }
  await job.finish?.();
}

/** Runs each job in its own loop. The result stops them, and waits for the runs under way. */
export function startJobs(jobs: Job[], services: Services): () => Promise<void> {
  const loops = jobs.map((job) => {
    const stop = new AbortController();
    return { stop, ended: repeat(job, services, stop.signal) };
  });
  return async () => {
    for (const { stop } of loops) stop.abort();
    await Promise.all(loops.map(({ ended }) => ended));
  };
}
