import type { Media } from "@domain/media/api";
import { sql } from "@server/db/queries";
import type { MemberContext } from "@server/http/route";
import { presentMedia, type MediaRow } from "@server/media/attachments";
import type { StoredUpload } from "@server/media/intake";

/** A week, so that the photos of a draft are still there when the member comes back to it. */
export const clearUnusedUploads = sql`
  delete from media where parent_id is null and created_at < now() - interval '7 days'`;

export async function recordUpload(
  { db, member, services }: MemberContext,
  upload: StoredUpload,
): Promise<Media> {
  const { id, kind, contentType, sizeBytes, width, height, durationS } = upload;
  const { card } = await db.one<{ card: MediaRow }>(sql`
    insert into media as m (id, owner_id, kind, content_type, size_bytes, width, height, duration_s)
    values (${id}, ${member.id}, ${kind}, ${contentType}, ${sizeBytes}, ${width}, ${height}, ${durationS})
    returning media_card(m) as card`);
  return presentMedia(services.signer, card);
}

export async function readMedia({ db, services }: MemberContext, id: string): Promise<Media> {
  const { card } = await db.one<{ card: MediaRow }>(
    sql`select media_card(m) as card from media m where id = ${id}`,
  );
  return presentMedia(services.signer, card);
}

export async function discardUpload({ db }: MemberContext, id: string): Promise<void> {
  await db.run(sql`delete from media where id = ${id} and parent_id is null`);
}
