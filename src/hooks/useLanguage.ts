import type { Language } from "@domain/language";
import { useTranslation } from "react-i18next";

export function useLanguage(): Language {
  const { t } = useTranslation();
  return t("languageCode") as Language;
}
