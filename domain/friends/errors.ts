export const friendsErrors = {
  not_yourself: [400, "You cannot do this to yourself."],
  not_friends: [403, "You are not friends with this member."],
  blocked: [403, "You cannot contact this member."],
} as const;
