import { useFormats } from "@/hooks/useFormats";
import { useSite } from "@/hooks/useSite";
import IconButton from "@/ui/IconButton";
import Row from "@/ui/Row";
import { toast } from "@/ui/toast";
import type { Invitation } from "@domain/invitations/api";
import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";

export default function InvitationRow({ code, state, usedByName, expiresAt }: Invitation) {
  const { t } = useTranslation(["invitations", "ui"]);
  const formats = useFormats();
  const url = useSite().data?.publicUrl;

  if (state === "expired") return <Row icon="history" tone="muted" title={code} detail={t("expired")} />;
  if (state === "used") {
    return (
      <Row
        icon="check"
        tone="safe"
        title={code}
        detail={t("usedBy", { name: usedByName ?? t("ui:deletedMember") })}
      />
    );
  }

  const copy = () =>
    setStringAsync(url ? t("message", { url, code }) : code).then(() => toast(t("ui:copied")));
  return (
    <Row
      icon="invite"
      title={code}
      detail={t("validUntil", { day: formats.day(expiresAt) })}
      controls={<IconButton icon="copy" color="action" label={t("copy", { code })} onPress={copy} />}
    />
  );
}
