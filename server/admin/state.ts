import type { AdminOverview, AlertSystemState, ChannelState } from "@domain/admin/api";
import { sql, type Db } from "@server/db/queries";
import type { MemberContext } from "@server/http/route";
import { isSweeping } from "@server/safety/sweep";

export function readOverview(db: Db): Promise<AdminOverview> {
  return db.one(sql`
    select (select count(*) from users) as members,
      (select count(*) from users where role <> 'member') as staff,
      (select count(*) from running_suspensions() s join users u on u.id = s.user_id) as suspended,
      (select count(distinct (target_type, target_id)) from reports where status = 'open') as open_reports,
      (select count(*) from support_tickets where status = 'open') as open_tickets,
      (select count(*) from deletion_requests where status = 'pending') as pending_deletions`);
}

export async function readAlertSystem({ db, services }: MemberContext): Promise<AlertSystemState> {
  const times = await db.one<Pick<AlertSystemState, "lastSweepAt" | "checkedAt">>(
    sql`select (select swept_at from sweep_heartbeat) as last_sweep_at, now() as checked_at`,
  );
  const counts = await db.many<Omit<ChannelState, "setUp">>(sql`select * from delivery_counts()`);
  // The server does not start without a mailer, and messages need only the database.
  const channels = counts.map((row) => ({
    ...row,
    setUp: row.channel !== "push" || services.pushSender !== null,
  }));
  // The same check as the public `GET /health`, which must see every due session.
  return { ...times, channels, healthy: await isSweeping(services.pools.owner) };
}
