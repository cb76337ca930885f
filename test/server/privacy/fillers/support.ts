import { writeTicket } from "@test/support/moderation";

export async function fillSupport({ member, admin, marks }) {
  const ticket = await writeTicket(member, { subject: marks.text("subject"), body: marks.text("ticket") });
  await admin.put(`/admin/tickets/${marks.value(ticket.id)}/answer`, { answer: marks.text("answer") });
}
