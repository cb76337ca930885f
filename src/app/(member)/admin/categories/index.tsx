import CategoryOrder from "@/admin/components/CategoryOrder";
import StaffPage from "@/moderation/components/StaffPage";
import { useTranslation } from "react-i18next";

export default function AdminCategoriesRoute() {
  const { t } = useTranslation("admin");
  return (
    <StaffPage needs="admin" title={t("categories.title")}>
      <CategoryOrder />
    </StaffPage>
  );
}
