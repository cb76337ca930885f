import type { Role } from "@domain/account/member";
import type { Endpoint, Inputs, Received } from "@domain/endpoint";
import type { Sql } from "@server/db/queries";
import { memberRoute, type Route } from "@server/http/route";

// A suspension takes a moderator's powers too.
export const MODERATORS = { role: "moderator", community: true } as const;
export const ADMINS = { role: "admin" } as const;

/** A staff action is one SQL function, which checks the role, acts and writes the log. */
export function staffAction<I extends Inputs>(
  endpoint: Endpoint<I, void>,
  rules: { role: Role },
  action: (input: Received<I>) => Sql,
): Route {
  return memberRoute(endpoint, rules, async (context) => {
    await context.db.run(action(context));
  });
}
