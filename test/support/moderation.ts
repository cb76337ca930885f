export const report = (member, targetType, target, fields = {}) =>
  member.post("/reports", { targetType, targetId: target.id, reason: "spam", ...fields });

/** The group of reports on this target in a staff member's queue, if they see one. */
export const queued = async (staff, target, queue = "open") =>
  (await staff.get(`/moderation/reports?queue=${queue}`)).items.find(
    ({ targetId }) => targetId === target.id,
  );

/** What the staff log says was done to a member, oldest first. */
export const loggedOn = async (staff, member) =>
  (await staff.get(`/moderation/log?userId=${member.id}`)).items.map(({ kind }) => kind).reverse();

export const writeTicket = (member, fields = {}) =>
  member.post("/support-tickets", { subject: "A question", body: "How do I add a contact?", ...fields });

/** The items of every page of a list. `path` ends in `?` or `&`. */
export async function allPages(client, path, cursor = "") {
  const { items, nextCursor } = await client.get(`${path}cursor=${cursor}`);
  return nextCursor ? [...items, ...(await allPages(client, path, nextCursor))] : items;
}
