export type MessagesEvents = { type: "messages.changed" };
