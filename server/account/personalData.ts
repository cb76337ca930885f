import { openBloodType } from "@server/account/me";
import { sql } from "@server/db/queries";
import type { ExportSection, PersonalData } from "@server/personalData";

const profile: ExportSection<{ id: string; bloodTypeSealed: string | null }> = {
  rows: (memberId) => sql`
    select u.id, u.username, a.email, a.email_confirmed_at, u.role, u.bio, u.avatar_id, a.blood_type_sealed,
      u.points, r.name as rank, a.invited_by, a.language, a.muted_pushes, a.suspended_until,
      a.suspension_reason, a.consent_at, a.last_seen_at, u.created_at
    from users u join accounts a on a.user_id = u.id join ranks r on r.id = u.rank_id
    where u.id = ${memberId}`,
  present: ({ bloodTypeSealed, ...row }, services) => ({
    ...row,
    bloodType: openBloodType(services, row.id, bloodTypeSealed),
  }),
};

export const accountData: PersonalData = {
  tables: ["users", "accounts", "consents", "sign_ins", "push_tokens", "deliveries"],
  exempt: {
    passwords: "A password hash is a secret. It is erased with the member.",
    password_resets: "A reset code is a secret. It is erased with the member.",
  },
  sections: {
    profile,
    consents: {
      rows: (memberId) =>
        sql`select purpose, version, given_at, withdrawn_at from consents where user_id = ${memberId} order by id`,
    },
    signIns: {
      rows: (memberId) =>
        sql`select created_at, last_used_at from sign_ins where user_id = ${memberId} order by created_at`,
    },
    devices: {
      rows: (memberId) =>
        sql`select platform, registered_at from push_tokens where user_id = ${memberId} order by registered_at`,
    },
    notifications: {
      rows: (memberId) =>
        sql`select kind, channel, state, created_at, done_at from deliveries where user_id = ${memberId} order by seq`,
    },
  },
};
