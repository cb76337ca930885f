import type { SystemCard } from "@domain/messages/api";
import { sql, type Db } from "@server/db/queries";
import { MESSAGE_TEXT } from "@server/messages/messageRows";
import type { Services } from "@server/services";

export interface SystemMessage extends SystemCard {
  /** The delivery's id. Posting it again changes nothing. */
  id: string;
  recipientId: string;
  body: string;
  /** The members whose names are in the text. Erasing one of them deletes the message. */
  namedIds: string[];
}

/** Puts a card into its recipient's conversation with Nefes. Any number of them take one statement. */
export async function postSystemMessage(
  db: Db,
  { cipher }: Services,
  ...messages: SystemMessage[]
): Promise<void> {
  // Two batches that lock their conversations in the same order cannot deadlock.
  const rows = messages
    .sort((one, other) => one.recipientId.localeCompare(other.recipientId))
    .map(({ id, recipientId, namedIds, kind, title, body, url, sessionId }) => ({
      id,
      conversation_id: recipientId,
      cipher_text: cipher.seal(
        MESSAGE_TEXT,
        recipientId,
        JSON.stringify({ kind, title, body, url, sessionId }),
      ),
      named_ids: namedIds,
    }));
  await db.run(sql`
    insert into messages (id, conversation_id, cipher_text, named_ids)
    select id, conversation_id, cipher_text, named_ids
    from json_populate_recordset(null::messages, ${JSON.stringify(rows)})`);
}
