import { sql, type Db } from "@server/db/queries";
import { folderOf } from "@server/media/files";
import type { PersonalData } from "@server/personalData";
import type { Services } from "@server/services";
import { join } from "node:path";

const nameInArchive = sql`'media/' || id || '.' || replace(split_part(content_type, '/', 2), 'jpeg', 'jpg')`;

export const mediaData: PersonalData = {
  tables: ["media"],
  sections: {
    media: {
      rows: (memberId) => sql`
        select id, ${nameInArchive} as file, kind, size_bytes, width, height, duration_s, parent_type, parent_id,
          position, hidden, created_at
        from media where owner_id = ${memberId} order by created_at, id`,
    },
  },
};

/** A member's photos and videos: where each is on disk, and its name in the export's ZIP. */
export async function mediaFilesOf(
  db: Db,
  services: Services,
  memberId: string,
): Promise<{ name: string; path: string; sizeBytes: number }[]> {
  const rows = await db.many<{ id: string; name: string; sizeBytes: number }>(sql`
    select id, ${nameInArchive} as name, size_bytes from media where owner_id = ${memberId} order by created_at, id`);
  return rows.map(({ id, ...file }) => ({ ...file, path: join(folderOf(services, id), "full") }));
}
