import type { LiveEvent } from "@domain/events";
import type { ClientFrame } from "@domain/socket";
import type { Bearer } from "@server/crypto/accessTokens";
import { Peer } from "@server/realtime/peer";
import type { Services } from "@server/services";
import { EventEmitter } from "node:events";
import type { WebSocket } from "ws";

/** What a feature does with this process's sockets. It may answer with how to stop, after the last has closed. */
export type SocketWork = (hub: Hub, services: Services) => Promise<(() => Promise<void>) | void>;

/** The sockets of this process, by member. */
export class Hub extends EventEmitter<{ open: [Peer]; frame: [Peer, ClientFrame]; close: [Peer] }> {
  private readonly byMember = new Map<string, Peer[]>();

  add(socket: WebSocket, bearer: Bearer): Peer {
    const peer: Peer = new Peer(socket, bearer, (frame) => this.emit("frame", peer, frame));
    this.byMember.set(peer.memberId, [...this.peersOf(peer.memberId), peer]);
    socket.on("close", () => this.remove(peer));
    this.emit("open", peer);
    return peer;
  }

  peers(): Peer[] {
    return [...this.byMember.values()].flat();
  }

  peersOf(memberId: string): Peer[] {
    return this.byMember.get(memberId) ?? [];
  }

  send(memberIds: string[], event: LiveEvent): void {
    for (const memberId of memberIds) for (const peer of this.peersOf(memberId)) peer.send(event);
  }

  private remove(peer: Peer): void {
    const others = this.peersOf(peer.memberId).filter((each) => each !== peer);
    if (others.length > 0) this.byMember.set(peer.memberId, others);
    else this.byMember.delete(peer.memberId);
    this.emit("close", peer);
  }
}
