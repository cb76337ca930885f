import type { MemberClient } from "@dev/apiClient";
import type { SampleMembers } from "@dev/samples/members";
import type { Post, Topic } from "@domain/forum/records";
import type { NewReport } from "@domain/moderation/schemas";

const report = (member: MemberClient, fields: NewReport) => member.post("/reports", fields);

export async function addSampleModeration({
  deniz,
  ece,
  kaan,
  ışıl,
  mert,
  moderator,
}: SampleMembers): Promise<void> {
  const sale = await mert.post<Topic>("/topics", {
    categoryId: 8,
    title: "Fazla balığı isteyen var mı?",
    body: "Dünkü avdan üç levrek arttı. Uygun fiyata verebilirim, isteyen yazsın.",
  });
  const aboutSale = { targetType: "topic", targetId: sale.id, reason: "sellingCatch" } as const;
  await report(ece, { ...aboutSale, note: "Amatör avcı avını satamaz." });
  await report(deniz, aboutSale);

  const replies = `/topics/${sale.id}/posts`;
  const spot = await kaan.post<Post>(replies, {
    body: "Onları fenerin altındaki taşta vurdun, değil mi? Herkes bilsin.",
  });
  await report(ışıl, { targetType: "post", targetId: spot.id, reason: "exposingSpot" });

  const bump = await mert.post<Post>(replies, { body: "Güncel. Güncel. Güncel." });
  await moderator.patch(`/moderation/posts/${bump.id}`, { hidden: true });
  await moderator.patch(`/moderation/topics/${sale.id}`, { locked: true });
}
