import { addSampleMembers, type SampleMembers } from "@dev/samples/members";
import { addSampleDives } from "@dev/samples/dives";
import { addSampleForum } from "@dev/samples/forum";
import { addSampleFriends } from "@dev/samples/friends";
import { addSampleMessages } from "@dev/samples/messages";
import { addSampleModeration } from "@dev/samples/moderation";
import { addSampleSafety } from "@dev/samples/safety";
import { addSampleSupport } from "@dev/samples/support";
import { sql } from "@server/db/queries";
import type { Services } from "@server/services";

const STEPS: ((members: SampleMembers, services: Services) => Promise<void>)[] = [
  // In order: a step may build on those before it.
  addSampleFriends,
  addSampleDives,
  addSampleForum,
  addSampleMessages,
  addSampleSupport,
  addSampleModeration,
  addSampleSafety,
];

/** Fills a database that has no members yet. */
export async function addSampleData(services: Services): Promise<void> {
  if (await services.pools.owner.maybe(sql`select from users limit 1`)) return;
  const members = await addSampleMembers(services);
  for (const step of STEPS) await step(members, services);
}
