import type { LiveEvent } from "@domain/events";
import { sql } from "@server/db/queries";
import { toProblem } from "@server/http/problem";
import { selectMessages } from "@server/messages/messages";
import type { SocketWork } from "@server/realtime/hub";

const BATCH_SIZE = 500;

/** What the trigger `announce_message` sends. */
interface Announcement {
  id: string;
  to: string[];
}

/** Hands each committed message to its members' sockets. One batch is read at a time, which keeps their order. */
export const relayMessages: SocketWork = async (hub, services) => {
  const waiting: Announcement[] = [];
  let relayed = Promise.resolve();

  async function relayWaiting(): Promise<void> {
    const readers = new Map(waiting.splice(0, BATCH_SIZE).map(({ id, to }) => [id, to]));
    if (readers.size === 0) return;
    try {
      const choice = sql`where m.id = any(${[...readers.keys()]}) order by m.seq`;
      for (const message of await selectMessages({ db: services.pools.owner, services }, choice)) {
        hub.send(readers.get(message.id) ?? [], { type: "message", message });
      }
    } catch (err) {
      services.log.warn({ err }, "messages were not relayed");
      hub.send([...new Set([...readers.values()].flat())], { type: "ready" });
    }
  }

  await services.bus.listen("nefes_messages", (payload) => {
    const announcement = JSON.parse(payload) as Announcement;
    if (announcement.to.every((memberId) => hub.peersOf(memberId).length === 0)) return;
    waiting.push(announcement);
    relayed = relayed.then(relayWaiting);
  });
  return () => relayed;
};

/** Tells the partner, under the same rule as a message. */
export const relayTyping: SocketWork = async (hub, { pools }) => {
  hub.on("frame", (peer, frame) => {
    if (frame.type !== "typing") return;
    const tellPartner = sql`
      select publish(array[partner_in(c)], ${JSON.stringify(frame satisfies LiveEvent)})
      from conversations c where c.id = ${frame.conversationId} and may_send_to(c.id)`;
    pools.requests
      .transactionAs(peer.signInId, (db) => db.one(tellPartner))
      .catch((error: unknown) => peer.send({ type: "error", code: toProblem(error).code }));
  });
};
