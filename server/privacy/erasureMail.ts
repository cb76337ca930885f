import type { Language } from "@domain/language";
import type { SealedColumn } from "@server/crypto/cipher";
import { sql, type Db } from "@server/db/queries";
import type { Job } from "@server/jobs/runner";
import { MAILS } from "@server/privacy/words";
import type { Services } from "@server/services";
import { randomUUID } from "node:crypto";

export const ERASED_ADDRESS: SealedColumn = {
  table: "erasure_mails",
  column: "address_sealed",
  boundTo: "id",
};

const WAKE_CHANNEL = "nefes_erasure_mails";

/** An address that never takes the mail is not kept for ever either. */
export const undeliverableErasureMails = sql`delete from erasure_mails where created_at < now() - interval '3 days'`;

export async function queueErasureMail(db: Db, { cipher }: Services, memberId: string): Promise<void> {
  const id = randomUUID();
  const { email, language } = await db.one<{ email: string; language: Language }>(
    sql`select email, language from accounts where user_id = ${memberId}`,
  );
  await db.run(sql`
    insert into erasure_mails (id, address_sealed, language)
    values (${id}, ${cipher.seal(ERASED_ADDRESS, id, email)}, ${language})`);
  await db.run(sql`select pg_notify(${WAKE_CHANNEL}, '')`);
}

/** Leases one mail. After a failure or a crash it comes due again, later each time. */
function claimMail(db: Db) {
  return db.maybe<{ id: string; addressSealed: string; language: Language }>(sql`
    update erasure_mails set due_at = now() + interval '1 minute' + (now() - created_at) / 4
    where id = (select id from erasure_mails where due_at <= now() order by due_at limit 1 for update skip locked)
    returning id, address_sealed, language`);
}

export const erasureMailJob: Job = {
  name: "erasure mail",
  everyMs: 60_000,
  wakeOn: WAKE_CHANNEL,
  async run({ pools, cipher, mailer, log }) {
    const due = await claimMail(pools.owner);
    if (!due) return;
    try {
      await mailer.send({
        to: cipher.open(ERASED_ADDRESS, due.id, due.addressSealed),
        ...MAILS[due.language].erased,
      });
      await pools.owner.run(sql`delete from erasure_mails where id = ${due.id}`);
    } catch (err) {
      log.warn({ err }, "erasure mail failed");
    }
    return 0;
  },
};
