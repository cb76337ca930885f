import MemberDirectory from "@/moderation/components/MemberDirectory";
import StaffPage from "@/moderation/components/StaffPage";
import { useTranslation } from "react-i18next";

export default function MemberDirectoryRoute() {
  const { t } = useTranslation("moderation");
  return (
    <StaffPage needs="moderator" title={t("members.title")}>
      <MemberDirectory />
    </StaffPage>
  );
}
