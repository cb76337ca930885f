import Button from "@/ui/Button";
import Row from "@/ui/Row";
import Section from "@/ui/Section";
import Text from "@/ui/Text";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

export default function ImportSection({ onPick }: { onPick: () => void }) {
  const { t } = useTranslation("logbook");
  return (
    <Section title={t("bringIn.title")} gap={12}>
      <View>
        <Row icon="watch" title={t("bringIn.watch")} detail={t("bringIn.watchDetail")} />
        <Row icon="spreadsheet" title={t("bringIn.spreadsheet")} detail={t("bringIn.spreadsheetDetail")} />
      </View>
      <Button label={t("bringIn.choose")} icon="upload" onPress={onPick} />
      <Text variant="small" color="muted" centered>
        {t("bringIn.note")}
      </Text>
    </Section>
  );
}
