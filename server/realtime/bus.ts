import { EventEmitter } from "node:events";
import pg from "pg";
import type { Logger } from "pino";

/** PostgreSQL's LISTEN, through which all server processes hear what any of them commits. */
export interface Bus {
  listen(channel: string, hear: (payload: string) => void): Promise<void>;
  /** Whatever was sent while the connection was down is lost, so listeners must catch up. */
  onReconnect(catchUp: () => void): void;
  close(): Promise<void>;
}

const RECONNECT_MS = 500;

export async function openBus(connectionString: string, log: Logger): Promise<Bus> {
  const channels = new EventEmitter<Record<string, [payload: string]>>().setMaxListeners(0);
  const catchUps: (() => void)[] = [];
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  const report = (err: unknown) => log.warn({ err }, "listening connection lost");
  const subscribe = (channel: string) => client.query(`listen ${pg.escapeIdentifier(channel)}`);

  async function connect(): Promise<void> {
    client = new pg.Client({ connectionString, keepAlive: true, connectionTimeoutMillis: 5000 });
    client.on("notification", ({ channel, payload = "" }) => channels.emit(channel, payload));
    client.on("error", report);
    client.once("end", () => {
      if (!closed) retry = setTimeout(() => void connect().catch(report), RECONNECT_MS);
    });
    await client.connect();
    for (const channel of channels.eventNames()) await subscribe(String(channel));
    for (const catchUp of catchUps) catchUp();
  }

  await connect();
  // A client takes one query at a time.
  let subscribed: Promise<unknown> = Promise.resolve();
  return {
    async listen(channel, hear) {
      channels.on(channel, hear);
      await (subscribed = subscribed.then(() => subscribe(channel)).catch(report));
    },
    onReconnect: (catchUp) => void catchUps.push(catchUp),
    async close() {
      closed = true;
      clearTimeout(retry);
      await client.end();
    },
  };
}
