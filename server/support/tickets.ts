import type { Paged } from "@domain/endpoint";
import { instant, uuid, z } from "@domain/schema";
import type { newTicket, Ticket } from "@domain/support/api";
import { presentCard, type CardRow } from "@server/account/cards";
import { empty, sql, type Sql } from "@server/db/queries";
import { pageOf, readCursor } from "@server/http/cursor";
import { Problem } from "@server/http/problem";
import type { MemberContext } from "@server/http/route";
import { randomUUID } from "node:crypto";

const PAGE_SIZE = 20;
const ticketKey = z.tuple([instant, uuid]);

export const oldTickets = sql`delete from support_tickets where closed_at < now() - interval '1 year'`;

async function selectTickets({ db, services }: MemberContext, choice: Sql): Promise<Ticket[]> {
  const rows = await db.many<Omit<Ticket, "author"> & { author: CardRow | null }>(sql`
    select t.id, member_card(u) as author, t.subject, t.body, t.status, t.answer, t.answered_at, t.created_at
    from support_tickets t left join users u on u.id = t.user_id
    where ${choice} order by t.created_at desc, t.id desc limit ${PAGE_SIZE + 1}`);
  return rows.map((row) => ({ ...row, author: row.author && presentCard(services.signer, row.author) }));
}

export async function readTicket(context: MemberContext, id: string): Promise<Ticket> {
  const [ticket] = await selectTickets(context, sql`t.id = ${id}`);
  if (!ticket) throw new Problem("not_found");
  return ticket;
}

/** Newest first. `choice` is a condition on the ticket `t`. */
export async function listTickets(
  context: MemberContext,
  choice: Sql,
  cursor?: string,
): Promise<Paged<Ticket>> {
  const last = readCursor(ticketKey, cursor);
  const older = last ? sql`and (t.created_at, t.id) < (${last[0]}, ${last[1]})` : empty;
  const tickets = await selectTickets(context, sql`${choice} ${older}`);
  return pageOf(tickets, PAGE_SIZE, ({ createdAt, id }) => [createdAt, id]);
}

export async function writeTicket(
  context: MemberContext,
  ticket: z.output<typeof newTicket>,
): Promise<Ticket> {
  const id = ticket.id ?? randomUUID();
  await context.db.run(sql`
    insert into support_tickets (id, user_id, subject, body)
    values (${id}, ${context.member.id}, ${ticket.subject}, ${ticket.body}) on conflict do nothing`);
  const stored = await readTicket(context, id);
  // A retry with other words is a ticket of its own, or those words would be lost.
  const isSame = stored.subject === ticket.subject && stored.body === ticket.body;
  return isSame ? stored : writeTicket(context, { ...ticket, id: null });
}
