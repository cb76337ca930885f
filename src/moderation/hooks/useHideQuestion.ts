import type { Question } from "@/ui/dialogs";
import type { TargetType } from "@domain/moderation/schemas";
import { useTranslation } from "react-i18next";

export function useHideQuestion(): (target: TargetType) => Question {
  const { t } = useTranslation("moderation");
  return (target) => ({
    title: t(`hide.${target}.question`),
    text: t(`hide.${target}.text`),
    confirm: t(`hide.${target}.action`),
    tone: "alarm",
  });
}
