export async function fillFriends({ server, member }) {
  const [asked, disliked] = await Promise.all([server.register(), server.register()]);
  await member.post(`/friends/${asked.id}/request`);
  await member.put(`/blocks/${disliked.id}`);
  await disliked.put(`/blocks/${member.id}`);
}
