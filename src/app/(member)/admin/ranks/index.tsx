import StaffPage from "@/moderation/components/StaffPage";
import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import { useTranslation } from "react-i18next";

function AdminRanksRoute({ RankLadder }: LaterParts) {
  const { t } = useTranslation("admin");
  return (
    <StaffPage needs="admin" title={t("ranks.title")}>
      <RankLadder />
    </StaffPage>
  );
}

export default loadedLater(AdminRanksRoute);
