import type { MemberCard } from "@domain/account/member";
import { endpoint, type Paged } from "@domain/endpoint";
import { byId, pageQuery, text, uuid, z } from "@domain/schema";

export const TICKET_STATUSES = ["open", "answered", "closed"] as const;
export type TicketStatus = (typeof TICKET_STATUSES)[number];

export const ticketText = text(1, 5000);

export const newTicket = z.object({
  /** With an id of its own, a ticket that is sent twice is stored once. */
  id: uuid.nullish(),
  subject: text(3, 120),
  body: ticketText,
});

export interface Ticket {
  id: string;
  author: MemberCard | null;
  subject: string;
  body: string;
  status: TicketStatus;
  answer: string | null;
  answeredAt: string | null;
  createdAt: string;
}

export const supportApi = {
  write: endpoint("POST", "/support-tickets", { body: newTicket }).answers<Ticket>(),
  mine: endpoint("GET", "/support-tickets", { query: pageQuery }).answers<Paged<Ticket>>(),
  /** For its author and for admins. */
  ticket: endpoint("GET", "/support-tickets/:id", { params: byId }).answers<Ticket>(),
};
