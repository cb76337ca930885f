export async function fillInvitations({ server, member, marks }) {
  await server.query("select set_points($1, 'likeReceived', gen_random_uuid(), 500)", [member.id]);
  const invite = async () => marks.value((await member.post("/invitations")).code);
  await invite();
  await server.register({ inviteCode: await invite() });
}
