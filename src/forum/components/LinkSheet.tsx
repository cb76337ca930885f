import { useSchemaForm } from "@/hooks/useSchemaForm";
import Button from "@/ui/Button";
import Sheet from "@/ui/Sheet";
import TextField from "@/ui/TextField";
import { linkMarkup, typedLink } from "@domain/forum/markup";
import { useTranslation } from "react-i18next";

type Props = { label: string; onInsert: (markup: string) => void; onClose: () => void };

export default function LinkSheet({ label, onInsert, onClose }: Props) {
  const { t } = useTranslation("forum");
  const { control, submit } = useSchemaForm({
    schema: typedLink,
    defaults: { label, address: "" },
    async save(link) {
      onInsert(linkMarkup(link));
      onClose();
    },
  });
  return (
    <Sheet visible title={t("editor.link")} onClose={onClose}>
      <TextField
        control={control}
        name="address"
        kind="exact"
        inputMode="url"
        autoFocus
        onSubmitEditing={submit}
        label={t("editor.linkAddress")}
      />
      <TextField control={control} name="label" label={t("editor.linkLabel")} onSubmitEditing={submit} />
      <Button label={t("editor.linkInsert")} onPress={submit} />
    </Sheet>
  );
}
