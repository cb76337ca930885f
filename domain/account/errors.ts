export const accountErrors = {
  username_taken: [409, "That username is taken."],
  email_taken: [409, "That e-mail address already has an account."],
  wrong_login: [401, "The username, e-mail or password is wrong."],
  wrong_password: [400, "The password is wrong."],
  sign_in_ended: [401, "The refresh token is expired or revoked."],
  wrong_reset_code: [400, "The code is wrong, used or expired."],
  wrong_confirmation: [400, "The confirmation link is not valid."],
  account_leaving: [403, "The account is waiting to be deleted."],
} as const;
