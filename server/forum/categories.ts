import type { Category, ForumStatistics } from "@domain/forum/records";
import { sql, type Db } from "@server/db/queries";

export function listCategories(db: Db): Promise<Category[]> {
  return db.many(sql`
    select id, name, name_tr, description, description_tr, icon, sort_order,
      (select coalesce(sum(total), 0) from forum_tallies where subject = 'topics ' || c.id) as topic_count
    from categories c order by sort_order, id`);
}

export function forumStatistics(db: Db): Promise<ForumStatistics> {
  return db.one(sql`
    select coalesce(sum(total) filter (where subject like 'topics %'), 0) as topics,
      coalesce(sum(total) filter (where subject = 'posts'), 0) as posts,
      coalesce(sum(total) filter (where subject = 'members'), 0) as members
    from forum_tallies`);
}
