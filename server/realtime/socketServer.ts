import type { LiveEvent } from "@domain/events";
import { SOCKET_PROTOCOL } from "@domain/socket";
import { httpsGuard } from "@server/http/https";
import { Problem, toProblem } from "@server/http/problem";
import { bearerOfUpgrade, refuseUpgrade, standingSignIns } from "@server/realtime/handshake";
import { Hub } from "@server/realtime/hub";
import type { Peer } from "@server/realtime/peer";
import type { Services } from "@server/services";
import type { Server } from "node:http";
import { WebSocketServer } from "ws";

const MOST_SOCKETS_PER_MEMBER = 20;

const SOCKET_OPTIONS = {
  noServer: true,
  maxPayload: 1024,
  // How long a device has to answer a close before its connection is cut.
  closeTimeout: 2000,
  handleProtocols: (offered: Set<string>) => offered.has(SOCKET_PROTOCOL) && SOCKET_PROTOCOL,
};

/** For peers that could not hear events until now, sign-outs included: new ones, and all after the bus was down. */
async function bringUpToDate(peers: Peer[], { pools, log }: Services): Promise<void> {
  try {
    const standing = await standingSignIns(
      pools.owner,
      peers.map((peer) => peer.signInId),
    );
    for (const peer of peers) {
      if (standing.has(peer.signInId)) peer.send({ type: "ready" });
      else peer.close("unauthorized");
    }
  } catch (err) {
    log.warn({ err }, "sockets could not be checked");
    for (const peer of peers) peer.close("unavailable");
  }
}

async function followBus(hub: Hub, services: Services): Promise<void> {
  await services.bus.listen("nefes_events", (payload) => {
    const { to, event } = JSON.parse(payload) as { to: string[]; event: LiveEvent };
    hub.send(to, event);
  });
  await services.bus.listen("nefes_sign_outs", (signInId) => {
    for (const peer of hub.peers()) if (peer.signInId === signInId) peer.close("unauthorized");
  });
  services.bus.onReconnect(() => void bringUpToDate(hub.peers(), services));
}

/** Serves the WebSocket beside the API. The result closes every socket. */
export async function serveSockets(server: Server, services: Services): Promise<() => Promise<void>> {
  const { features, settings, log } = services;
  const sockets = new WebSocketServer(SOCKET_OPTIONS);
  const hub = new Hub();
  const requireHttps = httpsGuard(settings);
  await followBus(hub, services);
  const stops = await Promise.all(
    features.flatMap((feature) => feature.socketWork ?? []).map((start) => start(hub, services)),
  );

  server.on("upgrade", async (request, connection, head) => {
    connection.on("error", () => connection.destroy());
    try {
      requireHttps(request);
      const bearer = await bearerOfUpgrade(request, services);
      const most = MOST_SOCKETS_PER_MEMBER * settings.rateLimitFactor;
      if (hub.peersOf(bearer.memberId).length >= most) throw new Problem("rate_limited");
      sockets.handleUpgrade(request, connection, head, (socket) => {
        void bringUpToDate([hub.add(socket, bearer)], services);
      });
    } catch (err) {
      if (!(err instanceof Problem)) log.warn({ err }, "socket handshake failed");
      refuseUpgrade(connection, toProblem(err));
    }
  });

  return async () => {
    for (const peer of hub.peers()) peer.close("stopping");
    await new Promise((resolve) => sockets.close(resolve));
    for (const stop of stops) await stop?.();
  };
}
