import { fold } from "@domain/fold";
import type { Invitation, Invitations } from "@domain/invitations/api";
import { sql, type Db } from "@server/db/queries";
import { Problem } from "@server/http/problem";
import { randomInt } from "node:crypto";

/** Without the letters and digits that look alike. */
const ALPHABET = "ABCDEFGHJKMNPQRSTUVWXYZ23456789";
const CODE_LENGTH = 8;
const LISTED = 100;

const stateOfInvitation = sql`case when used_at is not null then 'used' when expires_at < now() then 'expired' else 'open' end`;

const shownInvitations = sql`
  select i.code, ${stateOfInvitation} as state, u.id as used_by, u.username as used_by_name, i.expires_at
  from invitations i left join users u on u.id = i.used_by`;

export async function listInvitations(db: Db): Promise<Invitations> {
  const items = await db.many<Invitation>(
    sql`${shownInvitations} order by i.created_at desc limit ${LISTED}`,
  );
  return { items, ...(await db.one<{ available: number }>(sql`select invitations_left() as available`)) };
}

export async function createInvitation(db: Db, memberId: string): Promise<Invitation> {
  const code = Array.from({ length: CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join("");
  await db.run(sql`insert into invitations (code, creator_id) values (${code}, ${memberId})`);
  return db.one(sql`${shownInvitations} where i.code = ${code}`);
}

/** Spends a code on a new member and rewards its creator. Of two racing registrations, the second finds it used. */
export async function redeemInvitation(db: Db, typed: string, newcomerId: string): Promise<void> {
  const code = fold(typed).replace(/[\s-]/g, "").toUpperCase();
  const invitation = await db.maybe<{ id: string; creatorId: string; state: Invitation["state"] }>(
    sql`select id, creator_id, ${stateOfInvitation} as state from invitations where code = ${code} for update`,
  );
  if (!invitation) throw new Problem("invite_unknown");
  if (invitation.state !== "open") throw new Problem(`invite_${invitation.state}`);

  await db.run(
    sql`update invitations set used_by = ${newcomerId}, used_at = now() where id = ${invitation.id}`,
  );
  await db.run(sql`update accounts set invited_by = ${invitation.creatorId} where user_id = ${newcomerId}`);
  await db.run(sql`select set_points(${invitation.creatorId}, 'invite', ${invitation.id}, 1)`);
}
