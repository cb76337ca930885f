import type { Job } from "@server/jobs/runner";
import type { Channel } from "@server/outbox/notice";
import { claimDeliveries, finishDelivery, type Delivery } from "@server/outbox/queries";
import type { Services } from "@server/services";

const BATCH_SIZE = 20;
const MOST_ATTEMPTS = 4;

async function deliver(delivery: Delivery, services: Services): Promise<"sent" | "skipped"> {
  const { kind, channel, deliveryId } = delivery;
  const { pools, pushSender, mailer, features } = services;
  const notice = features.flatMap((feature) => feature.notices ?? []).find((each) => each.kind === kind);
  if (!notice) throw new Error(`No feature declares the notice "${kind}".`);
  const subject = await pools.owner.maybe<{ id: string }>(notice.subjects([delivery.subjectId]));
  if (!subject) return "skipped";

  if (channel === "push") {
    const words = notice.push?.(subject, delivery);
    if (!words || !pushSender || delivery.mutedPushes.some((muted) => muted === notice.mutedBy))
      return "skipped";
    const { title, body, ...data } = words;
    await pushSender.send(delivery.userId, title, body, { ...data, kind, deliveryId });
  } else if (channel === "mail") {
    const words = notice.mail?.(subject, delivery, services);
    if (!words) return "skipped";
    await mailer.send({ ...words, to: delivery.email });
  } else {
    await pools.owner.transaction(async (db) => notice.message?.(subject, delivery, services, db));
  }
  return "sent";
}

function senderJob(channel: Channel): Job {
  return {
    name: `send ${channel}`,
    everyMs: 250,
    async run(services) {
      const db = services.pools.owner;
      const batch = await claimDeliveries(db, channel, BATCH_SIZE);
      await Promise.all(
        batch.map(async (delivery) => {
          try {
            await finishDelivery(db, delivery.deliveryId, await deliver(delivery, services));
          } catch (err) {
            services.log.warn({ err, deliveryId: delivery.deliveryId }, "delivery failed");
            if (delivery.attempts >= MOST_ATTEMPTS) await finishDelivery(db, delivery.deliveryId, "failed");
          }
        }),
      );
      return batch.length > 0 ? 0 : undefined;
    },
  };
}

export function senderJobs(): Job[] {
  return [senderJob("push"), senderJob("mail"), senderJob("message")];
}
