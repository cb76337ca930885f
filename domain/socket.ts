import type { ErrorCode } from "@domain/errors";
import { uuid, z } from "@domain/schema";

export const SOCKET_PATH = "/api/socket";

/** A browser cannot set a header, so it offers two subprotocols: this one, and the prefix with its access token. */
export const SOCKET_PROTOCOL = "nefes.v1";
export const TOKEN_PROTOCOL_PREFIX = "bearer.";

export const HEARTBEAT_MS = 20_000;

export const clientFrame = z.discriminatedUnion("type", [
  z.object({ type: z.literal("heartbeat") }),
  z.object({ type: z.literal("typing"), conversationId: uuid }),
]);

export type ClientFrame = z.output<typeof clientFrame>;

export type SocketEvents =
  /** Events from now on will arrive, and earlier ones may have been missed: fetch again. It can come at any time. */
  { type: "ready" } | { type: "heartbeat" } | { type: "error"; code: ErrorCode };
