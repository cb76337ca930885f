import { useOnline } from "@/api/connection";
import Icon from "@/ui/Icon";
import Text from "@/ui/Text";
import { GUTTER, themedSheet } from "@/ui/theme";
import { useIsFocused } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

export default function OfflineBanner() {
  const { t } = useTranslation();
  const styles = useSheet();
  const online = useOnline();
  const focused = useIsFocused();
  if (online || !focused) return null;
  return (
    <View role="alert" style={styles.banner}>
      <Icon name="offline" color="caution" size={18} />
      <Text variant="caption" color="caution" style={styles.words}>
        {t("offlineBanner")}
      </Text>
    </View>
  );
}

const useSheet = themedSheet((colors) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    backgroundColor: colors.cautionTint,
  },
  words: { flex: 1 },
}));
