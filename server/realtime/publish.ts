import type { LiveEvent } from "@domain/events";
import { sql, type Db } from "@server/db/queries";

/** Tells these members' open apps once the transaction commits. An event holds ids, never members' text. */
export async function publish(db: Db, recipients: string[], event: LiveEvent): Promise<void> {
  await db.run(sql`select publish(${recipients}, ${JSON.stringify(event)})`);
}
