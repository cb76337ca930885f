import type { Feature } from "@server/feature";
import { MESSAGE_TEXT } from "@server/messages/messageRows";
import { newMessageNotice } from "@server/messages/notices";
import { messagesData } from "@server/messages/personalData";
import { keepPresence } from "@server/messages/presence";
import { relayMessages, relayTyping } from "@server/messages/relays";
import { messagesRoutes } from "@server/messages/routes";

export const messagesFeature: Feature = {
  routes: messagesRoutes,
  socketWork: [relayMessages, relayTyping, keepPresence],
  notices: [newMessageNotice],
  personalData: messagesData,
  sealedColumns: [MESSAGE_TEXT],
};
