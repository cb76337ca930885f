import { useFormats } from "@/hooks/useFormats";
import type { Conversation } from "@domain/messages/api";
import { isToday } from "date-fns/isToday";
import { isYesterday } from "date-fns/isYesterday";
import { useTranslation } from "react-i18next";

/** What the list and the chat both put into words. */
export function useChatWords() {
  const { t } = useTranslation(["messages", "ui"]);
  const formats = useFormats();
  return {
    nameOf: ({ system, partner }: Conversation) =>
      system ? t("system.name") : (partner?.username ?? t("ui:deletedMember")),
    dayOf(moment: string) {
      if (isToday(moment)) return t("today");
      return isYesterday(moment) ? t("yesterday") : formats.day(moment);
    },
  };
}
