import IconButton from "@/ui/IconButton";
import { useOverlay } from "@/ui/overlays";
import Text from "@/ui/Text";
import { SchemeContext, TAP_SIZE } from "@/ui/theme";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

type Props = { name: string; caption: string; controls: ReactNode; onClose: () => void; children: ReactNode };

/** The black full screen of the viewer and the camera. */
export default function Darkroom({ name, caption, controls, onClose, children }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useOverlay(true, onClose);
  return (
    <Modal aria-label={name} animationType="fade" onRequestClose={onClose}>
      <SchemeContext value="dark">
        <StatusBar style="light" />
        <View style={[styles.room, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
          <View style={styles.head}>
            <IconButton icon="close" label={t("close")} fill="panel" onPress={onClose} />
            <Text variant="strong" centered style={styles.caption}>
              {caption}
            </Text>
          </View>
          <View style={styles.stage}>{children}</View>
          <View style={styles.controls}>{controls}</View>
        </View>
      </SchemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, backgroundColor: "black" },
  head: { flexDirection: "row", alignItems: "center", padding: 12 },
  caption: { flex: 1, marginRight: TAP_SIZE, fontVariant: ["tabular-nums"] },
  stage: { flex: 1, overflow: "hidden" },
  controls: {
    minHeight: 76,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 40,
    padding: 16,
  },
});
