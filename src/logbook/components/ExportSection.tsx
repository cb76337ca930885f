import { saveDownload } from "@/api/download";
import { syncDives } from "@/dives/diveLog";
import { useLanguage } from "@/hooks/useLanguage";
import Button from "@/ui/Button";
import Callout from "@/ui/Callout";
import Chips from "@/ui/Chips";
import Failure from "@/ui/Failure";
import Field from "@/ui/Field";
import Section from "@/ui/Section";
import Text from "@/ui/Text";
import { LANGUAGES, type Language } from "@domain/language";
import { logbookApi } from "@domain/logbook/api";
import { useMutation } from "@tanstack/react-query";
import { format } from "date-fns/format";
import { useState } from "react";
import { useTranslation } from "react-i18next";

/** Gives the number of dives that the file lacks because they could not be synced. */
async function saveSpreadsheet(language: Language): Promise<number> {
  const unsynced = await syncDives();
  const fileName = `nefes-${format(Date.now(), "yyyy-MM-dd")}.csv`;
  await saveDownload(logbookApi.export, { query: { language } }, { fileName, mimeType: "text/csv" });
  return unsynced;
}

export default function ExportSection() {
  const { t } = useTranslation("logbook");
  const ownLanguage = useLanguage();
  const [chosen, setChosen] = useState<Language>();
  const language = chosen ?? ownLanguage;
  const saving = useMutation({ mutationFn: saveSpreadsheet });

  return (
    <Section title={t("takeOut.title")} gap={12}>
      <Text color="muted">{t("takeOut.text")}</Text>
      <Field label={t("takeOut.language")}>
        <Chips
          label={t("takeOut.language")}
          choices={LANGUAGES.map((value) => ({ value, label: t(`takeOut.${value}`) }))}
          value={language}
          onChange={setChosen}
        />
      </Field>
      <Failure error={saving.error} />
      {saving.data ? (
        <Callout announce tone="caution" text={t("takeOut.unsynced", { count: saving.data })} />
      ) : null}
      <Button
        label={t("takeOut.save")}
        icon="download"
        look="tinted"
        busy={saving.isPending}
        onPress={() => saving.mutate(language)}
      />
    </Section>
  );
}
