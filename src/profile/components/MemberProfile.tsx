import MemberTopics from "@/forum/components/MemberTopics";
import FriendButtons from "@/friends/components/FriendButtons";
import { useFriendActions } from "@/friends/hooks/useFriendActions";
import { useApi } from "@/hooks/useApi";
import { useStaffActions } from "@/moderation/hooks/useStaffActions";
import ProfileCard from "@/profile/components/ProfileCard";
import Body from "@/ui/Body";
import { offerActions } from "@/ui/dialogs";
import IconButton from "@/ui/IconButton";
import Loaded from "@/ui/Loaded";
import Page from "@/ui/Page";
import { profileApi, type Profile } from "@domain/profile/api";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

export default function MemberProfile({ userId }: { userId: string }) {
  const { t } = useTranslation("profile");
  const profile = useApi(profileApi.profile, { params: { userId } });
  return (
    <Page title={t("title")} actions={profile.data && <MemberMenu member={profile.data} />}>
      <Loaded query={profile}>
        {(member) => (
          <Body onRefresh={profile.refetch}>
            <ProfileCard member={member} postCount={member.postCount} />
            <FriendButtons member={member} />
            <MemberTopics userId={userId} />
          </Body>
        )}
      </Loaded>
    </Page>
  );
}

function MemberMenu({ member }: { member: Profile }) {
  const { t } = useTranslation(["profile", "friends", "ui"]);
  const friendActions = useFriendActions(member);
  const staffActions = useStaffActions();
  if (member.relation === "self") return null;

  const report = () =>
    router.push({ pathname: "/report", params: { targetType: "user", targetId: member.id } });
  const open = () =>
    offerActions(member.username, [
      { label: t("report"), icon: "flag", onPress: report },
      member.relation !== "blocked" && {
        label: t("friends:block"),
        icon: "block",
        tone: "alarm",
        onPress: friendActions.block,
      },
      ...staffActions.forMember(member),
    ]);
  return <IconButton icon="more" label={t("ui:more")} onPress={open} />;
}
