import RankLadder from "@/admin/components/RankLadder";
import StaffPage from "@/moderation/components/StaffPage";
import { useTranslation } from "react-i18next";

export default function AdminRanksRoute() {
  const { t } = useTranslation("admin");
  return (
    <StaffPage needs="admin" title={t("ranks.title")}>
      <RankLadder />
    </StaffPage>
  );
}
