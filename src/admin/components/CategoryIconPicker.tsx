import Field from "@/ui/Field";
import Icon from "@/ui/Icon";
import { PRESSED, themedSheet } from "@/ui/theme";
import { CATEGORY_ICONS } from "@domain/admin/schemas";
import type { Category } from "@domain/forum/records";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

type Props = { value: Category["icon"] | undefined; onChange: (icon: Category["icon"]) => void };

export default function CategoryIconPicker({ value, onChange }: Props) {
  const { t } = useTranslation("admin");
  const styles = useSheet();
  return (
    <Field label={t("categories.icon")}>
      <View role="radiogroup" aria-label={t("categories.icon")} style={styles.grid}>
        {CATEGORY_ICONS.map((icon) => (
          <Pressable
            key={icon}
            role="radio"
            aria-label={t(`categories.icons.${icon}`)}
            aria-checked={icon === value}
            onPress={() => onChange(icon)}
            style={({ pressed }) => [styles.tile, icon === value && styles.chosen, pressed && PRESSED]}
          >
            <Icon name={icon} size={26} color={icon === value ? "onFill" : "muted"} />
          </Pressable>
        ))}
      </View>
    </Field>
  );
}

const useSheet = themedSheet((colors) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  tile: {
    flexBasis: "20%",
    flexGrow: 1,
    height: 52,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 12,
    backgroundColor: colors.panel,
  },
  chosen: { backgroundColor: colors.action },
}));
