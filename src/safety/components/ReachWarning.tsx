import { reachGapOf } from "@/safety/reach";
import Callout from "@/ui/Callout";
import type { EmergencyContact } from "@domain/safety/contacts";
import { useTranslation } from "react-i18next";

export default function ReachWarning({ contacts }: { contacts: EmergencyContact[] }) {
  const { t } = useTranslation("safety", { keyPrefix: "reach" });
  const gap = reachGapOf(contacts);
  return gap && <Callout tone="caution" title={t(`${gap}.title`)} text={t(`${gap}.text`)} />;
}
