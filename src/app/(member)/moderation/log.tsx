import StaffPage from "@/moderation/components/StaffPage";
import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import { useTranslation } from "react-i18next";

function StaffLogRoute({ StaffLog }: LaterParts) {
  const { t } = useTranslation("moderation");
  return (
    <StaffPage needs="moderator" title={t("log.title")}>
      <StaffLog />
    </StaffPage>
  );
}

export default loadedLater(StaffLogRoute);
