import StaffPage from "@/moderation/components/StaffPage";
import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import IconButton from "@/ui/IconButton";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

function ModerationRoute({ ReportQueue }: LaterParts) {
  const { t } = useTranslation("moderation");
  return (
    <StaffPage
      needs="moderator"
      title={t("queue.title")}
      actions={
        <>
          <IconButton
            icon="people"
            label={t("members.title")}
            onPress={() => router.push("/moderation/members")}
          />
          <IconButton icon="history" label={t("log.title")} onPress={() => router.push("/moderation/log")} />
        </>
      }
    >
      <ReportQueue />
    </StaffPage>
  );
}

export default loadedLater(ModerationRoute);
