import { sql, type Db } from "@server/db/queries";
import { Problem } from "@server/http/problem";
import { publish } from "@server/realtime/publish";
import type { Services } from "@server/services";

/** The proof covers the address, so a link stops working when the member changes it. */
export function confirmationLink({ signer, settings }: Services, userId: string, email: string): string {
  const proof = signer.sign("confirm", `${userId} ${email}`);
  return `${settings.publicUrl}/confirm-email?${new URLSearchParams({ userId, proof })}`;
}

export async function markEmailConfirmed(db: Db, userId: string): Promise<void> {
  await db.run(sql`
    update accounts set email_confirmed_at = now() where user_id = ${userId} and email_confirmed_at is null`);
  await publish(db, [userId], { type: "me.changed" });
}

export async function confirmEmail(
  db: Db,
  { signer }: Services,
  userId: string,
  proof: string,
): Promise<void> {
  const account = await db.maybe<{ email: string }>(
    sql`select email from accounts where user_id = ${userId} for no key update`,
  );
  if (!account || !signer.verify("confirm", `${userId} ${account.email}`, proof)) {
    throw new Problem("wrong_confirmation");
  }
  await markEmailConfirmed(db, userId);
}
