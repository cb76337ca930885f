import type { Registration } from "@domain/account/schemas";
import { fold } from "@domain/fold";
import { recordConsent } from "@server/account/me";
import { setPassword } from "@server/account/passwords";
import { sql, type Db } from "@server/db/queries";

type NewMember = Pick<Registration, "username" | "email" | "password" | "language">;

/** Gives the new member's id. `db` must be the owner's. */
export async function createMember(
  db: Db,
  { username, email, password, language }: NewMember,
): Promise<string> {
  const { id } = await db.one<{ id: string }>(
    sql`insert into users (username, username_fold) values (${username}, ${fold(username)}) returning id`,
  );
  await db.run(sql`insert into accounts (user_id, email, language) values (${id}, ${email}, ${language})`);
  await setPassword(db, id, password);
  await recordConsent(db, id, "privacy");
  await recordConsent(db, id, "rules");
  return id;
}
