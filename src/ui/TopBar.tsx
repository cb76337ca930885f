import { goBack } from "@/ui/goBack";
import IconButton from "@/ui/IconButton";
import Text from "@/ui/Text";
import { GUTTER } from "@/ui/theme";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

export type TopBarProps = {
  /** Text, or a view of its own such as a member with their online dot. */
  title: ReactNode;
  /** A tab's first screen: a large title, and no way back. */
  tab?: boolean;
  /** Icon buttons at the right. */
  actions?: ReactNode;
};

export default function TopBar({ title, tab, actions }: TopBarProps) {
  const { t } = useTranslation();
  return (
    <View style={[styles.bar, tab && styles.tabBar]}>
      {!tab && <IconButton icon="back" label={t("back")} onPress={goBack} />}
      <View style={styles.title}>
        {typeof title === "string" ? (
          <Text
            role="heading"
            variant={tab ? "display" : "title"}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingLeft: 6,
    paddingRight: 10,
  },
  tabBar: { minHeight: 64, paddingLeft: GUTTER },
  title: { flex: 1 },
});
