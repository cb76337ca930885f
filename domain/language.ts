export const LANGUAGES = ["tr", "en"] as const;
export type Language = (typeof LANGUAGES)[number];

/** Daily and monthly limits count in this zone, and the server writes times in it. */
export const HOME_TIME_ZONE = "Europe/Istanbul";
