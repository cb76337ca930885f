import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import Page from "@/ui/Page";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

function SearchRoute({ ForumSearch }: LaterParts) {
  const { t } = useTranslation("forum");
  const { categoryId } = useLocalSearchParams<{ categoryId?: string }>();
  return (
    <Page title={t("search.title")}>
      <ForumSearch inCategory={Number(categoryId) || 0} />
    </Page>
  );
}

export default loadedLater(SearchRoute);
