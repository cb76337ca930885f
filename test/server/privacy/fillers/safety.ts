import { goOverdue, startDive } from "@test/support/safety";

/** The friend is filled in the same way, so the member is also a contact who answers and resolves an alert. */
export async function fillSafety({ server, member, friend, marks }) {
  await member.put(`/emergency-contacts/${friend.id}`);
  await member.put("/me/rescue-details", {
    fullName: marks.text("name"),
    phone: marks.phone(),
    lookFor: marks.text("buoy"),
  });
  await member.post("/test-alerts");
  await friend.post(`/watched-divers/${member.id}/test-answer`);

  const { id } = await startDive(member, {
    ...marks.position(),
    locationText: marks.text("bay"),
    note: marks.text("note"),
    shareLocation: true,
    includeBloodType: true,
  });
  await member.post(`/dive-sessions/${marks.shared(id)}/pings`, marks.position());
  await goOverdue(server, id);
  await friend.post(`/alerts/${id}/opened`);
  await friend.post(`/dive-sessions/${id}/resolve`);
}
