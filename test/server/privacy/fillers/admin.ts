import { openTopic } from "@test/support/forum";

/** The member is on the staff for a while, and acts. */
export async function fillAdmin({ server, member, admin }) {
  await admin.put(`/admin/members/${member.id}/role`, { role: "moderator" });
  const topic = await openTopic(await server.register());
  await member.patch(`/moderation/topics/${topic.id}`, { locked: true });
  await admin.put(`/admin/members/${member.id}/role`, { role: "member" });
}
