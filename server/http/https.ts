import { Problem } from "@server/http/problem";
import type { Settings } from "@server/settings";
import type { IncomingMessage } from "node:http";
import proxyAddresses from "proxy-addr";

/**
 * Gives a check that refuses a request or a socket handshake unless the operator's proxy received it over TLS.
 * An install on the loopback address has no proxy, and a monitor may ask each process for its health directly.
 */
export function httpsGuard({ publicUrl, trustedProxies }: Settings): (request: IncomingMessage) => void {
  if (!publicUrl.startsWith("https:")) return () => undefined;
  const isProxy = proxyAddresses.compile(trustedProxies);
  return ({ url, headers, socket }) => {
    const cameOverTls = headers["x-forwarded-proto"] === "https" && isProxy(socket.remoteAddress ?? "", 0);
    if (!cameOverTls && url !== "/api/health") throw new Problem("https_required");
  };
}
