import StaffPage from "@/moderation/components/StaffPage";
import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import { useTranslation } from "react-i18next";

function AdminCategoriesRoute({ CategoryOrder }: LaterParts) {
  const { t } = useTranslation("admin");
  return (
    <StaffPage needs="admin" title={t("categories.title")}>
      <CategoryOrder />
    </StaffPage>
  );
}

export default loadedLater(AdminCategoriesRoute);
