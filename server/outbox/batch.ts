import type { DbPool } from "@server/db/pools";
import { CHANNELS } from "@server/outbox/channels";
import type { Channel, Notice } from "@server/outbox/notice";
import { recordResults, type Delivery, type DeliveryResult } from "@server/outbox/queries";
import { afterFailure } from "@server/outbox/retries";
import type { Services } from "@server/services";
import DataLoader from "dataloader";
import { once } from "node:events";

/** Well inside the lease, so that a row's result is in before another process may claim it. */
const SEND_TIMEOUT_MS = 5000;

function subjectLoader(pool: DbPool, notice: Notice) {
  return new DataLoader(async (ids: readonly string[]) => {
    const subjects = await pool.many<{ id: string }>(notice.subjects([...ids]));
    const byId = new Map(subjects.map((subject) => [subject.id, subject]));
    return ids.map((id) => byId.get(id));
  });
}

/**
 * Gives the function that sends each row of one claimed batch and records its result. Rows share their queries
 * where they are ready together, but none waits for another. The function never rejects.
 */
export function batchSender(services: Services, pool: DbPool, channel: Channel, notices: Notice[]) {
  const kinds = new Map(
    notices.map((notice) => [notice.kind, { notice, subjects: subjectLoader(pool, notice) }]),
  );
  const handOver = CHANNELS[channel](services, pool);
  const recorder = new DataLoader(
    (results: readonly DeliveryResult[]) => recordResults(pool, results).then(() => results),
    { cache: false },
  );
  const timeLimit = AbortSignal.timeout(SEND_TIMEOUT_MS);
  const timeIsUp = once(timeLimit, "abort").then(() => "timed out" as const);

  async function send(delivery: Delivery) {
    const kind = kinds.get(delivery.kind);
    if (!kind) throw new Error(`No feature declares the notice ${delivery.kind}.`);
    const subject = await kind.subjects.load(delivery.subjectId);
    timeLimit.throwIfAborted();
    return subject ? handOver(kind.notice, subject, delivery) : "skipped";
  }

  return async (delivery: Delivery): Promise<void> => {
    const { deliveryId: id, attempts, kind } = delivery;
    const warn = (err: unknown, what: string) =>
      services.log.warn({ err, deliveryId: id, kind, channel }, what);
    const record = (result: Pick<DeliveryResult, "state" | "pauseS">) =>
      recorder.load({ id, attempts, ...result }).catch((err: unknown) => warn(err, "delivery not recorded"));

    const sending = send(delivery);
    try {
      const state = await Promise.race([sending, timeIsUp]);
      if (state === "timed out") throw new Error("The send timed out.");
      await record({ state });
    } catch (err) {
      warn(err, "delivery failed");
      await record(afterFailure(delivery));
      // A send that gets through after its time ends the retries, or a slow mail server would be sent it forever.
      sending.then((state) => record({ state })).catch(() => undefined);
    }
  };
}
