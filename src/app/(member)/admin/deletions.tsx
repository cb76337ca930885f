import StaffPage from "@/moderation/components/StaffPage";
import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import { useTranslation } from "react-i18next";

function DeletionsRoute({ DeletionRequests }: LaterParts) {
  const { t } = useTranslation("admin");
  return (
    <StaffPage needs="admin" title={t("deletions.title")}>
      <DeletionRequests />
    </StaffPage>
  );
}

export default loadedLater(DeletionsRoute);
