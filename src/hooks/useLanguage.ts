import type { Language } from "@domain/language";
import i18next from "i18next";
import { useSyncExternalStore } from "react";

function watchLanguage(onChange: () => void) {
  i18next.on("languageChanged", onChange);
  return () => i18next.off("languageChanged", onChange);
}

const readLanguage = () => i18next.language as Language;

/** Every row of a list asks, and useTranslation would cost several times as much. */
export function useLanguage(): Language {
  return useSyncExternalStore(watchLanguage, readLanguage);
}
