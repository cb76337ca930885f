import { report, writeTicket } from "@test/support/moderation";
import { PASSWORD } from "@test/support/server";
import { serverForFile } from "@test/support/serverForFile";
import { expect, test } from "vitest";

const server = await serverForFile({ createPushSender: () => null });
const admin = await server.register({ role: "admin" });
const alertSystem = () => admin.get("/admin/alert-system");

test("the alert system's state is only counts and times", async () => {
  await server.query(
    `insert into deliveries (kind, channel, user_id, subject_id, state, due_at, done_at)
    select 'safety.alert', 'mail', $1, $1, state, now() + interval '1 hour', now() - age::interval
    from (values ('waiting', null), ('failed', '1 hour'), ('failed', '25 hours')) rows (state, age)`,
    [admin.id],
  );
  await expect.poll(alertSystem).toEqual({
    healthy: true,
    lastSweepAt: expect.any(String),
    checkedAt: expect.any(String),
    channels: [
      { channel: "push", setUp: false, waiting: 0, sent: 0, failed: 0 },
      { channel: "mail", setUp: true, waiting: 1, sent: 1, failed: 1 },
      { channel: "message", setUp: true, waiting: 0, sent: 0, failed: 0 },
    ],
  });
});

test("a stalled overdue job shows", async () => {
  await server.query("alter table sweep_heartbeat alter swept_at set default '2026-01-01T00:00Z'");
  await expect.poll(alertSystem).toMatchObject({ healthy: false, lastSweepAt: "2026-01-01T00:00:00.000Z" });
});

test("the overview counts what waits for staff", async () => {
  const [member, pest, leaver] = await Promise.all([1, 2, 3].map(() => server.register()));
  await Promise.all([report(member, "user", pest), report(admin, "user", pest), writeTicket(member)]);
  await server.suspend(pest);
  await leaver.post("/me/deletion-request", { password: PASSWORD });
  expect(await admin.get("/admin/overview")).toEqual({
    members: 3,
    staff: 1,
    suspended: 1,
    openReports: 1,
    openTickets: 1,
    pendingDeletions: 1,
  });
});
