import type { Paged } from "@domain/endpoint";
import { fold } from "@domain/fold";
import { withoutMarkup } from "@domain/forum/markup";
import type { SearchHit } from "@domain/forum/records";
import { FORUM_PAGE_SIZE, type SearchQuery } from "@domain/forum/schemas";
import { instant, uuid, z } from "@domain/schema";
import { sql, type Db } from "@server/db/queries";
import { isBlocked, presentAuthor, type AuthoredRow } from "@server/forum/authors";
import { candidateWords, excerptOf, markWords } from "@server/forum/excerpts";
import { pageOf, readCursor } from "@server/http/cursor";
import type { GuestContext } from "@server/http/route";

type HitRow = Omit<AuthoredRow<SearchHit>, "markedTitle" | "excerpt"> & { body: string };

const hitPlace = z.tuple([instant, uuid]);
const LAST_UUID = "ffffffff-ffff-ffff-ffff-ffffffffffff";

function selectHits(db: Db, { q, categoryId, author, from, to, cursor }: SearchQuery): Promise<HitRow[]> {
  const [beforeAt, beforeId] = readCursor(hitPlace, cursor) ?? [to ?? "infinity", LAST_UUID];
  return db.many(sql`
    select p.id, p.topic_id, t.category_id, t.title, b.body, p.created_at,
      case p.position when 0 then 'topic' else 'post' end as kind,
      (select member_card(u) from users u where u.id = p.author_id) as author,
      ${isBlocked(sql`p.author_id`)} as blocked
    from unnest((select search_posts(
      ${q}, ${categoryId}, ${fold(author).replace(/^@(?=.)/, "")}, ${from ?? "-infinity"}, ${beforeAt}, ${beforeId},
      ${FORUM_PAGE_SIZE + 1}
    ))) hit (id)
    join posts p on p.id = hit.id join post_bodies b on b.post_id = hit.id join topics t on t.id = p.topic_id
    order by p.created_at desc, p.id desc`);
}

/** The database decides which words matched, since it alone knows their stems. */
async function foundWords(db: Db, typed: string, texts: string[]): Promise<Set<string>> {
  const candidates = candidateWords(typed, texts);
  if (candidates.length === 0) return new Set();
  const { words } = await db.one<{ words: string[] }>(
    sql`select matching_words(${typed}, ${candidates}) as words`,
  );
  return new Set(words);
}

export async function searchForum(
  { db, services }: GuestContext,
  query: SearchQuery,
): Promise<Paged<SearchHit>> {
  const page = pageOf(await selectHits(db, query), FORUM_PAGE_SIZE, (last) => [last.createdAt, last.id]);
  const hits = page.items.map((hit) => ({ ...hit, body: withoutMarkup(hit.body) }));
  const found = await foundWords(
    db,
    query.q,
    hits.flatMap(({ title, body }) => [title ?? "", body]),
  );
  return {
    items: hits.map(({ body, ...hit }) => ({
      ...hit,
      ...presentAuthor(services.signer, hit.author),
      markedTitle: markWords(hit.title ?? "", found),
      excerpt: excerptOf(body, found),
    })),
    nextCursor: page.nextCursor,
  };
}
