import AlertSystem from "@/admin/components/AlertSystem";
import StaffPage from "@/moderation/components/StaffPage";
import { useTranslation } from "react-i18next";

export default function AlertSystemRoute() {
  const { t } = useTranslation("admin");
  return (
    <StaffPage needs="admin" title={t("alerts.title")}>
      <AlertSystem />
    </StaffPage>
  );
}
