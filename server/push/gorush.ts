// The wire format of the push gateway, which is that of gorush (github.com/appleboy/gorush).
import { PUSH_CHANNELS } from "@domain/safety/pushChannels";
import type { PushToken } from "@domain/safety/schemas";
import { z } from "@domain/schema";
import type { PushData } from "@server/push/sender";

export interface Gateway {
  url: string;
  /** The iOS app's bundle id. */
  appId: string;
}

export interface DevicePush extends PushToken {
  title: string;
  body: string;
  data: PushData;
}

export type Verdict = "sent" | "unregistered";

export const MOST_PER_REQUEST = 100;

const REQUEST_TIMEOUT_MS = 10_000;
/** How long Apple and Google keep a push for a phone that is offline. */
const KEEP_S = 24 * 60 * 60;
const INTERRUPTION_LEVELS = { loud: "time-sensitive", usual: "active", quiet: "passive" };

/** Apple's and Google's words. Not "BadDeviceToken": a gateway set to the wrong environment says that of all. */
const UNREGISTERED = /unregistered|NotRegistered|ExpiredToken|Requested entity was not found/i;

const gatewayAnswer = z.object({
  counts: z.number(),
  logs: z.array(z.object({ notif_id: z.string(), error: z.string() })),
});

function notificationFor({ token, platform, title, body, data }: DevicePush, appId: string) {
  const { tone = "usual", deliveryId } = data;
  const common = {
    tokens: [token],
    title,
    message: body,
    priority: tone === "quiet" ? "normal" : "high",
    sound: tone === "quiet" ? undefined : "default",
    // expo-notifications hands the app what it finds under `body`.
    data: { body: data },
  };
  if (platform === "android") {
    const notification = { channel_id: PUSH_CHANNELS[tone], tag: deliveryId };
    return { ...common, platform: 2, android: { ttl: `${KEEP_S}s`, notification } };
  }
  return {
    ...common,
    platform: 1,
    topic: appId,
    push_type: "alert",
    collapse_id: deliveryId,
    expiration: Math.floor(Date.now() / 1000) + KEEP_S,
    interruption_level: INTERRUPTION_LEVELS[tone],
  };
}

/** Gives what became of each push. They must share a platform, or a low `counts` would not say which are lost. */
export async function postToGateway(
  { url, appId }: Gateway,
  pushes: readonly DevicePush[],
): Promise<(Verdict | Error)[]> {
  // Failures come back with their tokens masked, so they are matched by this id.
  const notifications = pushes.map((push, place) => ({
    notif_id: String(place),
    ...notificationFor(push, appId),
  }));
  const response = await fetch(`${url.replace(/\/$/, "")}/api/push`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify({ notifications }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const answer = await response.text();
  if (!response.ok) throw new Error(`The push gateway answered ${response.status}.`);

  const { counts, logs } = gatewayAnswer.parse(JSON.parse(answer));
  if (counts < pushes.length) throw new Error(`The push gateway has ${pushes[0]?.platform} switched off.`);
  return pushes.map(({ token }, place) => {
    const failure = logs.find((entry) => entry.notif_id === String(place));
    if (!failure) return "sent";
    if (UNREGISTERED.test(failure.error)) return "unregistered";
    // A network error quotes Apple's address, which ends in the token.
    return new Error(`The push was refused: ${failure.error.replaceAll(token, "…")}`);
  });
}
