import AdminHome from "@/admin/components/AdminHome";
import StaffPage from "@/moderation/components/StaffPage";
import { useTranslation } from "react-i18next";

export default function AdminRoute() {
  const { t } = useTranslation("admin");
  return (
    <StaffPage needs="admin" title={t("title")}>
      <AdminHome />
    </StaffPage>
  );
}
