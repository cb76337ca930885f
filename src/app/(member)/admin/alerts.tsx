import StaffPage from "@/moderation/components/StaffPage";
import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import { useTranslation } from "react-i18next";

function AlertSystemRoute({ AlertSystem }: LaterParts) {
  const { t } = useTranslation("admin");
  return (
    <StaffPage needs="admin" title={t("alerts.title")}>
      <AlertSystem />
    </StaffPage>
  );
}

export default loadedLater(AlertSystemRoute);
