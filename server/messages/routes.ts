import { messagesApi } from "@domain/messages/api";
import { MINUTE_S } from "@server/http/rateLimits";
import { memberRoute } from "@server/http/route";
import {
  countUnread,
  listConversations,
  openConversation,
  readConversation,
} from "@server/messages/conversations";
import { markRead, readHistory, sendMessage } from "@server/messages/messages";
import { listOnlineFriends } from "@server/messages/presence";

export const messagesRoutes = [
  memberRoute(messagesApi.conversations, {}, (context) => listConversations(context, context.query.cursor)),
  memberRoute(messagesApi.open, {}, (context) => openConversation(context, context.body.userId)),
  memberRoute(messagesApi.conversation, {}, (context) => readConversation(context, context.params.id)),
  memberRoute(messagesApi.history, {}, (context) => readHistory(context, context.params.id, context.query)),
  memberRoute(messagesApi.send, { community: true, limits: [{ count: 120, perS: MINUTE_S }] }, (context) =>
    sendMessage(context, context.params.id, context.body),
  ),
  memberRoute(messagesApi.markRead, {}, ({ db, params, body }) => markRead(db, params.id, body.upToSeq)),
  memberRoute(messagesApi.unread, {}, ({ db }) => countUnread(db)),
  memberRoute(messagesApi.onlineFriends, {}, async ({ db }) => ({ items: await listOnlineFriends(db) })),
];
