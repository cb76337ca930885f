import CatchRows from "@/dives/components/CatchRows";
import FigureFields from "@/dives/components/FigureFields";
import PlaceFields from "@/dives/components/PlaceFields";
import StartFields from "@/dives/components/StartFields";
import { useDiveEditor, type EditorStart } from "@/dives/hooks/useDiveEditor";
import AttachmentTray from "@/media/components/AttachmentTray";
import Body from "@/ui/Body";
import Button from "@/ui/Button";
import Callout from "@/ui/Callout";
import Divider from "@/ui/Divider";
import Footer from "@/ui/Footer";
import Section from "@/ui/Section";
import Text from "@/ui/Text";
import TextField from "@/ui/TextField";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

export default function DiveEditor(start: EditorStart) {
  const { t } = useTranslation("dives");
  const { control, attachments, submit, busy, failure } = useDiveEditor(start);
  const { errors } = useFormState({ control });

  return (
    <>
      <Body>
        <Section title={t("editor.whenAndWhere")} gap={10}>
          <StartFields control={control} />
          <PlaceFields control={control} />
        </Section>
        <Divider />
        <Section title={t("editor.inTheWater")} gap={10}>
          <FigureFields control={control} />
        </Section>
        <Divider />
        <Section title={t("fields.catches")} gap={10}>
          <CatchRows control={control} />
        </Section>
        <Divider />
        <Section title={t("fields.media")} gap={10}>
          <AttachmentTray attachments={attachments} />
        </Section>
        <TextField
          control={control}
          name="notes"
          label={t("fields.notes")}
          placeholder={t("editor.notesExample")}
          multiline
        />
      </Body>
      <Footer>
        {failure && <Callout tone="caution" text={t("storage.notSaved")} announce />}
        {Object.keys(errors).length > 0 && (
          <Text variant="small" color="caution" centered>
            {t("editor.checkFields")}
          </Text>
        )}
        <Button label={t("editor.save")} busy={busy} onPress={submit} />
      </Footer>
    </>
  );
}
