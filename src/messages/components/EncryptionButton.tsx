import IconButton from "@/ui/IconButton";
import Sheet from "@/ui/Sheet";
import Text from "@/ui/Text";
import { useState } from "react";
import { useTranslation } from "react-i18next";

/** Explains who can read a chat. */
export default function EncryptionButton() {
  const { t } = useTranslation("messages");
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="info" color="muted" label={t("encryption.title")} onPress={() => setOpen(true)} />
      <Sheet title={t("encryption.title")} visible={open} onClose={() => setOpen(false)}>
        <Text variant="strong">{t("encryption.short")}</Text>
        <Text>{t("encryption.operator")}</Text>
        <Text>{t("encryption.staff")}</Text>
      </Sheet>
    </>
  );
}
