import type { PushData } from "@server/push/sender";
import { EventEmitter, once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { json } from "node:stream/consumers";

const PLATFORMS = { 1: "ios", 2: "android" };

interface GatewayPush {
  notif_id: string;
  platform: keyof typeof PLATFORMS;
  tokens: [string];
  message: string;
  data: { body: PushData };
}

/**
 * A stand-in for gorush with `core.sync: true`, on the loopback address. To make it misbehave, set `status`,
 * add a platform to `switchedOff`, or map a token in `faults` to the error that it gets, or to "hang".
 */
export async function startPushGateway() {
  const gateway = {
    status: 200,
    switchedOff: new Set<string>(),
    faults: new Map<string, string>(),
    requests: [] as GatewayPush[][],
    delivered: [] as GatewayPush[],
    events: new EventEmitter<{ delivered: [PushData] }>(),
  };

  function answer(notifications: GatewayPush[]) {
    const taken = notifications.filter(({ platform }) => !gateway.switchedOff.has(PLATFORMS[platform]));
    const logs = [];
    for (const notification of taken) {
      const { notif_id, platform, message, tokens } = notification;
      const error = gateway.faults.get(tokens[0]);
      if (error)
        logs.push({
          notif_id,
          type: "failed-push",
          platform: PLATFORMS[platform],
          token: "****",
          message,
          error,
        });
      else {
        gateway.delivered.push(notification);
        gateway.events.emit("delivered", notification.data.body);
      }
    }
    return { success: "ok", counts: taken.length, logs };
  }

  const http = createServer(async (request, response) => {
    // A server that is killed may leave a request cut off.
    const { notifications } = (await json(request).catch(() => ({ notifications: [] }))) as {
      notifications: GatewayPush[];
    };
    gateway.requests.push(notifications);
    if (notifications.some(({ tokens }) => gateway.faults.get(tokens[0]) === "hang")) return;
    const wellFormed = request.url === "/api/push" && notifications.length > 0 && notifications.length <= 100;
    const code = wellFormed ? gateway.status : 400;
    response.writeHead(code, { "content-type": "application/json" });
    response.end(JSON.stringify(code === 200 ? answer(notifications) : { code, message: "Refused." }));
  });
  await once(http.listen(0, "127.0.0.1"), "listening");

  return Object.assign(gateway, {
    url: `http://127.0.0.1:${(http.address() as AddressInfo).port}`,
    triesTo: (token: string) => gateway.requests.flat().filter(({ tokens }) => tokens[0] === token),
    deliveredTo: (token: string) => gateway.delivered.filter(({ tokens }) => tokens[0] === token),
    stop() {
      http.closeAllConnections();
      return once(http.close(), "close");
    },
  });
}
