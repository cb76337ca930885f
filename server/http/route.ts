import { hasRole, type Role } from "@domain/account/member";
import type { Endpoint, Inputs, Received } from "@domain/endpoint";
import type { Bearer } from "@server/crypto/accessTokens";
import type { Caller } from "@server/db/pools";
import type { Db } from "@server/db/queries";
import { Problem } from "@server/http/problem";
import type { Rate } from "@server/http/rateLimits";
import type { Services } from "@server/services";
import type { Request, Response } from "express";

/** An answer that is not JSON, such as a file or a stream. It is written after the commit. */
export class RawAnswer {
  constructor(readonly write: (response: Response, request: Request) => void | Promise<void>) {}
}

/** Throw a Problem to roll back. Return one to commit first, as when a wrong try must be counted. */
type Outcome<Answer> = Promise<NoInfer<Answer> | RawAnswer | Problem>;

export interface Route {
  endpoint: Endpoint;
  access: "guest" | Role;
  run(request: Request, response: Response, services: Services): Promise<unknown>;
}

interface Limit<I extends Inputs> extends Rate {
  /** What is counted. By default the caller: a member's id, or a guest's address. */
  by?: (input: Received<I>, caller: string) => string;
}

interface GuestRules<I extends Inputs> {
  limits?: Limit<I>[];
}

interface MemberRules<I extends Inputs, Prepared> extends GuestRules<I> {
  role?: Role;
  /** Other members would see the result, so a suspended member is refused. */
  community?: boolean;
  /** Also open to a member whose deletion request is pending. */
  whileLeaving?: boolean;
  /** Runs without row-level security. Only for credentials, devices and erasure, which no member may read. */
  asOwner?: boolean;
  /** Slow work that must not hold a transaction open, such as receiving a file. */
  prepare?: (
    context: Received<I> & { request: Request; response: Response; memberId: string; services: Services },
  ) => Promise<Prepared>;
}

export type GuestContext<I extends Inputs = object> = Received<I> & { db: Db; services: Services };
export type MemberContext<I extends Inputs = object> = GuestContext<I> & { member: Caller };

/** Parses the request with the endpoint's schemas, and counts it against the route's limits. */
async function admit<I extends Inputs>(
  { method, path, inputs }: Endpoint<I>,
  { limits = [] }: GuestRules<I>,
  request: Request,
  caller: string,
  services: Services,
): Promise<Received<I>> {
  const input = {
    params: inputs.params?.parse(request.params),
    query: inputs.query?.parse(request.query),
    body: inputs.body?.parse(request.body ?? {}),
  } as Received<I>;
  for (const limit of limits) {
    await services.spendAllowance(limit, `${method} ${path} ${limit.by?.(input, caller) ?? caller}`);
  }
  return input;
}

/** A route for someone who is not signed in. Its transaction runs as the owner. */
export function guestRoute<I extends Inputs, Answer>(
  endpoint: Endpoint<I, Answer>,
  rules: GuestRules<I>,
  handle: (context: GuestContext<I>) => Outcome<Answer>,
): Route {
  return {
    endpoint,
    access: "guest",
    async run(request, _response, services) {
      const input = await admit(endpoint, rules, request, String(request.ip), services);
      return services.pools.owner.transaction((db) => handle({ ...input, db, services }));
    },
  };
}

function bearerOf(request: Request, { accessTokens }: Services): Bearer {
  const bearer = accessTokens.read(request.get("authorization")?.replace(/^Bearer /i, "") ?? "");
  if (!bearer) throw new Problem("unauthorized");
  return bearer;
}

/**
 * A busy route on which any member only selects. Each select checks the sign-in itself, which saves the two round
 * trips that open and close a transaction. So the answer must come from `db` alone.
 */
export function readingRoute<I extends Inputs, Answer>(
  endpoint: Endpoint<I, Answer>,
  handle: (context: GuestContext<I>) => Outcome<Answer>,
): Route {
  return {
    endpoint,
    access: "member",
    async run(request, _response, services) {
      const { memberId, signInId } = bearerOf(request, services);
      const input = await admit(endpoint, {}, request, memberId, services);
      return handle({ db: services.pools.requests.readerAs(signInId), services, ...input });
    },
  };
}

/** A route that runs in one transaction as the signed-in member. Its rules repeat what the policies enforce. */
export function memberRoute<I extends Inputs, Answer, Prepared = undefined>(
  endpoint: Endpoint<I, Answer>,
  rules: MemberRules<I, Prepared>,
  handle: (context: MemberContext<I> & { prepared: Prepared }) => Outcome<Answer>,
): Route {
  const access = rules.role ?? "member";
  return {
    endpoint,
    access,
    async run(request, response, services) {
      const { memberId, signInId } = bearerOf(request, services);
      const input = await admit(endpoint, rules, request, memberId, services);
      const prepared = (await rules.prepare?.({
        ...input,
        request,
        response,
        memberId,
        services,
      })) as Prepared;

      const pool = rules.asOwner ? services.pools.owner : services.pools.requests;
      return pool.transactionAs(signInId, (db, member) => {
        if (member.leaving && !rules.whileLeaving) throw new Problem("account_leaving");
        if (!hasRole(member.role, access)) throw new Problem("forbidden");
        if (member.suspended && rules.community) throw new Problem("suspended");
        return handle({ ...input, db, services, member, prepared });
      });
    },
  };
}
