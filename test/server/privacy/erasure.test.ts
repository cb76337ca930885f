import { createLog } from "@server/log";
import { erasureJob } from "@server/privacy/erasure";
import { partingMailJob } from "@server/privacy/partingMail";
import { aDive } from "@test/support/dives";
import { storedFiles, uploadFile } from "@test/support/mediaFiles";
import { afterWaiting, askForDeletion, holdLock, signInAgain } from "@test/support/privacy";
import { serverForFile } from "@test/support/serverForFile";
import { afterEach, expect, test, vi } from "vitest";

const server = await serverForFile({ log: createLog("silent") });
const admin = await server.register({ role: "admin" });
afterEach(() => vi.restoreAllMocks());

const exists = async ({ id }) => (await server.query("select from users where id = $1", [id])).length === 1;
const confirmationsTo = (member) =>
  server.mailsTo(member).filter(({ subject }) => /has been deleted|silindi/.test(subject));
const waitingMails = () => server.query("select *, due_at > now() as leased from parting_mails");

async function leaver(fields) {
  const member = await server.register(fields);
  const photo = await uploadFile(member);
  await member.post("/dives", aDive({ mediaIds: [photo.id] }));
  return { member, photo, request: await askForDeletion(member) };
}

test("after 14 days the job erases, with no admin, and one mail confirms it", async () => {
  const { member, photo, request } = await leaver({ language: "tr" });
  await Promise.all([afterWaiting(server, "14 days", request), erasureJob.run(server.services)]);
  expect(await exists(member)).toBe(false);
  expect(await storedFiles(server, photo.id)).toEqual([]);
  await expect(signInAgain(server, member)).rejects.toThrow("wrong_login");
  await expect.poll(waitingMails).toEqual([]);
  expect(confirmationsTo(member)).toMatchObject([{ subject: "Nefes hesabın silindi" }]);
  expect((await server.register({ username: member.username, email: member.email })).id).not.toBe(member.id);
});

test("an admin erases sooner: the files are gone with the answer, which identifies nobody", async () => {
  const { photo, request } = await leaver();
  expect(await storedFiles(server, photo.id)).not.toEqual([]);
  const process = () => admin.post(`/admin/deletion-requests/${request.id}/process`);
  const [done, again] = await Promise.all([process(), process()]);
  expect(await storedFiles(server, photo.id)).toEqual([]);
  expect(done).toMatchObject({ id: request.id, status: "done", userId: null, username: null });
  expect(again).toEqual(done);
});

test("an erasure that is killed halfway loses nothing, and finishes on the next run", async () => {
  const { member, photo, request } = await leaver();
  const lock = await holdLock(server, "select from media where id = $1 for update", [photo.id]);
  const killedRun = afterWaiting(server, "14 days", request);
  await expect.poll(lock.waiters).toBe(1);
  await lock.killWaiters();
  await killedRun;
  expect(await exists(member)).toBe(true);
  expect(await storedFiles(server, photo.id)).not.toEqual([]);
  expect(confirmationsTo(member)).toEqual([]);

  await lock.release();
  await erasureJob.run(server.services);
  expect(await exists(member)).toBe(false);
  expect(await storedFiles(server, photo.id)).toEqual([]);
  await expect.poll(() => confirmationsTo(member)).toHaveLength(1);
});

test("cancelling while the erasure runs is refused, not confirmed", async () => {
  const { member, photo, request } = await leaver();
  const returned = await signInAgain(server, member);
  const lock = await holdLock(server, "select from media where id = $1 for update", [photo.id]);
  const run = afterWaiting(server, "14 days", request);
  await expect.poll(lock.waiters).toBe(1);
  const cancelled = returned.try.delete("/me/deletion-request");
  await expect.poll(lock.waiters).toBe(2);
  await Promise.all([lock.release(), run]);
  expect((await cancelled).status).toBe(404);
  expect(await exists(member)).toBe(false);
});

test("one failing account does not hold up the others", async () => {
  const [stuck, next] = [await leaver(), await leaver()];
  await server.query("create table obstacle (user_id uuid references users)");
  await server.query("insert into obstacle values ($1)", [stuck.member.id]);
  await afterWaiting(server, "14 days", stuck.request, next.request);
  expect([await exists(stuck.member), await exists(next.member)]).toEqual([true, false]);

  await server.query("drop table obstacle");
  await erasureJob.run(server.services);
  expect(await exists(stuck.member)).toBe(false);
});

async function eraseWhileMailIsDown() {
  await expect.poll(waitingMails).toEqual([]);
  const { member, request } = await leaver();
  const send = vi.spyOn(server.mailer, "send").mockRejectedValue(new Error("SMTP is down"));
  await afterWaiting(server, "14 days", request);
  await vi.waitUntil(
    () => send.mock.calls.some(([{ subject }]) => subject.includes("has been deleted")),
    20_000,
  );
  send.mockRestore();
  return member;
}

test("the confirmation outlasts an SMTP outage, with its address sealed", async () => {
  const member = await eraseWhileMailIsDown();
  expect(await waitingMails()).toMatchObject([{ leased: true }]);
  expect(JSON.stringify(await waitingMails())).not.toContain(member.username);

  await server.query("update parting_mails set due_at = now()");
  await partingMailJob.run(server.services);
  await expect.poll(waitingMails).toEqual([]);
  expect(confirmationsTo(member)).toHaveLength(1);
});

test("an address that never takes the confirmation goes after three days", async () => {
  await eraseWhileMailIsDown();
  await server.query("update parting_mails set created_at = now() - interval '3 days 1 minute'");
  await server.runRetention();
  expect(await waitingMails()).toEqual([]);
});
