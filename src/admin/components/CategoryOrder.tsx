import { useApi } from "@/hooks/useApi";
import { useLanguage } from "@/hooks/useLanguage";
import Body from "@/ui/Body";
import Button from "@/ui/Button";
import Footer from "@/ui/Footer";
import IconButton from "@/ui/IconButton";
import Loaded from "@/ui/Loaded";
import Row from "@/ui/Row";
import Text from "@/ui/Text";
import { useAction } from "@/ui/useAction";
import { adminApi } from "@domain/admin/api";
import { forumApi } from "@domain/forum/api";
import { categoryName, type Category } from "@domain/forum/records";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

const STEPS = [
  ["up", -1],
  ["down", 1],
] as const;

function CategoryRows({ categories }: { categories: Category[] }) {
  const { t } = useTranslation("admin");
  const language = useLanguage();
  const ordering = useAction(adminApi.orderCategories, { refreshes: [forumApi.categories] });

  function move(id: number, to: number) {
    const ids = categories.map((category) => category.id).filter((other) => other !== id);
    ids.splice(to, 0, id);
    ordering.run({ body: { ids } });
  }

  return categories.map((category, position) => {
    const name = categoryName(category, language);
    return (
      <Row
        key={category.id}
        icon={category.icon}
        title={name}
        detail={t("categories.topics", { count: category.topicCount })}
        onPress={() => router.push(`/admin/categories/${category.id}`)}
        controls={
          <View style={styles.arrows}>
            {STEPS.map(([way, step]) => (
              <IconButton
                key={way}
                icon={way}
                color="action"
                label={t(`categories.${way}`, { name })}
                disabled={ordering.busy || !categories[position + step]}
                onPress={() => move(category.id, position + step)}
              />
            ))}
          </View>
        }
      />
    );
  });
}

export default function CategoryOrder() {
  const { t } = useTranslation("admin");
  const query = useApi(forumApi.categories, {});
  return (
    <Loaded query={query}>
      {({ items }) => (
        <>
          <Body onRefresh={query.refetch}>
            <Text color="muted">{t("categories.lead")}</Text>
            <View>
              <CategoryRows categories={items} />
            </View>
          </Body>
          <Footer>
            <Button
              label={t("categories.add")}
              icon="add"
              onPress={() => router.push("/admin/categories/new")}
            />
          </Footer>
        </>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({ arrows: { flexDirection: "row", marginRight: -8 } });
