import { startChat } from "@test/support/chat";
import { newCategory, openTopic, reply } from "@test/support/forum";
import { report, writeTicket } from "@test/support/moderation";
import { serverForFile } from "@test/support/serverForFile";
import { expect, test } from "vitest";

const server = await serverForFile();
const cast = {
  guest: null,
  member: await server.register(),
  another: await server.register(),
  suspended: await server.register(),
  suspendedModerator: await server.register({ role: "moderator" }),
  moderator: await server.register({ role: "moderator" }),
  admin: await server.register({ role: "admin" }),
};
await Promise.all([cast.suspended, cast.suspendedModerator].map(server.suspend));

const { one: author, say } = await startChat(server);
const message = await say(author, "For my friend only.");
const topic = await openTopic(author);
const post = await reply(author, topic);
const reported = await report(cast.member, "post", post);
const ticket = await writeTicket(cast.member);
const emptyCategory = await newCategory(server);
await cast.admin.patch(`/moderation/topics/${topic.id}`, { pinned: true });

class Undone extends Error {}

/** Those who get a row from a statement under the request role. Each try is rolled back. */
async function whoCan(statement) {
  const able = [];
  for (const [name, caller] of Object.entries(cast)) {
    await server.services.pools.requests
      .transaction(async (_db, client) => {
        await client.query("select set_config('nefes.member', $1, true)", [caller?.id ?? ""]);
        if ((await client.query(statement)).rowCount !== 0) able.push(name);
        throw new Undone();
      })
      .catch((error) => {
        if (!(error instanceof Undone || ["42501", "NF001"].includes(error.code))) throw error;
      });
  }
  return able;
}

const STAFF = ["moderator", "admin"];
const filing = (kind, { id }) =>
  `select file_report(gen_random_uuid(), '${kind}', '${id}', 'spam', null, '')`;

test.each([
  ["select from reports", STAFF],
  ["select from staff_actions", STAFF],
  ["select from running_suspensions()", STAFF],
  [`select moderate_topic('${topic.id}', true, true, true, 2)`, STAFF],
  [`select moderate_post('${post.id}', true)`, STAFF],
  [`select dismiss_report('${reported.id}')`, STAFF],
  [`select hide_reported('${reported.id}')`, STAFF],
  [`select suspend_reported('${reported.id}', true, '${author.id}', 1, 'spam', '{}')`, STAFF],
  [`select suspend_member('${author.id}', 1, 'spam', '{}')`, STAFF],
  [`select reinstate_member('${cast.suspended.id}')`, STAFF],
  [`select suspend_member('${cast.moderator.id}', 1, 'spam', '{}')`, ["admin"]],
  [`select suspend_member('${cast.admin.id}', 1, 'spam', '{}')`, []],

  [`select set_role('${author.id}', 'admin')`, ["admin"]],
  [`select set_role('${cast.admin.id}', 'member')`, []],
  ["select save_category(null, 'a', 'a', '', '', 'forum')", ["admin"]],
  ["select order_categories('{2,1}')", ["admin"]],
  [`select remove_category(${emptyCategory})`, ["admin"]],
  ["select save_rank(null, 'a', 'a', 7, 0)", ["admin"]],
  ["select remove_rank(2)", ["admin"]],
  [`select answer_ticket('${ticket.id}', 'Yes.')`, ["admin"]],
  [`select close_ticket('${ticket.id}')`, ["admin"]],
  ["select from sweep_heartbeat", ["admin"]],
  ["select from delivery_counts()", ["admin"]],

  ["select from support_tickets", ["member", "admin"]],
  [
    `insert into support_tickets (id, user_id, subject, body) values (gen_random_uuid(), '${cast.suspended.id}', 'a', 'b')`,
    ["suspended"],
  ],
  [filing("post", post), ["member", "another", ...STAFF]],
  [filing("message", message), []],
])("in plain SQL, %s is open to %j", async (statement, able) => {
  expect(await whoCan(statement)).toEqual(able);
});

test.each([
  "insert into staff_actions (kind, detail) values ('topic.pin', '{}')",
  "update staff_actions set actor_id = null",
  "delete from staff_actions",
  "truncate staff_actions",
  "select log_staff_action('topic.pin')",
  "update reports set status = 'dismissed', decided_at = now()",
  "delete from reports",
  `select close_reports('post', '${post.id}', 'dismissed')`,
  "select apply_role(current_member(), 'admin', true)",
  "update support_tickets set status = 'answered'",
  "update topics set locked = true",
  "update posts set hidden = true",
  "update messages set hidden = true",
  "update categories set name = 'a'",
  "update ranks set invites_per_month = 99",
  "select from deliveries",
])("in plain SQL, nobody can %s", async (statement) => {
  expect(await whoCan(statement)).toEqual([]);
});
