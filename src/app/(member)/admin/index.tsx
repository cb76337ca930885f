import StaffPage from "@/moderation/components/StaffPage";
import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import { useTranslation } from "react-i18next";

function AdminRoute({ AdminHome }: LaterParts) {
  const { t } = useTranslation("admin");
  return (
    <StaffPage needs="admin" title={t("title")}>
      <AdminHome />
    </StaffPage>
  );
}

export default loadedLater(AdminRoute);
