import type { AccountEvents } from "@domain/account/events";

/** What the server tells an open app over the WebSocket, by feature. */
interface EventsByFeature {
  account: AccountEvents;
}

export type LiveEvent = EventsByFeature[keyof EventsByFeature];
export type LiveEventOf<Type extends LiveEvent["type"]> = Extract<LiveEvent, { type: Type }>;
