export const invitationsErrors = {
  no_invitations_left: [403, "Your rank allows no more invitations this month."],
  invite_unknown: [400, "There is no such invite code."],
  invite_expired: [400, "That invite code has expired."],
  invite_used: [409, "That invite code has already been used."],
} as const;
