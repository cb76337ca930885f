import type { Category } from "@domain/forum/records";
import { text, z } from "@domain/schema";
import { ticketText } from "@domain/support/api";

export const CATEGORY_ICONS = [
  "forum",
  "swimmer",
  "fish",
  "camera",
  "lifebuoy",
  "settings",
  "waves",
  "people",
] as const satisfies Category["icon"][];

export const categoryFields = z.object({
  name: text(2, 40),
  nameTr: text(2, 40),
  description: text(0, 160).default(""),
  descriptionTr: text(0, 160).default(""),
  icon: z.enum(CATEGORY_ICONS).default("forum"),
});

export const rankFields = z.object({
  name: text(2, 20),
  nameTr: text(2, 20),
  minPoints: z.int().min(0).max(1_000_000),
  invitesPerMonth: z.int().min(0).max(100),
});

export const ticketAnswer = z.object({ answer: ticketText });

export type CategoryFields = z.output<typeof categoryFields>;
export type RankFields = z.output<typeof rankFields>;
