export const moderationErrors = {
  outranked: [403, "Nobody acts on an equal or higher role."],
  report_decided: [409, "This report has already been decided."],
} as const;
