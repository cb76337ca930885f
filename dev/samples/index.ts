import { addSampleMembers, type SampleMembers } from "@dev/samples/members";
import { sql } from "@server/db/queries";
import type { Services } from "@server/services";

const STEPS: ((members: SampleMembers, services: Services) => Promise<void>)[] = [
  // In order: a step may build on those before it.
];

/** Fills a database that has no members yet. */
export async function addSampleData(services: Services): Promise<void> {
  if (await services.pools.owner.maybe(sql`select from users limit 1`)) return;
  const members = await addSampleMembers(services);
  for (const step of STEPS) await step(members, services);
}
