import type { Grant } from "@domain/account/api";
import { readMe } from "@server/account/me";
import type { Bearer } from "@server/crypto/accessTokens";
import { sql, type Db } from "@server/db/queries";
import { Problem } from "@server/http/problem";
import type { Services } from "@server/services";
import { hash, randomBytes } from "node:crypto";

/** A year from the last use, since an emergency contact may not open the app for months. */
const unexpired = sql`last_used_at > now() - interval '1 year'`;

export const expiredSignIns = sql`delete from sign_ins where not (${unexpired})`;

async function grant(db: Db, services: Services, bearer: Bearer, refreshToken: string): Promise<Grant> {
  await db.run(sql`update accounts set last_seen_at = now() where user_id = ${bearer.memberId}`);
  return {
    accessToken: services.accessTokens.issue(bearer),
    refreshToken,
    user: await readMe(db, services, bearer.memberId),
  };
}

export async function startSignIn(db: Db, services: Services, memberId: string): Promise<Grant> {
  const refreshToken = randomBytes(32).toString("base64url");
  const bearer = await db.one<Bearer>(sql`
    insert into sign_ins (user_id, token_hash) values (${memberId}, ${hash("sha256", refreshToken)})
    returning id as sign_in_id, user_id as member_id`);
  return grant(db, services, bearer, refreshToken);
}

/**
 * Rotates a refresh token. An answer can be lost at sea, so the old token works until its successor is used.
 * The successor is derived from it, so every retry gets the same one.
 */
export async function refreshSignIn(db: Db, services: Services, refreshToken: string): Promise<Grant> {
  const successor = services.signer.sign("refresh", refreshToken);
  const presented = hash("sha256", refreshToken);
  const bearer = await db.maybe<Bearer>(sql`
    update sign_ins
    set previous_token_hash = ${presented}, token_hash = ${hash("sha256", successor)}, last_used_at = now()
    where ${presented} in (token_hash, previous_token_hash) and ${unexpired}
    returning id as sign_in_id, user_id as member_id`);
  if (!bearer) throw new Problem("sign_in_ended");
  return grant(db, services, bearer, successor);
}

export async function endSignIn(db: Db, signInId: string): Promise<void> {
  await db.run(sql`delete from push_tokens where sign_in_id = ${signInId}`);
  await db.run(sql`delete from sign_ins where id = ${signInId}`);
}

/** Signs a member out on every device, or on all but one. Their sockets close and their pushes stop. */
export async function endAllSignIns(db: Db, memberId: string, exceptId: string | null = null): Promise<void> {
  await db.run(
    sql`delete from push_tokens where user_id = ${memberId} and (sign_in_id = ${exceptId}) is not true`,
  );
  await db.run(sql`delete from sign_ins where user_id = ${memberId} and id is distinct from ${exceptId}`);
}
