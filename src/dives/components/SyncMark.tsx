import { syncStateOf, type LoggedDive } from "@/dives/sync/loggedDive";
import Badge from "@/ui/Badge";
import Icon from "@/ui/Icon";
import Text from "@/ui/Text";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

const LOOKS = {
  synced: { icon: "synced", tone: "safe" },
  local: { icon: "local", tone: "caution" },
  uploading: { icon: "photo", tone: "action" },
  conflict: { icon: "warning", tone: "caution", filled: true },
  refused: { icon: "error", tone: "caution", filled: true },
} as const;

type Props = {
  dive: LoggedDive;
  /** In a list, a synced dive has no badge, so that the others stand out. */
  quiet?: boolean;
};

export default function SyncMark({ dive, quiet }: Props) {
  const { t } = useTranslation("dives");
  const state = syncStateOf(dive);
  const label = t(state === "refused" && !dive.refusal ? "sync.fileRefused" : `sync.${state}`);
  if (!quiet || state !== "synced") return <Badge label={label} {...LOOKS[state]} />;
  return (
    <View style={styles.plain}>
      <Icon name="synced" color="safe" size={15} />
      <Text variant="small" color="muted">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plain: { minHeight: 21, flexDirection: "row", alignItems: "center", gap: 4 },
});
