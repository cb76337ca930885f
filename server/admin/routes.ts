import { adminApi } from "@domain/admin/api";
import type { CategoryFields, RankFields } from "@domain/admin/schemas";
import { readAlertSystem, readOverview } from "@server/admin/state";
import { sql } from "@server/db/queries";
import { memberRoute } from "@server/http/route";
import { ADMINS, staffAction } from "@server/moderation/staffRoute";
import { listTickets } from "@server/support/tickets";

const saveCategory = (
  id: number | null,
  { name, nameTr, description, descriptionTr, icon }: CategoryFields,
) => sql`select save_category(${id}, ${name}, ${nameTr}, ${description}, ${descriptionTr}, ${icon}) as id`;

const saveRank = (id: number | null, { name, nameTr, minPoints, invitesPerMonth }: RankFields) =>
  sql`select save_rank(${id}, ${name}, ${nameTr}, ${minPoints}, ${invitesPerMonth}) as id`;

export const adminRoutes = [
  memberRoute(adminApi.overview, ADMINS, ({ db }) => readOverview(db)),
  memberRoute(adminApi.alertSystem, ADMINS, readAlertSystem),

  memberRoute(adminApi.addCategory, ADMINS, ({ db, body }) => db.one(saveCategory(null, body))),
  staffAction(adminApi.changeCategory, ADMINS, ({ params, body }) => saveCategory(params.id, body)),
  staffAction(adminApi.removeCategory, ADMINS, ({ params }) => sql`select remove_category(${params.id})`),
  staffAction(adminApi.orderCategories, ADMINS, ({ body }) => sql`select order_categories(${body.ids})`),

  memberRoute(adminApi.addRank, ADMINS, ({ db, body }) => db.one(saveRank(null, body))),
  staffAction(adminApi.changeRank, ADMINS, ({ params, body }) => saveRank(params.id, body)),
  staffAction(adminApi.removeRank, ADMINS, ({ params }) => sql`select remove_rank(${params.id})`),

  staffAction(
    adminApi.setRole,
    ADMINS,
    ({ params, body }) => sql`select set_role(${params.userId}, ${body.role})`,
  ),

  memberRoute(adminApi.tickets, ADMINS, (context) =>
    listTickets(context, sql`t.status = ${context.query.status}`, context.query.cursor),
  ),
  staffAction(
    adminApi.answerTicket,
    ADMINS,
    ({ params, body }) => sql`select answer_ticket(${params.id}, ${body.answer})`,
  ),
  staffAction(adminApi.closeTicket, ADMINS, ({ params }) => sql`select close_ticket(${params.id})`),
];
