import EmptyState from "@/ui/EmptyState";
import { PALETTES } from "@/ui/theme";
import type { ErrorBoundaryProps } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

export default function Crashed({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation(["shell", "ui"]);
  return (
    <View style={styles.page}>
      <EmptyState
        icon="warning"
        tone="caution"
        text={t("crashed")}
        action={{ label: t("ui:retry"), onPress: retry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: PALETTES.light.canvas } });
