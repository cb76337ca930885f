import { befriend } from "@dev/samples/friends";
import { postSystemMessage } from "@server/messages/systemMessages";
import { randomUUID } from "node:crypto";

/** Two new friends and their conversation. */
export async function startChat(server, oneFields = {}, otherFields = {}) {
  const [one, other] = await Promise.all([server.register(oneFields), server.register(otherFields)]);
  await befriend(one, other);
  const { id } = await one.post("/conversations", { userId: other.id });
  const path = `/conversations/${id}/messages`;
  const say = (member, body, fields = {}) => member.post(path, { id: randomUUID(), body, ...fields });
  return { one, other, id, path, say };
}

export const cardFor = (member, fields = {}) => ({
  id: randomUUID(),
  recipientId: member.id,
  kind: "alert",
  title: "deniz is overdue",
  body: "Call deniz now. If there is no answer, call 112.",
  url: "/safe-dive",
  namedIds: [],
  ...fields,
});

export const postCards = ({ services }, ...cards) =>
  postSystemMessage(services.pools.owner, services, ...cards);
