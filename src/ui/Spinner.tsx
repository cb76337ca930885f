import { useColors, type ColorRole } from "@/ui/theme";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

export default function Spinner({ color = "action" }: { color?: ColorRole }) {
  const { t } = useTranslation();
  const colors = useColors();
  return <ActivityIndicator aria-label={t("loading")} color={colors[color]} />;
}
