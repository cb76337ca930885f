import { createLog } from "@server/log";
import { openBus } from "@server/realtime/bus";
import { serverForFile } from "@test/support/serverForFile";
import { once } from "node:events";
import { connect, createServer } from "node:net";
import pg from "pg";
import { expect, onTestFinished, test, vi } from "vitest";

const server = await serverForFile();

/** A way to the test database whose open connections can fall silent without closing. */
async function startRelay() {
  const { host, port, user, password, database } = new pg.Client(server.databaseUrl);
  const ends = [];
  const relay = createServer((near) => {
    const far = connect(host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port });
    near.pipe(far).pipe(near);
    for (const end of [near, far]) ends.push(end.on("error", () => end.destroy()));
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => {
    for (const end of ends) end.destroy();
    relay.close();
  });
  const login = new URLSearchParams({ user, password: password ?? "" });
  return {
    url: `postgres://127.0.0.1:${relay.address().port}/${database}?${login}`,
    fallSilent: () => ends.forEach((end) => end.unpipe()),
  };
}

test("a listening connection that falls silent is noticed and replaced", async () => {
  const relay = await startRelay();
  const bus = await openBus(relay.url, createLog("silent"));
  onTestFinished(() => bus.close());
  const hear = vi.fn();
  await bus.listen("tide", hear);

  relay.fallSilent();
  await new Promise((resolve) => bus.onReconnect(resolve));
  await server.query("notify tide, 'high'");
  await expect.poll(() => hear.mock.calls).toEqual([["high"]]);
});
