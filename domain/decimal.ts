import type { Language } from "@domain/language";

const DECIMAL = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)$/;

/** Reads "18,5" and "18.5" alike. Empty text gives null, never 0, and anything else that is no number gives NaN. */
export function readDecimal(typed: string): number | null {
  const bare = typed.trim().replace("−", "-");
  if (bare === "") return null;
  return DECIMAL.test(bare) ? Number(bare.replace(",", ".")) : NaN;
}

/** A number as the member would type it: every digit, and no thousands separator. */
export function writeDecimal(value: number | null, language: Language): string {
  return String(value ?? "").replace(".", language === "tr" ? "," : ".");
}
