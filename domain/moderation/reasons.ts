import type { Language } from "@domain/language";

export const REPORT_REASONS = [
  "dangerousAdvice",
  "illegalCatch",
  "sellingCatch",
  "exposingSpot",
  "abuse",
  "spam",
  "other",
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** These are not among the app's strings, because the server writes them into a suspension too. */
export const REASON_WORDS: Record<Language, Record<ReportReason, string>> = {
  tr: {
    dangerousAdvice: "Tehlikeli tavsiye",
    illegalCatch: "Korunan tür veya yasak av",
    sellingCatch: "Av satışı",
    exposingSpot: "Mera ifşası",
    abuse: "Hakaret veya taciz",
    spam: "Spam",
    other: "Diğer",
  },
  en: {
    dangerousAdvice: "Dangerous advice",
    illegalCatch: "Protected species or illegal catch",
    sellingCatch: "Selling catch",
    exposingSpot: "Exposing a spot",
    abuse: "Abuse",
    spam: "Spam",
    other: "Other",
  },
};
