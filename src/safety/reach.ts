import type { EmergencyContact } from "@domain/safety/contacts";

/** What is wrong, if no contact's phone would ring for an alert. */
export function reachGapOf(contacts: EmergencyContact[]): "mailOnly" | "nobody" | null {
  if (contacts.length === 0 || contacts.some((contact) => contact.reachedByPush)) return null;
  return contacts.some((contact) => contact.emailConfirmed) ? "mailOnly" : "nobody";
}
