import { allPages, writeTicket } from "@test/support/moderation";
import { serverForFile } from "@test/support/serverForFile";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";

const server = await serverForFile({ settings: { rateLimitFactor: 2 } });
const admin = await server.register({ role: "admin" });

test("a ticket is answered and closed, and its author is told once, in their language", async () => {
  const member = await server.register({ language: "tr" });
  const { id, status } = await writeTicket(member);
  expect(status).toBe("open");
  expect((await admin.get("/admin/tickets")).items).toMatchObject([{ id, author: { id: member.id } }]);

  const answer = { answer: "Open Safe Dive." };
  await Promise.all([1, 2].map(() => admin.put(`/admin/tickets/${id}/answer`, answer)));
  expect((await member.get("/support-tickets")).items).toMatchObject([{ id, status: "answered", ...answer }]);
  await expect.poll(() => server.pushesTo(member)).toMatchObject([{ title: "Destek talebin yanıtlandı" }]);
  await expect
    .poll(async () => (await member.get("/conversations")).items)
    .toMatchObject([{ unreadCount: 1, lastMessage: { system: { url: `/support/${id}` } } }]);
  expect(await server.query("select from deliveries where subject_id = $1", [id])).toHaveLength(2);

  await admin.post(`/admin/tickets/${id}/close`);
  expect((await admin.try.put(`/admin/tickets/${id}/answer`, { answer: "Also…" })).code).toBe(
    "ticket_closed",
  );
  expect(await member.get(`/support-tickets/${id}`)).toMatchObject({ status: "closed", ...answer });
  expect((await admin.get("/support-tickets")).items).toEqual([]);
  expect((await admin.get("/moderation/log")).items).toMatchObject([
    { kind: "ticket.close", member: null },
    { kind: "ticket.answer", member: null },
  ]);
});

test("a retry stores one ticket, and loses no changed words", async () => {
  const member = await server.register();
  const id = randomUUID();
  await Promise.all([writeTicket(member, { id }), writeTicket(member, { id })]);
  expect((await member.get("/support-tickets")).items).toHaveLength(1);
  expect((await writeTicket(member, { id, body: "Other words." })).body).toBe("Other words.");
});

test("tickets are paged, and refused past the rate limit", async () => {
  const member = await server.register();
  const written = await Promise.all(Array.from({ length: 40 }, () => writeTicket(member)));
  await expect(writeTicket(member)).rejects.toThrow("rate_limited");
  const listed = await allPages(member, "/support-tickets?");
  expect(listed.map(({ id }) => id).sort()).toEqual(written.map(({ id }) => id).sort());
});

test("a ticket is deleted a year after it was closed", async () => {
  const member = await server.register();
  const [old, waiting] = [await writeTicket(member), await writeTicket(member)];
  await admin.post(`/admin/tickets/${old.id}/close`);
  await server.query(
    "update support_tickets set closed_at = closed_at - interval '367 days', created_at = '2020-01-01' where user_id = $1",
    [member.id],
  );
  await server.runRetention();
  expect((await member.get("/support-tickets")).items).toMatchObject([{ id: waiting.id }]);
});
