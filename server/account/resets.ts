import { RESET_CODE_LENGTH, RESET_CODE_MINUTES } from "@domain/account/schemas";
import type { Cipher, SealedColumn } from "@server/crypto/cipher";
import { sameSecret } from "@server/crypto/signer";
import { sql, type Db } from "@server/db/queries";
import { randomInt } from "node:crypto";

export const RESET_CODE: SealedColumn = {
  table: "password_resets",
  column: "code_sealed",
  boundTo: "user_id",
};

const MOST_TRIES = 5;

export const expiredResets = sql`delete from password_resets where expires_at < now()`;

/** Mails a new code if the address has an account. The caller cannot tell whether it has. */
export async function sendResetCode(db: Db, cipher: Cipher, email: string): Promise<void> {
  const account = await db.maybe<{ userId: string }>(
    sql`select user_id from accounts where email = ${email}`,
  );
  if (!account) return;
  const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, "0");
  await db.run(sql`
    with reset as (
      insert into password_resets (user_id, code_sealed, expires_at)
      values (${account.userId}, ${cipher.seal(RESET_CODE, account.userId, code)},
        now() + make_interval(mins => ${RESET_CODE_MINUTES}))
      on conflict (user_id) do update
      set code_sealed = excluded.code_sealed, expires_at = excluded.expires_at, tries = 0
      returning user_id
    )
    select queue_notice('account.reset', 'mail', user_id, user_id) from reset`);
}

/** Counts a try. For the right code, spends it and gives the member's id. */
export async function spendResetCode(
  db: Db,
  cipher: Cipher,
  email: string,
  code: string,
): Promise<string | null> {
  const reset = await db.maybe<{ userId: string; codeSealed: string }>(sql`
    update password_resets set tries = tries + 1
    where user_id = (select user_id from accounts where email = ${email})
      and expires_at > now() and tries < ${MOST_TRIES}
    returning user_id, code_sealed`);
  if (!reset || !sameSecret(code, cipher.open(RESET_CODE, reset.userId, reset.codeSealed))) return null;
  await db.run(sql`delete from password_resets where user_id = ${reset.userId}`);
  return reset.userId;
}
