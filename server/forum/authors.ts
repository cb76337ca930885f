import type { Authored } from "@domain/forum/records";
import { presentCard, type CardRow } from "@server/account/cards";
import type { Signer } from "@server/crypto/signer";
import { sql, type Sql } from "@server/db/queries";

/** A record as SQL gives it, with `member_card(u) as author`. */
export type AuthoredRow<Presented extends Authored> = Omit<Presented, keyof Authored> & {
  author: CardRow | null;
};

/** The id comes from the card and never from the post, so that nothing links the posts of a leaving member. */
export function presentAuthor(signer: Signer, card: CardRow | null): Authored {
  return { authorId: card && card.id, author: card && presentCard(signer, card) };
}

/** Whether the caller has blocked this author. A leaving member does not count, which would single out their posts. */
export function isBlocked(authorId: Sql): Sql {
  return sql`(${authorId} = any(array(select u.id from blocks join users u on u.id = blocked_id))) is true`;
}
