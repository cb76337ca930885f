import StaffPage from "@/moderation/components/StaffPage";
import SuspendForm, { type SuspendParams } from "@/moderation/components/SuspendForm";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

export default function SuspendRoute() {
  const { t } = useTranslation("moderation");
  const params = useLocalSearchParams<SuspendParams>();
  return (
    <StaffPage needs="moderator" title={t("suspend.title")}>
      <SuspendForm {...params} />
    </StaffPage>
  );
}
