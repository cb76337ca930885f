import { uploadFile } from "@test/support/mediaFiles";
import { connectSocket } from "@test/support/socket";
import { randomUUID } from "node:crypto";

export async function fillMessages({ server, member, friend, marks }) {
  await connectSocket(server, member);
  const { id } = await member.post("/conversations", { userId: friend.id });
  const message = await member.post(`/conversations/${id}/messages`, {
    id: randomUUID(),
    body: marks.text("message"),
    mediaId: marks.value((await uploadFile(member)).id),
  });
  return { message };
}
