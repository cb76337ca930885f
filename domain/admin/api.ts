import { ROLES } from "@domain/account/member";
import { categoryFields, rankFields, ticketAnswer } from "@domain/admin/schemas";
import { endpoint, type Paged } from "@domain/endpoint";
import { byId, byUserId, pageQuery, serialId, z } from "@domain/schema";
import { TICKET_STATUSES, type Ticket } from "@domain/support/api";

export interface AdminOverview {
  members: number;
  staff: number;
  suspended: number;
  /** Counts targets, as the queue shows them. */
  openReports: number;
  openTickets: number;
  pendingDeletions: number;
}

export interface ChannelState {
  channel: "push" | "mail" | "message";
  setUp: boolean;
  waiting: number;
  /** These two count the last 24 hours. */
  sent: number;
  failed: number;
}

/** Counts and times only: nothing here names a diver or a dive. */
export interface AlertSystemState {
  /** What `GET /health` answers. */
  healthy: boolean;
  lastSweepAt: string | null;
  checkedAt: string;
  channels: ChannelState[];
}

const bySerialId = z.object({ id: serialId });

export const adminApi = {
  overview: endpoint("GET", "/admin/overview").answers<AdminOverview>(),
  alertSystem: endpoint("GET", "/admin/alert-system").answers<AlertSystemState>(),

  addCategory: endpoint("POST", "/admin/categories", { body: categoryFields }).answers<{ id: number }>(),
  changeCategory: endpoint("PUT", "/admin/categories/:id", {
    params: bySerialId,
    body: categoryFields,
  }).answers(),
  removeCategory: endpoint("DELETE", "/admin/categories/:id", { params: bySerialId }).answers(),
  orderCategories: endpoint("PUT", "/admin/category-order", {
    body: z.object({ ids: z.array(z.int32()).max(500) }),
  }).answers(),

  addRank: endpoint("POST", "/admin/ranks", { body: rankFields }).answers<{ id: number }>(),
  changeRank: endpoint("PUT", "/admin/ranks/:id", { params: bySerialId, body: rankFields }).answers(),
  removeRank: endpoint("DELETE", "/admin/ranks/:id", { params: bySerialId }).answers(),

  setRole: endpoint("PUT", "/admin/members/:userId/role", {
    params: byUserId,
    body: z.object({ role: z.enum(ROLES) }),
  }).answers(),

  tickets: endpoint("GET", "/admin/tickets", {
    query: pageQuery.extend({ status: z.enum(TICKET_STATUSES).default("open") }),
  }).answers<Paged<Ticket>>(),
  answerTicket: endpoint("PUT", "/admin/tickets/:id/answer", { params: byId, body: ticketAnswer }).answers(),
  closeTicket: endpoint("POST", "/admin/tickets/:id/close", { params: byId }).answers(),
};
