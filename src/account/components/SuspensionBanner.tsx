import { useFormats } from "@/hooks/useFormats";
import { useMe } from "@/hooks/useMe";
import Callout from "@/ui/Callout";
import { useTranslation } from "react-i18next";

/** Stands wherever a member could write for others to see. Shows nothing unless they are suspended. */
export default function SuspensionBanner() {
  const { t } = useTranslation("account");
  const formats = useFormats();
  const { suspendedUntil, suspensionReason } = useMe();
  if (!suspendedUntil) return null;
  return (
    <Callout
      tone="caution"
      icon="block"
      title={t("suspension.title", { end: formats.dayAndClock(suspendedUntil) })}
      text={t("suspension.text", { reason: suspensionReason })}
      announce
    />
  );
}
