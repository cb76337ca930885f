import { useOnline } from "@/api/connection";
import { useScriptMissing } from "@/hooks/deferred";
import Button from "@/ui/Button";
import Text from "@/ui/Text";
import { GUTTER, themedSheet } from "@/ui/theme";
import { reloadAppAsync } from "expo";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

/** The member chooses the moment, since a reload loses typed text. Offline it would lose the whole page. */
export default function ReloadBanner() {
  const { t } = useTranslation();
  const styles = useSheet();
  const online = useOnline();
  const missing = useScriptMissing();
  if (!missing || !online) return null;
  return (
    <View role="alert" style={styles.banner}>
      <Text variant="caption" style={styles.words}>
        {t("reload.reason")}
      </Text>
      <Button label={t("reload.action")} size="small" onPress={() => void reloadAppAsync()} />
    </View>
  );
}

const useSheet = themedSheet((colors) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingVertical: 6,
    paddingHorizontal: GUTTER,
    backgroundColor: colors.actionTint,
  },
  words: { flex: 1 },
}));
