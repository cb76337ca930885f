import ForumSearch from "@/forum/components/ForumSearch";
import Page from "@/ui/Page";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

export default function SearchRoute() {
  const { t } = useTranslation("forum");
  const { categoryId } = useLocalSearchParams<{ categoryId?: string }>();
  return (
    <Page title={t("search.title")}>
      <ForumSearch inCategory={Number(categoryId) || 0} />
    </Page>
  );
}
