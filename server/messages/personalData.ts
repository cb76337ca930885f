import { sql } from "@server/db/queries";
import { openMessage, type SealedMessage } from "@server/messages/messageRows";
import type { ExportSection, PersonalData } from "@server/personalData";
import { publish } from "@server/realtime/publish";

const messagesSent: ExportSection<SealedMessage> = {
  rows: (memberId) => sql`
    select m.id, m.conversation_id, m.sender_id, m.cipher_text, m.sent_at, m.read_at, m.hidden,
      (select id from media where parent_type = 'message' and parent_id = m.id limit 1) as media_id
    from messages m where m.sender_id = ${memberId} order by m.sent_at, m.seq`,
  present(row, { cipher }) {
    const { cipherText, senderId, ...facts } = row;
    return { ...facts, body: openMessage(cipher, row).body };
  },
};

const systemMessages: ExportSection<SealedMessage> = {
  rows: (memberId) => sql`
    select id, conversation_id, sender_id, cipher_text, sent_at, read_at
    from messages where conversation_id = ${memberId} order by seq`,
  present(row, { cipher }) {
    const { cipherText, senderId, conversationId, ...facts } = row;
    const { system, body } = openMessage(cipher, row);
    return { ...facts, title: system?.title, body };
  },
};

export const messagesData: PersonalData = {
  tables: ["conversations", "messages"],
  exempt: { presences: "A row lasts only while a device is connected. The profile has the time last seen." },
  sections: {
    conversations: {
      rows: (memberId) => sql`
        select c.id, u.username as partner, c.last_message_at
        from conversations c left join users u on u.id in (c.user_a, c.user_b) and u.id <> ${memberId} and not u.leaving
        where ${memberId} in (c.user_a, c.user_b) and not c.system and (c.last_seq > 0 or c.user_a = ${memberId})
        order by c.last_message_at`,
    },
    messagesSent,
    systemMessages,
  },

  // The messages that the member sent go with their row.
  async erase(db, { memberId }) {
    const readers = await db.many<{ id: string }>(sql`
      with naming as (delete from messages where named_ids @> ${[memberId]} returning conversation_id)
      select conversation_id as id from naming
      union select unnest(array_remove(array[user_a, user_b], null)) from conversations where ${memberId} in (user_a, user_b)`);
    await db.run(sql`
      delete from conversations c where ${memberId} in (user_a, user_b)
        and not exists (select from messages where conversation_id = c.id and sender_id <> ${memberId})`);
    await publish(
      db,
      readers.map(({ id }) => id),
      { type: "messages.erased" },
    );
  },
};
