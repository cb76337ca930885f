import StaffPage from "@/moderation/components/StaffPage";
import type { SuspendParams } from "@/moderation/components/SuspendForm";
import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

function SuspendRoute({ SuspendForm }: LaterParts) {
  const { t } = useTranslation("moderation");
  const params = useLocalSearchParams<SuspendParams>();
  return (
    <StaffPage needs="moderator" title={t("suspend.title")}>
      <SuspendForm {...params} />
    </StaffPage>
  );
}

export default loadedLater(SuspendRoute);
