import { apiClient, memberClient } from "@dev/apiClient";
import { dropDatabase, ensureDatabase, siblingUrl } from "@dev/database";
import { FakeMailer, FakePushSender } from "@dev/fakes";
import { STAND_IN_SETTINGS } from "@dev/settings";
import { retentionJob } from "@server/jobs/retention";
import { createLog } from "@server/log";
import { startServer } from "@server/start";
import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

export const PASSWORD = "a long test password";

const unique = () => randomBytes(5).toString("hex");

export async function createTestDatabase() {
  const databaseUrl = siblingUrl(`nefes_test_${unique()}`);
  await ensureDatabase(databaseUrl);
  return databaseUrl;
}

/** Registers a member through the API, and gives a client that is signed in as them. */
export async function registerAt(url, fields = {}) {
  const name = `diver_${unique()}`;
  const account = {
    username: name,
    email: `${name}@nefes.example`,
    password: PASSWORD,
    consent: true,
    language: "en",
  };
  return memberClient(url, await apiClient(url).post("/auth/register", { ...account, ...fields }));
}

/** The real server in this process, with fakes for push and mail. Without `settings.databaseUrl` it gets a throw-away database. */
export async function startTestServer({ settings = {}, ...parts } = {}) {
  const databaseUrl = settings.databaseUrl ?? (await createTestDatabase());
  const mediaDir = await mkdtemp(join(tmpdir(), "nefes-media-"));
  const pushSender = new FakePushSender();
  const mailer = new FakeMailer();
  const running = await startServer({
    settings: {
      ...STAND_IN_SETTINGS,
      databaseUrl,
      port: 0,
      publicUrl: "http://localhost",
      mediaDir,
      ...settings,
    },
    log: createLog("error"),
    mailer,
    createPushSender: () => pushSender,
    ...parts,
  });
  const { services } = running;
  const url = `http://localhost:${running.port}`;
  services.settings.publicUrl = settings.publicUrl ?? url;

  const query = async (text, values = []) => (await services.pools.owner.pg.query(text, values)).rows;

  return {
    url,
    databaseUrl,
    services,
    pushSender,
    mailer,
    guest: apiClient(url),
    pushesTo: (member) => pushSender.sent.filter(({ userId }) => userId === member.id),
    mailsTo: (member) => mailer.sent.filter(({ to }) => to === member.email),

    /** Plain SQL as the owner. */
    query,

    /** Plain SQL under the request role, as this member or, with null, as nobody. */
    queryAs: (member, text, values = []) =>
      services.pools.requests.transaction(async (_db, client) => {
        await client.query("select set_config('nefes.member', $1, true)", [member?.id ?? ""]);
        return (await client.query(text, values)).rows;
      }),

    async register({ role = "member", ...fields } = {}) {
      const member = await registerAt(url, fields);
      await query("update users set role = $2 where id = $1", [member.id, role]);
      member.user.role = role;
      return member;
    },

    suspend: (member) =>
      query(
        "update accounts set suspended_until = now() + interval '1 day', suspension_reason = 'spam' where user_id = $1",
        [member.id],
      ),

    runRetention: () => retentionJob.run(services),

    async stop() {
      await running.stop();
      await rm(mediaDir, { recursive: true, force: true });
      if (!settings.databaseUrl) await dropDatabase(databaseUrl);
    },
  };
}
