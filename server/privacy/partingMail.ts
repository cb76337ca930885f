import type { Language } from "@domain/language";
import type { SealedColumn } from "@server/crypto/cipher";
import { sql, type Db } from "@server/db/queries";
import type { Job } from "@server/jobs/runner";
import { MAILS } from "@server/privacy/words";
import type { Services } from "@server/services";
import { randomUUID } from "node:crypto";

export const FORMER_ADDRESS: SealedColumn = {
  table: "parting_mails",
  column: "address_sealed",
  boundTo: "id",
};

const WAKE_CHANNEL = "nefes_parting_mails";

/** An address that never takes the mail is not kept for ever either. */
export const undeliverablePartingMails = sql`delete from parting_mails where created_at < now() - interval '3 days'`;

/** Why an address is no longer an account's: the account was erased, or has another address now. */
type Cause = "erased" | "replaced";

/** Queues the last mail to the member's present address. Call it before the address goes. */
export async function queuePartingMail(
  db: Db,
  { cipher }: Services,
  memberId: string,
  cause: Cause,
): Promise<void> {
  const id = randomUUID();
  const { email, language } = await db.one<{ email: string; language: Language }>(
    sql`select email, language from accounts where user_id = ${memberId}`,
  );
  await db.run(sql`
    insert into parting_mails (id, cause, address_sealed, language)
    values (${id}, ${cause}, ${cipher.seal(FORMER_ADDRESS, id, email)}, ${language})`);
  await db.run(sql`select pg_notify(${WAKE_CHANNEL}, '')`);
}

/** Leases one mail. After a failure or a crash it comes due again, later each time. */
function claimMail(db: Db) {
  return db.maybe<{ id: string; cause: Cause; addressSealed: string; language: Language }>(sql`
    update parting_mails set due_at = now() + interval '1 minute' + (now() - created_at) / 4
    where id = (select id from parting_mails where due_at <= now() order by due_at limit 1 for update skip locked)
    returning id, cause, address_sealed, language`);
}

export const partingMailJob: Job = {
  name: "parting mail",
  everyMs: 60_000,
  wakeOn: WAKE_CHANNEL,
  async run({ pools, cipher, mailer, log, settings }) {
    const due = await claimMail(pools.owner);
    if (!due) return;
    try {
      await mailer.send({
        to: cipher.open(FORMER_ADDRESS, due.id, due.addressSealed),
        ...MAILS[due.language][due.cause](settings.operator.contact),
      });
      await pools.owner.run(sql`delete from parting_mails where id = ${due.id}`);
    } catch (err) {
      log.warn({ err }, "parting mail failed");
    }
    return 0;
  },
};
