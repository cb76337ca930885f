export const safetyErrors = {
  too_many_contacts: [409, "You already have five emergency contacts."],
  no_contacts: [409, "You have no emergency contact: add a contact first."],
  last_contact: [409, "This is the last contact on your open session. Add another, or end the session."],
  session_open: [409, "You have an open safe-dive session. End it first."],
  session_too_long: [400, "A session lasts 12 hours at most."],
  deadline_passed: [400, "The end time plus the grace time has already passed."],
  session_alerted: [409, "Your contacts have already been alerted. Report that you surfaced."],
  session_ended: [409, "The session has ended."],
  session_not_started: [409, "The session has not started yet."],
  not_alerted: [409, "The session has no open alert."],
  not_sharing: [409, "The session does not share its location."],
} as const;
