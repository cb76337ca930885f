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
const PROBE_MS = 2000;
const PATIENCE_MS = 5000;

export async function openBus(connectionString: string, log: Logger): Promise<Bus> {
  const channels = new EventEmitter<Record<string, [payload: string]>>().setMaxListeners(0);
  const catchUps: (() => void)[] = [];
  let client: pg.Client;
  let lastQuery: Promise<unknown>;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  const report = (err: unknown) => log.warn({ err }, "listening connection lost");
  const listenTo = (channel: string | symbol) => `listen ${pg.escapeIdentifier(String(channel))};`;

  /** A client takes one query at a time. After any failure it is ended, which starts the next connection. */
  function ask(statement: string): Promise<boolean> {
    const asked = client;
    lastQuery = lastQuery.then(() => asked.query(statement));
    return lastQuery.then(
      () => true,
      (err: unknown) => {
        if (!closed) report(err);
        void asked.end();
        return false;
      },
    );
  }

  function connect(): Promise<unknown> {
    client = new pg.Client({
      connectionString,
      application_name: "nefes listener",
      connectionTimeoutMillis: PATIENCE_MS,
      query_timeout: PATIENCE_MS,
    });
    client.on("notification", ({ channel, payload = "" }) => channels.emit(channel, payload));
    client.on("error", report);
    return (lastQuery = client.connect());
  }

  function reconnectWhenEnded(): void {
    client.once("end", () => {
      if (!closed) retry = setTimeout(reconnect, RECONNECT_MS);
    });
  }

  async function reconnect(): Promise<void> {
    void connect();
    reconnectWhenEnded();
    if (await ask(channels.eventNames().map(listenTo).join(""))) for (const catchUp of catchUps) catchUp();
  }

  await connect();
  reconnectWhenEnded();
  // A connection that only listens would never find out that the network has dropped it.
  const probe = setInterval(() => void ask("select"), PROBE_MS);

  return {
    async listen(channel, hear) {
      channels.on(channel, hear);
      await ask(listenTo(channel));
    },
    onReconnect: (catchUp) => void catchUps.push(catchUp),
    async close() {
      closed = true;
      clearTimeout(retry);
      clearInterval(probe);
      await client.end();
    },
  };
}
