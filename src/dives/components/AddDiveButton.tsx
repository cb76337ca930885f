import Button from "@/ui/Button";
import { FLOATING_SHADOW, GUTTER } from "@/ui/theme";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

export default function AddDiveButton() {
  const { t } = useTranslation("dives");
  return (
    <Button label={t("add")} icon="add" style={styles.floating} onPress={() => router.push("/dives/new")} />
  );
}

const styles = StyleSheet.create({
  floating: { position: "absolute", right: GUTTER, bottom: GUTTER, boxShadow: FLOATING_SHADOW },
});
