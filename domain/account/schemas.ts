import { BLOOD_TYPES, OPTIONAL_PUSHES } from "@domain/account/member";
import { fold } from "@domain/fold";
import { LANGUAGES } from "@domain/language";
import { text, uuid, z } from "@domain/schema";

const BIO_MAX_LENGTH = 300;
export const RESET_CODE_LENGTH = 8;
export const RESET_CODE_MINUTES = 15;

const STAFF_WORDS =
  /^(admin|administrator|yonetici|yonetim|moderator|mod|sistem|system|nefes(app|guvenlik|safety|uyari|alarm|alert)?|destek|support|ekibi|ekip|team|resmi|official|deletedmember|silinmisuye)+$/;

/** "Admin_1" and "nefes_destek" pass for staff; "derin_nefes" does not. */
function looksLikeStaff(name: string): boolean {
  return STAFF_WORDS.test(fold(name).replace(/[\d_]/g, ""));
}

const username = z
  .string()
  .trim()
  .normalize()
  .min(3)
  .max(20, { abort: true })
  .regex(/^[\wçğıöşüâîûÇĞİÖŞÜÂÎÛ]*$/, "username_letters")
  .refine((name) => !looksLikeStaff(name), "username_reserved");

/** A Turkish keyboard capitalises i as İ and lowers I to ı; an address has neither. */
export function plainAddress(typed: string): string {
  return typed.replace(/[İı]/g, "i").toLowerCase();
}

export const email = text(1, 254).overwrite(plainAddress).pipe(z.email("not_an_email"));

export const newPassword = z.string().normalize().min(8).max(200);
export const currentPassword = z.string().normalize().min(1).max(200);

export const registration = z.object({
  username,
  email,
  password: newPassword,
  consent: z.boolean().refine((given) => given, "consent_needed"),
  inviteCode: text(0, 40).nullish(),
  language: z.enum(LANGUAGES).default("tr"),
});

export const credentials = z.object({ login: text(1, 254), password: currentPassword });

export const resetRequest = z.object({ email });

export const passwordReset = z.object({
  email,
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ""))
    .regex(new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`), `code_digits:${RESET_CODE_LENGTH}`),
  password: newPassword,
});

export const profileChange = z
  .object({
    bio: text(0, BIO_MAX_LENGTH).nullable(),
    avatarId: uuid.nullable(),
    bloodType: z.enum(BLOOD_TYPES).nullable(),
    healthConsent: z.boolean(),
    language: z.enum(LANGUAGES),
    mutedPushes: z.array(z.enum(OPTIONAL_PUSHES)).max(OPTIONAL_PUSHES.length),
  })
  .partial()
  .refine((change) => !change.bloodType || change.healthConsent === true, {
    path: ["healthConsent"],
    error: "consent_needed",
  });

export type Registration = z.output<typeof registration>;
export type ProfileChange = z.output<typeof profileChange>;
