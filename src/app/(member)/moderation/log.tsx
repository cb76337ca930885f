import StaffLog from "@/moderation/components/StaffLog";
import StaffPage from "@/moderation/components/StaffPage";
import { useTranslation } from "react-i18next";

export default function StaffLogRoute() {
  const { t } = useTranslation("moderation");
  return (
    <StaffPage needs="moderator" title={t("log.title")}>
      <StaffLog />
    </StaffPage>
  );
}
