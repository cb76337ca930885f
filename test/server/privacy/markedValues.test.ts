import { befriend } from "@dev/samples/friends";
import { createLog } from "@server/log";
import { declaredData } from "@server/privacy/declarations";
import { fillEveryFeature } from "@test/server/privacy/fillers";
import { createMarks, dumpOf, foundIn, tracesIn } from "@test/server/privacy/marks";
import { postsOf, search } from "@test/support/forum";
import { askForDeletion, fetchAs, signInAgain, unzip } from "@test/support/privacy";
import { serverForFile } from "@test/support/serverForFile";
import { beforeAll, describe, expect, test, vi } from "vitest";

const logLines = [];
const server = await serverForFile({ log: createLog("trace", { write: (line) => logLines.push(line) }) });
const admin = await server.register({ role: "admin" });

/** The sections of a friend's export that tell of their ties to the member, and so change with the erasure. */
const TIES = [
  "friends",
  "emergencyContacts",
  "watchedSessions",
  "conversations",
  "systemMessages",
  "notifications",
  "reports",
  "upheldReports",
];

const untilNone = (query) => vi.waitUntil(async () => (await server.query(query)).length === 0, 30_000);
const untilAllDelivered = () =>
  untilNone("select from deliveries where state = 'waiting' and channel <> 'push'");

async function exportOf(member) {
  const zip = await fetchAs(server, member, "/me/export/zip");
  const { "nefes-export.json": json, ...files } = await unzip(await zip.arrayBuffer());
  return { text: String(json), sections: JSON.parse(json), files: Object.keys(files) };
}

async function filledParty(member, friend) {
  const party = { server, admin, member, friend, marks: createMarks() };
  [member.id, member.username].forEach(party.marks.shared);
  await fillEveryFeature(party);
  return { ...party, ...party.marks.lists };
}

describe.each([{ erasePosts: false }, { erasePosts: true }])(
  "with erasePosts $erasePosts",
  ({ erasePosts }) => {
    let leaver, stayer, before, pendingPosts, after;

    beforeAll(async () => {
      const [one, other] = [await server.register(), await server.register()];
      await befriend(one, other);
      leaver = await filledParty(one, other);
      stayer = await filledParty(other, one);
      await untilAllDelivered();
      before = { dump: await dumpOf(server), own: await exportOf(one), stayer: await exportOf(other) };

      const request = await askForDeletion(one, { erasePosts });
      before.pending = await exportOf(await signInAgain(server, one));
      pendingPosts = await postsOf(other, leaver.topic);
      await untilAllDelivered();

      await admin.post(`/admin/deletion-requests/${request.id}/process`);
      await untilNone("select from parting_mails");
      after = { dump: await dumpOf(server), stayer: await exportOf(other) };
    });

    test("the fillers reach every covered table and every section", () => {
      const covered = declaredData(server.services).flatMap(({ tables }) => tables);
      expect(covered.filter((table) => before.dump[table] === "[]" && after.dump[table] === "[]")).toEqual(
        [],
      );
      const isEmpty = (name) =>
        [before.own, before.pending].every(({ sections }) => sections[name].length === 0);
      expect(Object.keys(before.own.sections).filter(isEmpty)).toEqual([]);
    });

    test("the export has each marked value, no secret, and nothing private of the friend's", () => {
      const marked = [...leaver.own, ...leaver.shared, ...leaver.postTexts];
      expect(foundIn(JSON.stringify(before.dump), marked)).toEqual(marked);
      expect(foundIn(before.own.text, marked)).toEqual(marked);
      expect(before.own.sections.profile).toMatchObject([{ bloodType: "AB-" }]);
      expect(before.own.files).toEqual(before.own.sections.media.map(({ file }) => file));
      expect(foundIn(before.own.text, [...leaver.secrets, ...stayer.own, ...stayer.secrets])).toEqual([]);
      expect(before.own.text).not.toMatch(/"dev\.[\w-]{30}/);
    });

    test("from the request on, posts and quotes of them have no author", () => {
      expect(pendingPosts.map(({ author }) => author?.id)).toEqual([
        undefined,
        undefined,
        stayer.member.id,
        undefined,
      ]);
      expect(foundIn(JSON.stringify(pendingPosts), leaver.shared)).toEqual([]);
    });

    test("after the erasure no table or file has the name, the id or a marked value", () => {
      expect(tracesIn(after.dump, [...leaver.own, ...leaver.shared, ...leaver.secrets])).toEqual([]);
    });

    test(
      erasePosts ? "the posts' text is gone too" : "the posts' text stays, in the forum only",
      async () => {
        const places = new Set(tracesIn(after.dump, leaver.postTexts).map((trace) => trace.split(":")[0]));
        expect([...places].sort()).toEqual(erasePosts ? [] : ["post_bodies", "post_search", "topics"]);
        expect(await search(stayer.member, { q: leaver.post.body })).toHaveLength(erasePosts ? 0 : 1);
      },
    );

    test("no id links the member's posts to each other", async () => {
      const linking = tracesIn(after.dump, [leaver.post.id]).map((trace) => trace.split(":")[0]);
      expect(linking.sort()).toEqual(
        erasePosts ? ["posts"] : ["likes", "post_bodies", "post_search", "posts"],
      );
      const authors = await server.query(
        "select author_id from posts where topic_id = $1 and author_id is not null",
        [leaver.topic.id],
      );
      expect(authors).toEqual([{ author_id: stayer.member.id }]);
    });

    test("the friend's own data is untouched", () => {
      // An erased post takes its likes with it, and no longer counts as a reply.
      const changing = ["exportedAt", ...TIES, ...(erasePosts ? ["likes", "topics"] : [])];
      const lasting = ({ sections }) => Object.entries(sections).filter(([name]) => !changing.includes(name));
      expect(lasting(after.stayer)).toEqual(lasting(before.stayer));
      const marked = [...stayer.own, ...stayer.postTexts];
      expect(foundIn(after.stayer.text, marked)).toEqual(marked);
      expect(after.stayer.files).toEqual(before.stayer.files);
    });

    test("the log has no name, address, position, text or token, even when a failure quotes one", async () => {
      const failures = [
        await server.query("select $1::uuid", [stayer.message.body]).catch((error) => error),
        await server
          .query("insert into accounts select * from accounts where email = $1", [stayer.member.email])
          .catch((error) => error),
        await server.query("update location_pings set lng = 999").catch((error) => error),
        Object.assign(new Error(`550 <${leaver.member.email}>: no such mailbox`), {
          rejected: [leaver.member.email],
        }),
      ];
      for (const err of failures) server.services.log.error({ err }, "request failed");
      expect(logLines.slice(-4).join()).toMatch(/22P02.*23505.*23514.*550/s);
      const marked = [leaver, stayer].flatMap(({ marks }) => Object.values(marks.lists).flat());
      expect(foundIn(logLines.join(), marked)).toEqual([]);
    });
  },
);
