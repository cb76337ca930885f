export type SafetyEvents =
  /** Something in a session, an alert or a list of contacts is different. */
  | { type: "safety.changed" }
  /** To contacts, beside `safety.changed`, at the moment that a diver is overdue. */
  | { type: "safety.alert"; sessionId: string };
