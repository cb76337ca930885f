import CategoryList from "@/forum/components/CategoryList";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

export default function CategoriesRoute() {
  const { t } = useTranslation("forum");
  return (
    <Page title={t("categories")}>
      <CategoryList />
    </Page>
  );
}
