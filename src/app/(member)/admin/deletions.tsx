import DeletionRequests from "@/admin/components/DeletionRequests";
import StaffPage from "@/moderation/components/StaffPage";
import { useTranslation } from "react-i18next";

export default function DeletionsRoute() {
  const { t } = useTranslation("admin");
  return (
    <StaffPage needs="admin" title={t("deletions.title")}>
      <DeletionRequests />
    </StaffPage>
  );
}
