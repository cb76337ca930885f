import { accountErrors } from "@domain/account/errors";
import { adminErrors } from "@domain/admin/errors";
import { divesErrors } from "@domain/dives/errors";
import { forumErrors } from "@domain/forum/errors";
import { friendsErrors } from "@domain/friends/errors";
import { invitationsErrors } from "@domain/invitations/errors";
import { logbookErrors } from "@domain/logbook/errors";
import { mediaErrors } from "@domain/media/errors";
import { messagesErrors } from "@domain/messages/errors";
import { moderationErrors } from "@domain/moderation/errors";
import { privacyErrors } from "@domain/privacy/errors";
import { safetyErrors } from "@domain/safety/errors";
import { supportErrors } from "@domain/support/errors";

const generalErrors = {
  invalid: [400, "The request is not valid."],
  unauthorized: [401, "The access token is missing, expired or revoked."],
  forbidden: [403, "You may not do this."],
  suspended: [403, "Your account is suspended."],
  https_required: [403, "Use HTTPS."],
  not_found: [404, "There is no such thing."],
  conflict: [409, "That conflicts with what is already stored."],
  too_large: [413, "The request is too large."],
  rate_limited: [429, "Too many requests. Try again later."],
  internal: [500, "The server failed."],
  unavailable: [503, "The database or the overdue job is not working."],
} as const;

/** Every error that the API answers with: its code, HTTP status and English message. */
export const ERRORS = {
  ...generalErrors,
  ...accountErrors,
  ...adminErrors,
  ...divesErrors,
  ...forumErrors,
  ...friendsErrors,
  ...invitationsErrors,
  ...logbookErrors,
  ...mediaErrors,
  ...messagesErrors,
  ...moderationErrors,
  ...privacyErrors,
  ...safetyErrors,
  ...supportErrors,
} satisfies Record<string, readonly [status: number, message: string]>;

export type ErrorCode = keyof typeof ERRORS;

export interface ErrorAnswer {
  error: {
    code: ErrorCode;
    message: string;
    fields?: Record<string, string>;
    /** What the app needs in order to recover, such as the newer version in a conflict. */
    details?: unknown;
  };
}

export function isErrorCode(code: string | undefined): code is ErrorCode {
  return code !== undefined && Object.hasOwn(ERRORS, code);
}
