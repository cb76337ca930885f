import type { AccountEvents } from "@domain/account/events";
import type { DivesEvents } from "@domain/dives/events";
import type { FriendsEvents } from "@domain/friends/events";
import type { MessagesEvents } from "@domain/messages/events";
import type { SafetyEvents } from "@domain/safety/events";
import type { SocketEvents } from "@domain/socket";
import type { SupportEvents } from "@domain/support/events";

/** What the server tells an open app over the WebSocket. */
export type LiveEvent =
  AccountEvents | DivesEvents | FriendsEvents | MessagesEvents | SafetyEvents | SocketEvents | SupportEvents;
export type LiveEventOf<Type extends LiveEvent["type"]> = Extract<LiveEvent, { type: Type }>;
