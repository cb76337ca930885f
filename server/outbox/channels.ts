import type { DbPool } from "@server/db/pools";
import { sql, type Db } from "@server/db/queries";
import type { Channel, Notice } from "@server/outbox/notice";
import type { Delivery } from "@server/outbox/queries";
import type { Services } from "@server/services";
import DataLoader from "dataloader";

/** Puts one delivery into words and hands it over. Rejects when it should be tried again. */
type HandOver = (notice: Notice, subject: { id: string }, to: Delivery) => Promise<"sent" | "skipped">;

function byPush({ pushSender }: Services): HandOver {
  return async (notice, subject, to) => {
    const muted = to.mutedPushes.some((setting) => setting === notice.mutedBy);
    const words = notice.push?.(subject, to);
    if (!words || !pushSender || muted || to.leaving) return "skipped";
    const { title, body, ...data } = { ...words, kind: to.kind, deliveryId: to.deliveryId };
    return (await pushSender.send(to.userId, title, body, data)) === "no device" ? "skipped" : "sent";
  };
}

function byMail(services: Services): HandOver {
  return async (notice, subject, to) => {
    const words = notice.mail?.(subject, to, services);
    if (!words) return "skipped";
    await services.mailer.send({ ...words, to: to.email });
    return "sent";
  };
}

type Write = (db: Db) => Promise<void> | undefined;

/** One connection and one commit for all. If that fails, each goes alone, so that only the faulty one is left. */
async function writeTogether(pool: DbPool, writes: readonly Write[]): Promise<("sent" | Error)[]> {
  try {
    await pool.transaction(async (db) => {
      await db.run(sql`set local lock_timeout = '500ms'`);
      for (const write of writes) await write(db);
    });
    return writes.map(() => "sent");
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    if (writes.length === 1) return [error];
    const results: ("sent" | Error)[] = [];
    for (const write of writes) results.push(...(await writeTogether(pool, [write])));
    return results;
  }
}

function byMessage(services: Services, pool: DbPool): HandOver {
  const writer = new DataLoader<Write, "sent">((writes) => writeTogether(pool, writes), { cache: false });
  return (notice, subject, to) => writer.load((db) => notice.message?.(subject, to, services, db));
}

export const CHANNELS: Record<Channel, (services: Services, pool: DbPool) => HandOver> = {
  push: byPush,
  mail: byMail,
  message: byMessage,
};
