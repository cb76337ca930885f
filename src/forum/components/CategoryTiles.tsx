import { useCategories } from "@/forum/hooks/useCategories";
import { useLanguage } from "@/hooks/useLanguage";
import Button from "@/ui/Button";
import Icon from "@/ui/Icon";
import Section from "@/ui/Section";
import Text from "@/ui/Text";
import { COLUMN, GUTTER, PRESSED, themedSheet } from "@/ui/theme";
import { categoryName, type Category } from "@domain/forum/records";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, useWindowDimensions, View } from "react-native";

function CategoryTile({ category }: { category: Category }) {
  const { t } = useTranslation("forum");
  const styles = useSheet();
  const language = useLanguage();
  return (
    <Pressable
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
  );
}

/** Home's categories. Where they cannot be loaded, the latest topics under them say why. */
export default function CategoryTiles() {
  const { t } = useTranslation("forum");
  const styles = useSheet();
  const { data, isFetching } = useCategories();
  // A mouse cannot swipe a strip.
  const wraps = useWindowDimensions().width > COLUMN.maxWidth;
  if (!data && !isFetching) return null;

  return (
    <Section
      title={t("categories")}
      action={
        <Button
          label={t("seeAll")}
          spoken={t("seeAllCategories")}
          look="plain"
          size="small"
          style={styles.seeAll}
          onPress={() => router.push("/categories")}
        />
      }
    >
      <ScrollView
        horizontal={!wraps}
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={[styles.tiles, wraps && styles.wrapped]}
      >
        {data?.items.map((category) => <CategoryTile key={category.id} category={category} />) ?? (
          <View style={styles.tile} />
        )}
      </ScrollView>
    </Section>
  );
}

const useSheet = themedSheet((colors) => ({
  seeAll: { marginRight: -GUTTER },
  strip: { marginHorizontal: -GUTTER },
  tiles: { flexGrow: 1, gap: 8, paddingHorizontal: GUTTER },
  wrapped: { flexDirection: "row", flexWrap: "wrap" },
  tile: {
    flexGrow: 1,
    minHeight: 62,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingLeft: 12,
    paddingRight: 16,
    borderRadius: 14,
    backgroundColor: colors.panel,
  },
}));
