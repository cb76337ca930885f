import RolePicker from "@/admin/components/RolePicker";
import MemberRecord from "@/moderation/components/MemberRecord";
import StaffPage from "@/moderation/components/StaffPage";
import IconButton from "@/ui/IconButton";
import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

export default function MemberRecordRoute() {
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
