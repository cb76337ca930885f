import {
  BLOOD_TYPES,
  CONSENT_VERSIONS,
  type BloodType,
  type ConsentPurpose,
  type Me,
} from "@domain/account/member";
import type { ProfileChange } from "@domain/account/schemas";
import { presentCard, type CardRow } from "@server/account/cards";
import type { SealedColumn } from "@server/crypto/cipher";
import { openIfPossible } from "@server/crypto/openIfPossible";
import { sql, type Db } from "@server/db/queries";
import { Problem } from "@server/http/problem";
import type { MemberContext } from "@server/http/route";
import type { Services } from "@server/services";

export const BLOOD_TYPE: SealedColumn = {
  table: "accounts",
  column: "blood_type_sealed",
  boundTo: "user_id",
};

export function openBloodType(services: Services, memberId: string, sealed: string | null): BloodType | null {
  const opened = openIfPossible(services, BLOOD_TYPE, memberId, sealed);
  return BLOOD_TYPES.find((known) => known === opened) ?? null;
}

type MeRow = Omit<Me, keyof CardRow | "avatarUrl" | "bloodType"> & {
  card: CardRow;
  bloodTypeSealed: string | null;
};

export async function readMe(db: Db, services: Services, memberId: string): Promise<Me> {
  const { card, bloodTypeSealed, ...rest } = await db.one<MeRow>(sql`
    select member_card(u) as card, u.bio, u.points, u.leaving, u.created_at,
      a.email, a.email_confirmed_at is not null as email_confirmed, a.blood_type_sealed, a.invited_by,
      a.language, a.muted_pushes, a.consent_at,
      case when a.suspended_until > now() then a.suspended_until end as suspended_until,
      case when a.suspended_until > now() then a.suspension_reason end as suspension_reason,
      json_build_object('id', r.id, 'name', r.name, 'nameTr', r.name_tr, 'minPoints', r.min_points,
        'invitesPerMonth', r.invites_per_month) as rank
    from users u join accounts a on a.user_id = u.id join ranks r on r.id = u.rank_id
    where u.id = ${memberId}`);
  return {
    ...presentCard(services.signer, card),
    ...rest,
    bloodType: openBloodType(services, memberId, bloodTypeSealed),
  };
}

export async function recordConsent(db: Db, memberId: string, purpose: ConsentPurpose): Promise<void> {
  await db.run(sql`
    insert into consents (user_id, purpose, version) values (${memberId}, ${purpose}, ${CONSENT_VERSIONS[purpose]})
    on conflict do nothing`);
}

/** The value and its consent come and go together. */
async function setBloodType(
  { db, member, services }: MemberContext,
  bloodType: BloodType | null,
): Promise<void> {
  const sealed = bloodType && services.cipher.seal(BLOOD_TYPE, member.id, bloodType);
  await db.run(sql`update accounts set blood_type_sealed = ${sealed} where user_id = ${member.id}`);
  if (bloodType) return recordConsent(db, member.id, "health");
  await db.run(sql`
    update consents set withdrawn_at = now()
    where user_id = ${member.id} and purpose = 'health' and withdrawn_at is null`);
}

export async function changeMe(context: MemberContext, change: ProfileChange): Promise<void> {
  const { db, member } = context;
  const { bio, avatarId, language, mutedPushes } = change;
  const bloodType = change.healthConsent === false ? null : change.bloodType;

  if (member.suspended && (bio !== undefined || avatarId !== undefined)) throw new Problem("suspended");
  if (bio !== undefined) await db.run(sql`update users set bio = ${bio || null} where id = ${member.id}`);
  if (avatarId !== undefined)
    await db.run(sql`update users set avatar_id = ${avatarId} where id = ${member.id}`);
  if (bloodType !== undefined) await setBloodType(context, bloodType);
  if (language) await db.run(sql`update accounts set language = ${language} where user_id = ${member.id}`);
  if (mutedPushes)
    await db.run(sql`update accounts set muted_pushes = ${mutedPushes} where user_id = ${member.id}`);
}
