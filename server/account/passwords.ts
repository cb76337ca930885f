import { plainAddress } from "@domain/account/schemas";
import { fold } from "@domain/fold";
import { hash, verify } from "@node-rs/argon2";
import { sql, type Db } from "@server/db/queries";
import { Problem } from "@server/http/problem";

/** The library's defaults are argon2id at OWASP's cost: 19 MiB, two passes. */
export async function setPassword(db: Db, memberId: string, password: string): Promise<void> {
  await db.run(sql`
    insert into passwords (user_id, hash) values (${memberId}, ${await hash(password)})
    on conflict (user_id) do update set hash = excluded.hash`);
}

/** Asks a signed-in member for their password again. `db` must be the owner's. */
export async function requirePassword(db: Db, memberId: string, password: string): Promise<void> {
  const stored = await db.one<{ hash: string }>(sql`select hash from passwords where user_id = ${memberId}`);
  if (!(await verify(stored.hash, password))) throw new Problem("wrong_password");
}

/** Gives the id of the member with this username or e-mail and this password. */
export async function identify(db: Db, login: string, password: string): Promise<string> {
  const owner = login.includes("@")
    ? sql`select user_id from accounts where email = ${plainAddress(login)}`
    : sql`select id from users where username_fold = ${fold(login)}`;
  // The lock keeps a sign-in with the old password from slipping past a change or a reset.
  const stored = await db.maybe<{ userId: string; hash: string }>(
    sql`select user_id, hash from passwords where user_id = (${owner}) for share`,
  );
  if (stored && (await verify(stored.hash, password))) return stored.userId;
  // An unknown name must take as long as a wrong password.
  if (!stored) await hash(password);
  throw new Problem("wrong_login");
}
