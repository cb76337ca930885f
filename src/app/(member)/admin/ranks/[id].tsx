import RankEditor from "@/admin/components/RankEditor";
import StaffPage from "@/moderation/components/StaffPage";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

export default function RankEditorRoute() {
  const { t } = useTranslation("admin");
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <StaffPage needs="admin" title={t("ranks.one")}>
      <RankEditor id={id} />
    </StaffPage>
  );
}
