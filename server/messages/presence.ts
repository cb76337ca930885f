import { sql, type Db } from "@server/db/queries";
import { startJobs } from "@server/jobs/runner";
import type { SocketWork } from "@server/realtime/hub";
import type { Peer } from "@server/realtime/peer";

export function listOnlineFriends(db: Db): Promise<{ userId: string }[]> {
  return db.many(sql`
    select distinct user_id from presences
    where user_id = any(array(select friend_id from friends f where f.user_id = current_member()))`);
}

/** Stores a second's heartbeats and closes in one statement, however many sockets there are. */
export const keepPresence: SocketWork = async (hub, services) => {
  let news = new Map<Peer, "heard" | "closed">();
  hub.on("open", (peer) => news.set(peer, "heard"));
  hub.on("frame", (peer, { type }) => type === "heartbeat" && news.set(peer, "heard"));
  hub.on("close", (peer) => news.set(peer, "closed"));

  async function store(): Promise<void> {
    const batch = [...news];
    news = new Map();
    const heard = batch.flatMap(([peer, what]) => (what === "heard" ? [peer] : []));
    const closed = batch.flatMap(([peer, what]) => (what === "closed" ? [peer.id] : []));
    try {
      await services.pools.owner.run(sql`
        select record_presence(${heard.map(({ id }) => id)}, ${heard.map(({ memberId }) => memberId)}, ${closed})`);
    } catch (err) {
      services.log.warn({ err }, "presence was not stored");
      news = new Map([...batch, ...news]);
    }
  }

  return startJobs([{ name: "presence", everyMs: 1000, run: store, finish: store }], services);
};
