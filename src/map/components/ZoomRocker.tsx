import IconButton from "@/ui/IconButton";
import { FLOATING_SHADOW, themedSheet } from "@/ui/theme";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

export default function ZoomRocker({ onZoom }: { onZoom: (factor: number) => void }) {
  const { t } = useTranslation("map");
  return (
    <View style={useSheet().buttons}>
      <IconButton icon="add" label={t("zoomIn")} onPress={() => onZoom(2)} />
      <IconButton icon="remove" label={t("zoomOut")} onPress={() => onZoom(0.5)} />
    </View>
  );
}

const useSheet = themedSheet((colors) => ({
  buttons: {
    position: "absolute",
    top: 8,
    right: 8,
    borderRadius: 22,
    backgroundColor: colors.canvas,
    boxShadow: FLOATING_SHADOW,
  },
}));
