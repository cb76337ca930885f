import { useCategoryName } from "@/forum/hooks/useCategories";
import TabTitle from "@/ui/TabTitle";
import Text from "@/ui/Text";
import { PRESSED, TAP_SIZE } from "@/ui/theme";
import type { Topic } from "@domain/forum/records";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";

/** Says in the top bar where the reader is, and leads to the topic's category. */
export default function TopicCrumb({ topic, withTitle }: { topic: Topic; withTitle: boolean }) {
  const { t } = useTranslation("forum");
  const category = useCategoryName(topic.categoryId);
  const title = topic.title ?? t("topic.erased");
  return (
    <Pressable
      role="link"
      onPress={() => router.dismissTo(`/categories/${topic.categoryId}`)}
      style={({ pressed }) => [styles.crumb, pressed && PRESSED]}
    >
      <TabTitle screen={title} />
      <Text variant={withTitle ? "caption" : "strong"} color="action" numberOfLines={1}>
        {category ?? t("category")}
      </Text>
      {withTitle && (
        <Text variant="strong" numberOfLines={1}>
          {title}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({ crumb: { minHeight: TAP_SIZE, justifyContent: "center" } });
