import type { Job } from "@server/jobs/runner";
import { batchSender } from "@server/outbox/batch";
import { claimDeliveries, type Lane } from "@server/outbox/queries";

const BATCH_SIZE = 500;

/** Claims rows while it has room and leaves them sending, so one that hangs takes up only its own place. */
function senderJob(lane: Lane, mostAtOnce: number): Job {
  const name = lane.urgent ? `urgent_${lane.channel}` : lane.channel;
  const underWay = new Set<Promise<void>>();

  return {
    name: `send ${name}`,
    everyMs: 500,
    wakeOn: `nefes_${name}`,
    async run(services, runAgain) {
      const room = Math.min(mostAtOnce - underWay.size, BATCH_SIZE);
      if (room === 0) return;
      const pool = lane.urgent ? services.pools.alerts : services.pools.owner;
      const notices = services.features.flatMap((feature) => feature.notices ?? []);
      const heldBack = name === "push" ? notices.flatMap((notice) => notice.holdsBackPushesOf ?? []) : [];
      const batch = await claimDeliveries(pool, lane, room, heldBack);
      if (batch.length === 0) return;

      const deliver = batchSender(services, pool, lane.channel, notices);
      // An urgent row may be next in line behind one of these. Other rows gather until the next look.
      const moreMayWait = lane.urgent || batch.length === room;
      for (const delivery of batch) {
        const sending = deliver(delivery).then(() => {
          underWay.delete(sending);
          if (moreMayWait) runAgain();
        });
        underWay.add(sending);
      }
      if (batch.length === room) runAgain();
    },
    finish: () => Promise.all(underWay),
  };
}

export function senderJobs(): Job[] {
  return [
    senderJob({ channel: "push", urgent: true }, 2000),
    senderJob({ channel: "message", urgent: true }, 100),
    // Each mail takes a connection, and mail servers commonly allow a client 50.
    senderJob({ channel: "mail", urgent: true }, 25),
    senderJob({ channel: "push", urgent: false }, 200),
    senderJob({ channel: "message", urgent: false }, 100),
    senderJob({ channel: "mail", urgent: false }, 10),
  ];
}
