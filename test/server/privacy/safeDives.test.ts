import { erasureJob } from "@server/privacy/erasure";
import { afterWaiting, askForDeletion, holdLock } from "@test/support/privacy";
import { diverWithContacts, goOverdue, runningDive, startDive, systemCards } from "@test/support/safety";
import { serverForFile } from "@test/support/serverForFile";
import { expect, test } from "vitest";

const server = await serverForFile();
const admin = await server.register({ role: "admin" });
const statusOf = async ({ id }) =>
  (await server.query("select status from deletion_requests where id = $1", [id]))[0].status;

test("deletion is refused while the member's own session is open", async () => {
  const { diver, path } = await runningDive(server);
  await expect(askForDeletion(diver)).rejects.toThrow("session_open");
  await diver.post(`${path}/surface`);
  expect((await askForDeletion(diver)).status).toBe("pending");
});

test("a Start that is just ahead of the request wins, with no deadlock", async () => {
  const { diver } = await diverWithContacts(server);
  const lock = await holdLock(server, "select lock_diver($1)", [diver.id]);
  const started = startDive(diver);
  await expect.poll(lock.waiters).toBe(1);
  const refused = expect(askForDeletion(diver)).rejects.toThrow("session_open");
  await expect.poll(lock.waiters).toBe(2);
  await Promise.all([lock.release(), refused]);
  expect((await started).state).toBe("active");
});

test("the diver is told, and an admin's erasure waits while their dive can still alert the contact", async () => {
  const { diver, contact, id, path } = await runningDive(server);
  const request = await askForDeletion(contact);
  await expect.poll(async () => JSON.stringify(await systemCards(diver))).toContain(contact.username);
  expect(await admin.post(`/admin/deletion-requests/${request.id}/process`)).toMatchObject({
    status: "pending",
    waitingForDive: true,
  });

  await goOverdue(server, id);
  await expect
    .poll(() =>
      server
        .mailsTo(contact)
        .map(({ subject }) => subject)
        .join(),
    )
    .toContain("overdue");
  await diver.post(`${path}/surface`);
  await erasureJob.run(server.services);
  expect(await statusOf(request)).toBe("done");
});

test("the job waits two days at most for a dive", async () => {
  const { contact } = await runningDive(server);
  const request = await askForDeletion(contact);
  await afterWaiting(server, "15 days 23 hours", request);
  expect(await statusOf(request)).toBe("pending");
  await afterWaiting(server, "1 hour", request);
  expect(await statusOf(request)).toBe("done");
});
