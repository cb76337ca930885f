import { SOCKET_PATH } from "@domain/socket";
import { createLog } from "@server/log";
import { serverForFile } from "@test/support/serverForFile";
import { once } from "node:events";
import { expect, test } from "vitest";
import WebSocket from "ws";

const lines = [];
const behindProxy = { publicUrl: "https://nefes.example", rateLimitFactor: 1 };
const server = await serverForFile({
  settings: { ...behindProxy, trustedProxies: ["loopback"] },
  log: createLog("info", { write: (line) => lines.push(JSON.parse(line)) }),
});
const trustingNobody = await serverForFile({ settings: behindProxy });

const OVER_TLS = { "x-forwarded-proto": "https" };
const statusOf = async (url, headers = {}) => (await fetch(url, { headers })).status;

test("plain HTTP is refused, except for the health check", async () => {
  expect(await server.guest.try.get("/site")).toMatchObject({ status: 403, code: "https_required" });
  expect(await statusOf(`${server.url}/api/site`, { "x-forwarded-proto": "http" })).toBe(403);
  expect(await statusOf(`${trustingNobody.url}/api/site`, OVER_TLS)).toBe(403);
  await expect.poll(() => statusOf(`${server.url}/api/health`)).toBe(200);
});

test("a socket over plain HTTP is refused before its token is read", async () => {
  const refusal = async (headers) =>
    (await once(new WebSocket(server.url + SOCKET_PATH, { headers }), "error"))[0].message;
  expect(await refusal({})).toContain("403");
  expect(await refusal(OVER_TLS)).toContain("401");
});

test("an answer has HSTS, a strict content policy and the id of its log line", async () => {
  const { status, headers } = await fetch(`${server.url}/api/site?q=private`, { headers: OVER_TLS });
  expect(status).toBe(200);
  expect(headers.get("strict-transport-security")).toContain("max-age=31536000");
  expect(headers.get("content-security-policy")).toContain("script-src 'self' 'wasm-unsafe-eval';");
  await expect
    .poll(() => lines.find((line) => line.requestId === headers.get("x-request-id")))
    .toMatchObject({ method: "GET", route: "/site", status: 200 });
  expect(JSON.stringify(lines)).not.toContain("private");
});

test("rate limits count the address that the proxy saw, not one that the client claims", async () => {
  let asked = 0;
  const forgotFrom = async (forwardedFor) => {
    const headers = { ...OVER_TLS, "x-forwarded-for": forwardedFor, "content-type": "application/json" };
    const body = JSON.stringify({ email: `guest${asked++}@nefes.example` });
    return (await fetch(`${server.url}/api/auth/forgot`, { method: "POST", headers, body })).status;
  };
  while (asked < 30) expect(await forgotFrom(`198.51.100.${asked}, 203.0.113.1`)).toBe(204);
  expect(await forgotFrom("198.51.100.99, 203.0.113.1")).toBe(429);
  expect(await forgotFrom("203.0.113.2")).toBe(204);
});
