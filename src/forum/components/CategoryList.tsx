import { useCategories } from "@/forum/hooks/useCategories";
import { useLanguage } from "@/hooks/useLanguage";
import { useRefreshOnReturn } from "@/hooks/useRefreshOnReturn";
import Body from "@/ui/Body";
import Loaded from "@/ui/Loaded";
import Row from "@/ui/Row";
import Text from "@/ui/Text";
import { forumApi } from "@domain/forum/api";
import { categoryDescription, categoryName } from "@domain/forum/records";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

export default function CategoryList() {
  const { t } = useTranslation("forum");
  const language = useLanguage();
  const query = useCategories();
  useRefreshOnReturn(forumApi.categories);
  return (
    <Body onRefresh={query.refetch}>
      <Loaded query={query}>
        {({ items }) => (
          <View>
            {items.map((category) => (
              <Row
                key={category.id}
                icon={category.icon}
                title={categoryName(category, language)}
                detail={
                  <>
                    <Text variant="small" color="muted">
                      {categoryDescription(category, language)}
                    </Text>
                    <Text variant="caption" color="action">
                      {t("topics", { count: category.topicCount })}
                    </Text>
                  </>
                }
                onPress={() => router.push(`/categories/${category.id}`)}
              />
            ))}
          </View>
        )}
      </Loaded>
    </Body>
  );
}
