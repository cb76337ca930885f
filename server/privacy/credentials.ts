import type { EmailChange, PasswordChange } from "@domain/privacy/schemas";
import { requirePassword, setPassword } from "@server/account/passwords";
import { endAllSignIns } from "@server/account/signIns";
import { sql, type Db } from "@server/db/queries";
import { Problem } from "@server/http/problem";
import type { MemberContext } from "@server/http/route";
import { queuePartingMail } from "@server/privacy/partingMail";
import { publish } from "@server/realtime/publish";

async function dropResetCode(db: Db, memberId: string): Promise<void> {
  await db.run(sql`delete from password_resets where user_id = ${memberId}`);
}

/** Whoever knew the old password is signed out. This device stays signed in, and keeps its push token. */
export async function changePassword(
  { db, member }: MemberContext,
  { password, newPassword }: PasswordChange,
): Promise<void> {
  await requirePassword(db, member.id, password);
  await setPassword(db, member.id, newPassword);
  await dropResetCode(db, member.id);
  await endAllSignIns(db, member.id, member.signInId);
  await db.run(sql`select queue_notice('privacy.passwordChanged', 'mail', ${member.id}, ${member.id})`);
}

/** Whoever reads the old mailbox must not be able to reset the password with a code that is already there. */
export async function changeEmail(
  { db, member, services }: MemberContext,
  { email, password }: EmailChange,
): Promise<void> {
  await requirePassword(db, member.id, password);
  await queuePartingMail(db, services, member.id, "replaced");
  const changed = await db.run(sql`
    update accounts set email = ${email}, email_confirmed_at = null where user_id = ${member.id} and email <> ${email}`);
  if (!changed) throw new Problem("email_unchanged");
  await dropResetCode(db, member.id);
  await db.run(sql`select queue_notice('account.confirm', 'mail', ${member.id}, ${member.id})`);
  await publish(db, [member.id], { type: "me.changed" });
}
