import type { Role } from "@domain/account/member";
import { fold } from "@domain/fold";
import { sql, type Db } from "@server/db/queries";

/**
 * For the operator, with the owner's `db`: makes a registered member the first admin, or takes a role away.
 * False if nobody has that username. It rejects, like the API, when the last admin would go.
 */
export async function appoint(db: Db, username: string, role: Role): Promise<boolean> {
  return Boolean(
    await db.run(sql`
      select apply_role(id, ${role}, true) from users where username_fold = ${fold(username)} and not leaving`),
  );
}

export async function refuseLastAdmin(db: Db, memberId: string): Promise<void> {
  await db.run(sql`select keep_an_admin(${memberId})`);
}
