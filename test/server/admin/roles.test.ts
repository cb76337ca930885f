import { appoint } from "@server/admin/roles";
import { PASSWORD } from "@test/support/server";
import { serverForFile } from "@test/support/serverForFile";
import { beforeEach, expect, test } from "vitest";

const server = await serverForFile();
beforeEach(() => server.query("update users set role = 'member'"));

const newAdmin = () => server.register({ role: "admin" });
const setRole = (admin, member, role) => admin.try.put(`/admin/members/${member.id}/role`, { role });
const WAYS_OUT = {
  "steps down": (admin) => setRole(admin, admin, "member"),
  leaves: (admin) => admin.try.post("/me/deletion-request", { password: PASSWORD }),
};

test("the operator appoints the first admin", async () => {
  const member = await server.register({ username: "Çağla" });
  const db = server.services.pools.owner;
  expect(await appoint(db, "nobody", "admin")).toBe(false);
  expect(await appoint(db, "cagla", "admin")).toBe(true);
  expect((await member.get("/moderation/log")).items[0]).toMatchObject({
    kind: "member.role",
    actor: null,
    detail: { role: "admin", byOperator: true },
  });
  await expect(appoint(db, "cagla", "member")).rejects.toThrow("last_admin");
});

test("a role comes and goes at once, on the same token", async () => {
  const [admin, member] = [await newAdmin(), await server.register()];
  await setRole(admin, member, "moderator");
  expect((await member.try.get("/moderation/reports")).status).toBe(200);
  await setRole(admin, member, "member");
  expect((await member.try.get("/moderation/reports")).status).toBe(403);
});

test("an admin demotes no other admin, and promotes nobody who is suspended", async () => {
  const [admin, other, member] = [await newAdmin(), await newAdmin(), await server.register()];
  await server.suspend(member);
  expect((await setRole(admin, other, "member")).code).toBe("outranked");
  expect((await setRole(admin, member, "admin")).code).toBe("promoting_suspended");
});

test.each([
  ["steps down", "steps down"],
  ["steps down", "leaves"],
  ["leaves", "leaves"],
])("when one admin %s while the other %s, one of them stays", async (first, second) => {
  const [one, other] = [await newAdmin(), await newAdmin()];
  const answers = await Promise.all([WAYS_OUT[first](one), WAYS_OUT[second](other)]);
  expect(answers.map(({ code }) => code).filter(Boolean)).toEqual(["last_admin"]);
  expect(await server.query("select from users where role = 'admin' and not leaving")).toHaveLength(1);
});

test.each(Object.keys(WAYS_OUT))("an admin who %s waits for another's uncommitted step down", async (way) => {
  const [one, other] = [await newAdmin(), await newAdmin()];
  const waiting =
    "select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'";
  const { answer } = await server.services.pools.owner.transaction(async (db) => {
    await appoint(db, one.username, "member");
    const answer = WAYS_OUT[way](other);
    await expect.poll(() => server.query(waiting)).toHaveLength(1);
    return { answer };
  });
  expect((await answer).code).toBe("last_admin");
});
