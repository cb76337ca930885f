import type { Dive, PostedDive } from "@domain/dives/api";
import { isSameDive } from "@domain/dives/schemas";
import { MAX_ATTACHMENTS } from "@domain/media/limits";
import { sql } from "@server/db/queries";
import { findDive, requireDive } from "@server/dives/queries";
import { lockDiveLog, storeDives } from "@server/dives/store";
import { Problem } from "@server/http/problem";
import type { MemberContext } from "@server/http/route";
import { setAttachments } from "@server/media/attachments";
import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";

const mediaIdsOf = (dive: Dive) => dive.media.map(({ id }) => id);

function isRepeat(posted: PostedDive, stored: Dive): boolean {
  return (
    isSameDive(posted, stored) && (!posted.mediaIds || isDeepStrictEqual(posted.mediaIds, mediaIdsOf(stored)))
  );
}

export async function saveDive(context: MemberContext, posted: PostedDive): Promise<Dive> {
  const { db } = context;
  const versioned = typeof posted.version === "number";
  await lockDiveLog(db);
  const stored = await findDive(context, posted.id);
  if (stored && stored.version !== posted.version) {
    if (isRepeat(posted, stored)) return stored;
    // A caller that knows no versions may correct what such callers wrote, and nothing else.
    if (versioned || stored.editId) throw new Problem("dive_changed", { details: stored });
  }
  await storeDives(db, [{ ...posted, editId: posted.editId ?? (versioned ? randomUUID() : null) }]);
  if (posted.mediaIds) await setAttachments(db, "dive", posted.id, posted.mediaIds);
  return requireDive(context, posted.id);
}

export async function removeDive(
  context: MemberContext,
  id: string,
  version: number | undefined,
): Promise<void> {
  const { db, member } = context;
  await lockDiveLog(db);
  const stored = await findDive(context, id);
  if (stored) {
    if ((version ?? stored.version) !== stored.version)
      throw new Problem("dive_changed", { details: stored });
    await db.run(sql`delete from dives where id = ${id}`);
  } else if (version !== undefined) {
    // The request that creates it may have timed out and still be on its way.
    await db.run(
      sql`insert into deleted_dives (user_id, id) values (${member.id}, ${id}) on conflict do nothing`,
    );
  } else if (!(await db.maybe(sql`select from deleted_dives where id = ${id}`))) {
    throw new Problem("not_found");
  }
}

/** Photos from two devices add up, so this needs no version and makes none. */
export async function changeDiveMedia(
  context: MemberContext,
  id: string,
  { add, remove }: Record<"add" | "remove", string[]>,
): Promise<Dive> {
  await lockDiveLog(context.db);
  const held = mediaIdsOf(await requireDive(context, id));
  const wanted = [...new Set([...held, ...add])].filter((mediaId) => !remove.includes(mediaId));
  if (wanted.length > MAX_ATTACHMENTS) throw new Problem("dive_media_full");
  await setAttachments(context.db, "dive", id, wanted);
  // Any update draws a new change number, which brings the dive to the other devices.
  await context.db.run(sql`update dives set version = version where id = ${id}`);
  return requireDive(context, id);
}
