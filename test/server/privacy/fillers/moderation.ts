import { report } from "@test/support/moderation";

export async function fillModeration({ server, member, friend, admin, marks, topic, post, message }) {
  await report(member, "user", admin, { note: marks.text("report") });

  const targets = { topic, user: member, post, message };
  for (const [targetType, target] of Object.entries(targets)) {
    const { id } = await report(friend, targetType, target);
    if (targetType === "post") await admin.post(`/moderation/reports/${id}/hide`);
    if (targetType === "topic") await admin.post(`/moderation/reports/${id}/dismiss`);
  }
  await admin.patch(`/moderation/posts/${post.id}`, { hidden: false });

  const suspension = { days: 1, reason: "spam", note: marks.text("suspension") };
  await admin.put(`/moderation/members/${member.id}/suspension`, suspension);
  await server.query("update accounts set suspended_until = consent_at where user_id = $1", [member.id]);
}
