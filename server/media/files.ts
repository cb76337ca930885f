import { sql } from "@server/db/queries";
import type { Services } from "@server/services";
import { randomUUID } from "node:crypto";
import { mkdir, rm } from "node:fs/promises";
import { join } from "node:path";

export const VARIANTS = ["full", "thumbnail"] as const;
export type Variant = (typeof VARIANTS)[number];

/** Holds one file per variant. The first level keeps any one folder from growing too long. */
export function folderOf({ settings }: Pick<Services, "settings">, mediaId: string): string {
  return join(settings.mediaDir, mediaId.slice(0, 2), mediaId);
}

/** An empty folder under a new id. It is cleared in an hour unless a `media` row with that id commits. */
export async function reserveFolder(services: Services): Promise<{ id: string; folder: string }> {
  const id = randomUUID();
  await services.pools.owner.run(
    sql`insert into discarded_files (id, due_at) values (${id}, now() + interval '1 hour')`,
  );
  const folder = folderOf(services, id);
  await mkdir(folder, { recursive: true });
  return { id, folder };
}

export function removeFolder(services: Services, mediaId: string): Promise<void> {
  return rm(folderOf(services, mediaId), { recursive: true, force: true });
}

/** Removes the files of every `media` row whose deletion has committed. Doing it twice at once is harmless. */
export async function removeDiscardedFiles(services: Services): Promise<void> {
  const { owner } = services.pools;
  const due = await owner.many<{ id: string }>(sql`select id from discarded_files where due_at <= now()`);
  const failures: unknown[] = [];
  for (const { id } of due) {
    try {
      await removeFolder(services, id);
      await owner.run(sql`delete from discarded_files where id = ${id}`);
    } catch (error) {
      failures.push(error);
    }
  }
  if (failures.length > 0) throw failures[0];
}
