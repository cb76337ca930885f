import StaffPage from "@/moderation/components/StaffPage";
import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import IconButton from "@/ui/IconButton";
import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

function MemberRecordRoute({ RolePicker, MemberRecord }: LaterParts) {
  const { t } = useTranslation("moderation");
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <StaffPage
      needs="moderator"
      title={t("members.record")}
      actions={
        <IconButton
          icon="person"
          label={t("members.profile")}
          onPress={() => router.push(`/members/${id}`)}
        />
      }
    >
      <MemberRecord userId={id}>{(member) => <RolePicker member={member} />}</MemberRecord>
    </StaffPage>
  );
}

export default loadedLater(MemberRecordRoute);
