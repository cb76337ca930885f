import type { RescueDetails } from "@domain/safety/schemas";
import { openIfPossible } from "@server/crypto/openIfPossible";
import { sql } from "@server/db/queries";
import type { GuestContext, MemberContext } from "@server/http/route";
import { RESCUE_DETAILS } from "@server/safety/sealed";
import type { Services } from "@server/services";

export interface RescueRow {
  userId: string;
  detailsSealed: string;
}

export function rescueRowOf(diverId: string) {
  return sql`select user_id, details_sealed from rescue_details where user_id = ${diverId}`;
}

export function openRescueDetails(
  { userId, detailsSealed }: RescueRow,
  services: Services,
): RescueDetails | null {
  return JSON.parse(openIfPossible(services, RESCUE_DETAILS, userId, detailsSealed) ?? "null");
}

export async function readRescueDetails(
  { db, services }: GuestContext,
  diverId: string,
): Promise<RescueDetails | null> {
  const row = await db.maybe<RescueRow>(rescueRowOf(diverId));
  return row ? openRescueDetails(row, services) : null;
}

export async function saveRescueDetails(
  { db, member, services }: MemberContext,
  details: RescueDetails,
): Promise<void> {
  if (Object.values(details).every((field) => field === "")) {
    await db.run(sql`delete from rescue_details where user_id = ${member.id}`);
    return;
  }
  await db.run(sql`
    insert into rescue_details (user_id, details_sealed)
    values (${member.id}, ${services.cipher.seal(RESCUE_DETAILS, member.id, JSON.stringify(details))})
    on conflict (user_id) do update set details_sealed = excluded.details_sealed`);
}
