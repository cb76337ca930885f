import { setImmediate as letOthersRun } from "node:timers/promises";

const TURN_MS = 5;

/** Gives way to other work every few milliseconds, so that a long file does not hold up an alert. */
export async function* paced<Item>(items: Iterable<Item>): AsyncGenerator<Item> {
  let turnEnd = performance.now() + TURN_MS;
  for (const item of items) {
    yield item;
    if (performance.now() < turnEnd) continue;
    await letOthersRun();
    turnEnd = performance.now() + TURN_MS;
  }
}
