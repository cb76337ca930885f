import { sql } from "@server/db/queries";
import type { Job } from "@server/jobs/runner";
import { oldDeliveries } from "@server/outbox/queries";

const spentRateLimits = sql`delete from rate_limits where expire < extract(epoch from now()) * 1000`;

/** Runs each feature's `retention` statements. One that fails does not hold up the others. */
export const retentionJob: Job = {
  name: "retention",
  everyMs: 60_000,
  async run({ pools, features, log }) {
    const ofFeatures = features.flatMap((feature) => feature.retention ?? []);
    for (const statement of [spentRateLimits, oldDeliveries, ...ofFeatures]) {
      await pools.owner.run(statement).catch((err: unknown) => log.error({ err }, "retention step failed"));
    }
  },
};
