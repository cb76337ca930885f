import { useCategories } from "@/forum/hooks/useCategories";
import { useLanguage } from "@/hooks/useLanguage";
import Icon from "@/ui/Icon";
import Text from "@/ui/Text";
import { GUTTER, PRESSED, themedSheet } from "@/ui/theme";
import { categoryName } from "@domain/forum/records";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";

export default function CategoryTiles() {
  const { t } = useTranslation("forum");
  const styles = useSheet();
  const language = useLanguage();
  const categories = useCategories().data?.items;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.tiles}
    >
      {categories?.map((category) => (
        <Pressable
          key={category.id}
          role="link"
          onPress={() => router.push(`/categories/${category.id}`)}
          style={({ pressed }) => [styles.tile, pressed && PRESSED]}
        >
          <Icon name={category.icon} color="action" size={26} />
          <View>
            <Text variant="label">{categoryName(category, language)}</Text>
            <Text variant="small" color="muted">
              {t("topics", { count: category.topicCount })}
            </Text>
          </View>
        </Pressable>
      )) ?? <View style={[styles.tile, styles.waiting]} />}
    </ScrollView>
  );
}

const useSheet = themedSheet((colors) => ({
  strip: { marginHorizontal: -GUTTER },
  tiles: { flexGrow: 1, gap: 8, paddingHorizontal: GUTTER },
  tile: {
    minHeight: 62,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingLeft: 12,
    paddingRight: 16,
    borderRadius: 14,
    backgroundColor: colors.panel,
  },
  waiting: { flex: 1 },
}));
