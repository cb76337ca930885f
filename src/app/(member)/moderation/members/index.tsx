import StaffPage from "@/moderation/components/StaffPage";
import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import { useTranslation } from "react-i18next";

function MemberDirectoryRoute({ MemberDirectory }: LaterParts) {
  const { t } = useTranslation("moderation");
  return (
    <StaffPage needs="moderator" title={t("members.title")}>
      <MemberDirectory />
    </StaffPage>
  );
}

export default loadedLater(MemberDirectoryRoute);
