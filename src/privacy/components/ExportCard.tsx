import TransferBar from "@/media/components/TransferBar";
import Point from "@/privacy/components/Point";
import { useExport, type ExportKind } from "@/privacy/hooks/useExport";
import Button from "@/ui/Button";
import Callout from "@/ui/Callout";
import Failure from "@/ui/Failure";
import Text from "@/ui/Text";
import { themedSheet } from "@/ui/theme";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

export default function ExportCard({ kind }: { kind: ExportKind }) {
  const { t } = useTranslation(["privacy", "ui"]);
  const styles = useSheet();
  const { start, cancel, progress, busy, done, failure } = useExport(kind);
  const status =
    progress > 0 ? t("export.downloading", { percent: Math.round(progress * 100) }) : t("export.preparing");

  return (
    <View style={styles.card}>
      <Point
        icon={kind === "zip" ? "photo" : "document"}
        title={t(`export.${kind}.title`)}
        text={t(`export.${kind}.text`)}
      />
      {done && <Callout tone="safe" text={t("export.done")} announce />}
      <Failure error={failure} />
      {busy ? (
        <View style={styles.transfer}>
          <View style={styles.progress}>
            <Text variant="label">{status}</Text>
            <TransferBar label={t(`export.${kind}.title`)} progress={progress} />
          </View>
          <Button label={t("ui:cancel")} look="plain" size="small" onPress={cancel} />
        </View>
      ) : (
        <Button
          label={t(`export.${kind}.action`)}
          icon="download"
          look="tinted"
          size="small"
          onPress={start}
        />
      )}
    </View>
  );
}

const useSheet = themedSheet((colors) => ({
  card: { gap: 12, padding: 14, borderRadius: 16, borderWidth: 1, borderColor: colors.hairline },
  transfer: { flexDirection: "row", alignItems: "center", gap: 8 },
  progress: { flex: 1, gap: 6 },
}));
