import { sql } from "@server/db/queries";
import type { PersonalData } from "@server/personalData";

export const forumData: PersonalData = {
  tables: ["topics", "posts", "post_bodies", "likes", "topic_reads"],
  exempt: { post_search: "An index of the posts, which are exported. An erasure clears its author." },
  sections: {
    topics: {
      rows: (memberId) => sql`
        select t.id, c.name as category, t.title, t.pinned, t.locked, t.hidden, t.reply_count, t.created_at
        from topics t join categories c on c.id = t.category_id where t.author_id = ${memberId} order by t.created_at`,
    },
    // A member's own words are their data, so the export also holds those that moderators hide.
    posts: {
      rows: (memberId) => sql`
        select p.id, p.topic_id, b.body, p.quoted_post_id, p.like_count, b.hidden, p.created_at, p.edited_at
        from posts p join post_bodies b on b.post_id = p.id where p.author_id = ${memberId} order by p.created_at`,
    },
    likes: {
      rows: (memberId) =>
        sql`select post_id, created_at from likes where user_id = ${memberId} order by created_at`,
    },
    readTopics: {
      rows: (memberId) => sql`
        select topic_id, position + 1 as posts_read from topic_reads where user_id = ${memberId} order by topic_id`,
    },
  },
  async erase(db, { memberId, erasePosts }) {
    if (!erasePosts) return;
    await db.run(sql`update topics set title = null where author_id = ${memberId}`);
    await db.run(sql`select delete_posts(array(select id from posts where author_id = ${memberId}))`);
  },
};
