import TransferBar from "@/media/components/TransferBar";
import Button from "@/ui/Button";
import RoundIcon from "@/ui/RoundIcon";
import Text from "@/ui/Text";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

type Props = { preview: boolean; sent: number; total: number; onStop: () => void };

export default function SendingView({ preview, sent, total, onStop }: Props) {
  const { t } = useTranslation("logbook");
  const label = t(preview ? "sending.reading" : "sending.importing");
  return (
    <View style={styles.middle}>
      <RoundIcon name="upload" size={88} />
      <Text variant="heading" centered>
        {label}
      </Text>
      <View style={styles.bar}>
        <TransferBar label={label} progress={sent / total} />
      </View>
      <Text color="muted">{t("sending.file", { number: Math.min(total, Math.floor(sent) + 1), total })}</Text>
      <Button label={t("sending.stop")} look="plain" onPress={onStop} />
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { flex: 1, alignItems: "center", justifyContent: "center", gap: 14, padding: 24 },
  bar: { width: 240 },
});
