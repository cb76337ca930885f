export const adminErrors = {
  last_admin: [409, "The last admin cannot be demoted or deleted."],
  promoting_suspended: [409, "A suspended member cannot be promoted."],
  category_in_use: [409, "Only an empty category can be removed."],
  rank_points_taken: [409, "Another rank starts at these points."],
  first_rank_needed: [409, "One rank must start at 0 points."],
} as const;
