import { memberClient } from "@dev/apiClient";
import { erasureJob } from "@server/privacy/erasure";
import { PASSWORD } from "@test/support/server";
import { buffer } from "node:stream/consumers";
import pg from "pg";
import yauzl from "yauzl";

export const askForDeletion = (member, choices = {}) =>
  member.post("/me/deletion-request", { password: PASSWORD, ...choices });

export async function signInAgain(server, { username }, password = PASSWORD) {
  return memberClient(server.url, await server.guest.post("/auth/login", { login: username, password }));
}

/** Moves these deletion requests into the past, and runs the erasure job. */
export async function afterWaiting(server, interval, ...requests) {
  await server.query("update deletion_requests set erase_at = erase_at - $2::interval where id = any($1)", [
    requests.map(({ id }) => id),
    interval,
  ]);
  await erasureJob.run(server.services);
}

export const fetchAs = (server, member, path) =>
  fetch(`${server.url}/api${path}`, { headers: { authorization: `Bearer ${member.accessToken}` } });

/** The files of a ZIP, by name. */
export async function unzip(bytes) {
  const zip = await yauzl.fromBufferPromise(Buffer.from(bytes));
  const files = {};
  for await (const entry of zip.eachEntry())
    files[entry.fileName] = await buffer(await zip.openReadStreamPromise(entry));
  return files;
}

/** Keeps a statement's locks, to stop the server's work at a known point. */
export async function holdLock({ databaseUrl, query }, statement, values = []) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query("begin");
  await client.query(statement, values);
  const waiting = "from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  return {
    waiters: async () => (await query(`select ${waiting}`)).length,
    killWaiters: () => query(`select pg_terminate_backend(pid) ${waiting}`),
    release: () => client.end(),
  };
}
