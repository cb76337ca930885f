export const privacyErrors = {
  email_unchanged: [400, "That is already your e-mail address."],
} as const;
