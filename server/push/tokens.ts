import type { PushToken } from "@domain/safety/schemas";
import type { Caller } from "@server/db/pools";
import { sql, type Db } from "@server/db/queries";

const MOST_DEVICES = 10;

/** Gives the token to this member and sign-in, in place of whoever had it and of the sign-in's earlier one. */
export async function registerPushToken(
  db: Db,
  member: Caller,
  { token, platform }: PushToken,
): Promise<void> {
  await db.run(sql`
    insert into push_tokens (token, user_id, platform, sign_in_id)
    values (${token}, ${member.id}, ${platform}, ${member.signInId})
    on conflict (token) do update
    set user_id = excluded.user_id, platform = excluded.platform, sign_in_id = excluded.sign_in_id,
      registered_at = now()`);
  await db.run(sql`delete from push_tokens where sign_in_id = ${member.signInId} and token <> ${token}`);
  await db.run(sql`
    delete from push_tokens where token in (
      select token from push_tokens where user_id = ${member.id} order by registered_at desc offset ${MOST_DEVICES}
    )`);
}

export async function removePushToken(db: Db, { signInId }: Caller): Promise<void> {
  await db.run(sql`delete from push_tokens where sign_in_id = ${signInId}`);
}

/** The devices of each of these members, in the same order. */
export async function devicesOf(db: Db, memberIds: readonly string[]): Promise<PushToken[][]> {
  const rows = await db.many<{ devices: PushToken[] | null }>(sql`
    select (
      select json_agg(json_build_object('token', token, 'platform', platform)) from push_tokens where user_id = asked.id
    ) as devices
    from unnest(${memberIds}::uuid[]) with ordinality as asked (id, place) order by place`);
  return rows.map(({ devices }) => devices ?? []);
}

export async function dropUnregisteredToken(db: Db, token: string): Promise<void> {
  await db.run(sql`delete from push_tokens where token = ${token}`);
}
