import type { RelatedMember } from "@domain/friends/api";
import { profileApi, type Profile } from "@domain/profile/api";
import { sql } from "@server/db/queries";
import type { Feature } from "@server/feature";
import { relatedMember } from "@server/friends/queries";
import { memberRoute, type MemberContext } from "@server/http/route";

async function readProfile(context: MemberContext, userId: string): Promise<Profile> {
  const details = await context.db.one<Omit<Profile, keyof RelatedMember>>(sql`
    select bio, points, created_at, (select count(*) from posts where author_id = u.id and visible) as post_count
    from users u where id = ${userId}`);
  return { ...(await relatedMember(context, userId)), ...details };
}

export const profileFeature: Feature = {
  routes: [memberRoute(profileApi.profile, {}, (context) => readProfile(context, context.params.userId))],
};
