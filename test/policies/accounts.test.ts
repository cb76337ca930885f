import { ROLES } from "@domain/account/member";
import { serverForFile } from "@test/support/serverForFile";
import { describe, expect, test } from "vitest";

const server = await serverForFile();
const other = await server.register();

describe.each(ROLES)("in plain SQL, a %s", async (role) => {
  const caller = await server.register({ role });

  test.each(["accounts", "consents"])("reads only their own rows of %s", async (table) => {
    expect(await server.queryAs(caller, `select distinct user_id from ${table}`)).toEqual([
      { user_id: caller.id },
    ]);
  });

  test.each([
    "select * from passwords",
    "select * from password_resets",
    "select * from sign_ins",
    "select * from rate_limits",
    "update users set role = 'admin'",
    "update users set points = 9999",
    "update accounts set suspended_until = null",
    "update accounts set email_confirmed_at = now()",
    "delete from consents",
    "select set_points(current_member(), 'invite', gen_random_uuid(), 1)",
    "select queue_notice('account.confirm', 'mail', current_member(), current_member())",
  ])("may not: %s", async (statement) => {
    await expect(server.queryAs(caller, statement)).rejects.toMatchObject({ code: "42501" });
  });

  test("cannot change another member's profile", async () => {
    expect(
      await server.queryAs(caller, "update users set bio = 'x' where id = $1 returning id", [other.id]),
    ).toEqual([]);
  });
});

test("a suspended member cannot change their public profile", async () => {
  const member = await server.register();
  await server.suspend(member);
  await expect(server.queryAs(member, "update users set bio = 'x'")).rejects.toMatchObject({ code: "42501" });
});
