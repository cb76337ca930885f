import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

function CategoriesRoute({ CategoryList }: LaterParts) {
  const { t } = useTranslation("forum");
  return (
    <Page title={t("categories")}>
      <CategoryList />
    </Page>
  );
}

export default loadedLater(CategoriesRoute);
