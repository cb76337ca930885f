import { memberClient, type MemberClient } from "@dev/apiClient";
import type { Role } from "@domain/account/member";
import { fold } from "@domain/fold";
import { createMember } from "@server/account/registration";
import { startSignIn } from "@server/account/signIns";
import { sql } from "@server/db/queries";
import type { Services } from "@server/services";

export const SAMPLE_PASSWORD = "nefes-dev-password";

const SAMPLE_MEMBERS = {
  deniz: { role: "member", bio: "Kaş'ta kıyıdan dalıyorum, en çok agaşon severim." },
  ece: { role: "member", bio: "Serbest dalış eğitmeni. Asla yalnız dalma." },
  kaan: { role: "member", bio: "Çeşme ve Karaburun. Ahşap zıpkın yapıyorum." },
  ışıl: { role: "member", bio: "Tek nefeste sualtı fotoğrafı." },
  mert: { role: "member", bio: "Yeni başladım, Saros'ta badi arıyorum." },
  sam: { role: "member", bio: "Freediver, wintering in Fethiye." },
  moderator: { role: "moderator", bio: "Forumun düzenine bakıyorum." },
  admin: { role: "admin", bio: "Nefes'i yönetiyorum." },
} satisfies Record<string, { role: Role; bio: string }>;

export type SampleMembers = Record<keyof typeof SAMPLE_MEMBERS, MemberClient>;

export async function addSampleMembers(services: Services): Promise<SampleMembers> {
  const clients = Object.entries(SAMPLE_MEMBERS).map(async ([username, { role, bio }]) => {
    const grant = await services.pools.owner.transaction(async (db) => {
      const email = `${fold(username)}@nefes.example`;
      const id = await createMember(db, { username, email, password: SAMPLE_PASSWORD, language: "tr" });
      await db.run(
        sql`update users set role = ${role}, bio = ${`${bio} (Örnek hesap · sample account)`} where id = ${id}`,
      );
      await db.run(sql`update accounts set email_confirmed_at = now() where user_id = ${id}`);
      return startSignIn(db, services, id);
    });
    return [username, memberClient(services.settings.publicUrl, grant)] as const;
  });
  return Object.fromEntries(await Promise.all(clients)) as SampleMembers;
}
