export const supportErrors = {
  ticket_closed: [409, "This ticket is closed."],
} as const;
