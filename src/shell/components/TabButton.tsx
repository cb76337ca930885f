import Badge from "@/ui/Badge";
import Icon from "@/ui/Icon";
import type { IconName } from "@/ui/icons";
import Text from "@/ui/Text";
import { PRESSED, themedSheet } from "@/ui/theme";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

type Props = { icon: IconName; label: string; selected: boolean; unread?: number; onPress: () => void };

export default function TabButton({ icon, label, selected, unread = 0, onPress }: Props) {
  const { t } = useTranslation("shell");
  const styles = useSheet();
  const color = selected ? "action" : "muted";
  return (
    <Pressable
      role="tab"
      aria-selected={selected}
      aria-label={unread > 0 ? t("tabWithUnread", { label, unread }) : label}
      onPress={onPress}
      style={({ pressed }) => [styles.tab, pressed && PRESSED]}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        <Icon name={icon} color={color} size={24} />
        {unread > 0 && (
          <View style={styles.unread}>
            <Badge label={unread > 99 ? "99+" : String(unread)} tone="action" filled />
          </View>
        )}
      </View>
      <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
    </Pressable>
  );
}

const useSheet = themedSheet((colors) => ({
  tab: { flexGrow: 1, alignItems: "center", gap: 2, paddingVertical: 7 },
  pill: { width: 56, height: 32, borderRadius: 16, alignItems: "center", justifyContent: "center" },
  selected: { backgroundColor: colors.actionTint },
  unread: { position: "absolute", top: -4, left: 32 },
}));
