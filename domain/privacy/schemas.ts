import { currentPassword, email, newPassword } from "@domain/account/schemas";
import { z } from "@domain/schema";

/** How long a member can still cancel their deletion. */
export const CANCEL_DAYS = 14;
/** How long an erasure waits for a dive that has the member as a contact. */
export const DIVE_WAIT_DAYS = 2;

export const passwordChange = z.object({ password: currentPassword, newPassword });

export const emailChange = z.object({ email, password: currentPassword });

export const deletionWish = z.object({ password: currentPassword, erasePosts: z.boolean().nullish() });

export type PasswordChange = z.output<typeof passwordChange>;
export type EmailChange = z.output<typeof emailChange>;
export type DeletionWish = z.output<typeof deletionWish>;
