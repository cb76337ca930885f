import type { Media } from "@domain/media/api";
import type { Signer } from "@server/crypto/signer";
import { raw, sql, type Db, type Sql } from "@server/db/queries";
import { Problem } from "@server/http/problem";
import type { MemberContext } from "@server/http/route";
import { folderOf, reserveFolder } from "@server/media/files";
import { mediaLink } from "@server/media/links";
import { cp } from "node:fs/promises";

type ParentType = "post" | "dive" | "message";

/** What the SQL function `media_card(m)` gives. */
export type MediaRow = Omit<Media, "url" | "thumbnailUrl"> & { hidden: boolean };

/** The policies give a hidden row to staff alone, so it gets the links that only staff hold. */
export function presentMedia(signer: Signer, { hidden, ...row }: MediaRow): Media {
  const audience = hidden ? "staff" : "members";
  return {
    ...row,
    url: mediaLink(signer, row.id, "full", audience),
    thumbnailUrl: mediaLink(signer, row.id, "thumbnail", audience),
  };
}

/** An expression for a parent's `MediaRow[]`, in order: select ${mediaOf("dive", sql`d.id`)} as media. */
export function mediaOf(parentType: ParentType, parentId: Sql): Sql {
  return sql`array_to_json(array(
    select media_card(attached) from media attached
    where attached.parent_id = ${parentId} and attached.parent_type = '${raw(parentType)}' order by attached.position
  ))`;
}

/**
 * Makes these, in this order, the media of a parent that exists, and deletes its others. Each must be the
 * member's own, and free or already on this parent; the refusal's `details.mediaIds` names those that are not.
 */
export async function setAttachments(
  db: Db,
  parentType: ParentType,
  parentId: string,
  mediaIds: string[],
): Promise<void> {
  const onParent = sql`parent_type = ${parentType} and parent_id = ${parentId}`;
  const attached = await db.many<{ id: string }>(sql`
    with dropped as (delete from media where ${onParent} and id <> all(${mediaIds}))
    update media
    set parent_type = ${parentType}, parent_id = ${parentId}, position = array_position(${mediaIds}::uuid[], id)
    where id = any(${mediaIds}) and owner_id = current_member() and (parent_id is null or ${onParent})
    returning id`);
  const refused = mediaIds.filter((wanted) => !attached.some(({ id }) => id === wanted));
  if (refused.length > 0) throw new Problem("media_unavailable", { details: { mediaIds: refused } });
}

/** Copies the member's own photos as new uploads, which a second parent can take. */
export async function copyPhotos(
  { db, member, services }: MemberContext,
  mediaIds: string[],
): Promise<Media[]> {
  const copies: Media[] = [];
  for (const originalId of mediaIds) {
    const { id, folder } = await reserveFolder(services);
    const copy = await db.maybe<{ card: MediaRow }>(sql`
      insert into media as copy (id, owner_id, kind, content_type, size_bytes, width, height)
      select ${id}, owner_id, kind, content_type, size_bytes, width, height from media
      where id = ${originalId} and owner_id = ${member.id} and kind = 'photo' for key share
      returning media_card(copy) as card`);
    if (!copy) throw new Problem("media_unavailable", { details: { mediaIds: [originalId] } });
    await cp(folderOf(services, originalId), folder, { recursive: true });
    copies.push(presentMedia(services.signer, copy.card));
  }
  return copies;
}
