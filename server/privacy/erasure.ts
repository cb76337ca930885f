import { DIVE_WAIT_DAYS } from "@domain/privacy/schemas";
import { sql, type Db } from "@server/db/queries";
import type { Job } from "@server/jobs/runner";
import { removeDiscardedFiles } from "@server/media/files";
import type { Erasure } from "@server/personalData";
import { declaredData } from "@server/privacy/declarations";
import { queuePartingMail } from "@server/privacy/partingMail";
import { waitForTurn } from "@server/privacy/requests";
import type { Services } from "@server/services";

async function isDelayed(db: Db, services: Services, memberId: string): Promise<boolean> {
  for (const data of declaredData(services)) if (await data.delaysErasure?.(db, memberId)) return true;
  return false;
}

async function eraseRecords(db: Db, services: Services, requestId: string): Promise<void> {
  await waitForTurn(db);
  const due = await db.maybe<Erasure & { mayWait: boolean }>(sql`
    select user_id as member_id, erase_posts, now() < erase_at + make_interval(days => ${DIVE_WAIT_DAYS}) as may_wait
    from deletion_requests where id = ${requestId} and status = 'pending' and erase_at <= now() for update`);
  if (!due) return;
  const { mayWait, ...erasure } = due;

  if (mayWait && (await isDelayed(db, services, erasure.memberId))) {
    await db.run(sql`update deletion_requests set waiting_for_dive = true where id = ${requestId}`);
    return;
  }

  await queuePartingMail(db, services, erasure.memberId, "erased");
  // A feature may build on those before it in the list, so the last goes first.
  for (const data of declaredData(services).reverse()) await data.erase?.(db, erasure, services);
  await db.run(sql`
    update deletion_requests set status = 'done', user_id = null, waiting_for_dive = false, done_at = now()
    where id = ${requestId}`);
  await db.run(sql`delete from users where id = ${erasure.memberId}`);
}

/**
 * One transaction erases the records, and lists the files to remove and the mail to send. So a crash leaves
 * either a request that is still due, or rows from which the jobs finish the work.
 */
export async function eraseIfDue(services: Services, requestId: string): Promise<void> {
  await services.pools.owner.transaction((db) => eraseRecords(db, services, requestId));
  await removeDiscardedFiles(services);
}

export const erasureJob: Job = {
  name: "erasure",
  everyMs: 60_000,
  async run(services) {
    const due = await services.pools.owner.many<{ id: string }>(
      sql`select id from deletion_requests where status = 'pending' and erase_at <= now() order by erase_at`,
    );
    for (const { id } of due) {
      await eraseIfDue(services, id).catch((err: unknown) =>
        services.log.error({ err, deletionRequestId: id }, "erasure failed"),
      );
    }
  },
};
