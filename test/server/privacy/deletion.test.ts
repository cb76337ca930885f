import { befriend } from "@dev/samples/friends";
import { afterWaiting, askForDeletion, signInAgain } from "@test/support/privacy";
import { serverForFile } from "@test/support/serverForFile";
import { connectSocket } from "@test/support/socket";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";

const server = await serverForFile();
const admin = await server.register({ role: "admin" });

test("a wrong password changes nothing", async () => {
  const member = await server.register();
  await expect(askForDeletion(member, { password: "not the password" })).rejects.toThrow("wrong_password");
  expect((await member.get("/me")).leaving).toBe(false);
  expect((await member.try.get("/me/deletion-request")).status).toBe(404);
});

test("a request signs every device out, closes sockets, drops push tokens and hides the member", async () => {
  const [member, friend] = [await server.register(), await server.register()];
  await befriend(member, friend);
  const tablet = await signInAgain(server, member);
  const socket = await connectSocket(server, tablet);
  await server.query("insert into push_tokens (token, user_id, platform) values ('old phone', $1, 'ios')", [
    member.id,
  ]);

  const request = await askForDeletion(member);
  expect(request).toMatchObject({ userId: member.id, status: "pending", erasePosts: false });
  expect(Date.parse(request.eraseAt) - Date.parse(request.requestedAt)).toBe(14 * 86_400_000);

  expect(await socket.closed).toBe(4401);
  for (const { refreshToken, ...device } of [member, tablet]) {
    expect((await device.try.get("/me")).status).toBe(401);
    expect((await server.guest.try.post("/auth/refresh", { refreshToken })).code).toBe("sign_in_ended");
  }
  expect(await server.query("select from push_tokens where user_id = $1", [member.id])).toEqual([]);
  expect((await friend.get("/friends")).items).toEqual([]);
  expect((await friend.get(`/members?q=${member.username}`)).items).toEqual([]);
  expect((await friend.try.get(`/members/${member.id}`)).status).toBe(404);
  await expect
    .poll(() => server.mailsTo(member).map(({ subject }) => subject))
    .toContain("Your Nefes account will be deleted");
});

test("signing in offers only to cancel, and cancelling brings the account back", async () => {
  const [member, friend] = [await server.register(), await server.register()];
  await befriend(member, friend);
  const request = await askForDeletion(member, { erasePosts: true });
  await afterWaiting(server, "13 days 23 hours", request);

  const returned = await signInAgain(server, member);
  expect(returned.user.leaving).toBe(true);
  expect((await returned.try.get("/friends")).code).toBe("account_leaving");
  expect(await returned.get("/me/deletion-request")).toMatchObject({ id: request.id, erasePosts: true });
  expect((await askForDeletion(returned)).id).toBe(request.id);

  await returned.delete("/me/deletion-request");
  await returned.delete("/me/deletion-request");
  await afterWaiting(server, "30 days", request);
  expect((await returned.get("/me")).leaving).toBe(false);
  expect((await friend.get("/friends")).items).toMatchObject([{ id: member.id }]);
  expect((await admin.try.post(`/admin/deletion-requests/${request.id}/process`)).status).toBe(404);
});

test("only an admin lists and processes requests, and no member can write one in SQL", async () => {
  const request = await askForDeletion(await server.register());
  for (const role of ["member", "moderator"]) {
    const other = await server.register({ role });
    expect((await other.try.get("/admin/deletion-requests")).status).toBe(403);
    expect((await other.try.post(`/admin/deletion-requests/${request.id}/process`)).status).toBe(403);
    expect(await server.queryAs(other, "select from deletion_requests")).toEqual([]);
  }
  expect((await admin.try.post(`/admin/deletion-requests/${randomUUID()}/process`)).status).toBe(404);
  for (const statement of [
    "update deletion_requests set erase_at = now()",
    "delete from deletion_requests",
    "insert into deletion_requests (user_id, erase_posts, erase_at) values (current_member(), true, now())",
    "update users set leaving = true",
    "select from parting_mails",
  ]) {
    await expect(server.queryAs(admin, statement)).rejects.toThrow("permission denied");
  }
});

test("the admin's list has pending requests first, by name, and pages through all", async () => {
  const member = await server.register();
  await askForDeletion(member);
  await server.query(`insert into deletion_requests (status, erase_posts, erase_at, done_at)
    select 'done', false, now(), now() from generate_series(1, 40)`);

  const first = await admin.get("/admin/deletion-requests");
  const second = await admin.get(`/admin/deletion-requests?cursor=${first.nextCursor}`);
  expect(first.items[0]).toMatchObject({ username: member.username, status: "pending" });
  expect(second.nextCursor).toBeNull();
  const idsOf = (rows) => rows.map(({ id }) => id).sort();
  expect(idsOf([...first.items, ...second.items])).toEqual(
    idsOf(await server.query("select id from deletion_requests")),
  );
});

test("friends who are each other's contacts can leave, and be erased, at the same moment", async () => {
  const members = await Promise.all([1, 2, 3].map(() => server.register()));
  await befriend(...members);
  await befriend(members[1], members[2]);
  for (const member of members) {
    for (const { id: userId } of members.filter((other) => other !== member)) {
      await member.put(`/emergency-contacts/${userId}`);
      const { id } = await member.post("/conversations", { userId });
      await member.post(`/conversations/${id}/messages`, { id: randomUUID(), body: "Hoşça kal" });
    }
  }
  const requests = await Promise.all(members.map((member) => askForDeletion(member)));
  const done = await Promise.all(
    requests.map(({ id }) => admin.post(`/admin/deletion-requests/${id}/process`)),
  );
  expect(done.map(({ status }) => status)).toEqual(["done", "done", "done"]);
  expect(await server.query("select from conversations where user_a is null and user_b is null")).toEqual([]);
});
