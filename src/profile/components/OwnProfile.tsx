import SuspensionBanner from "@/account/components/SuspensionBanner";
import { refresh } from "@/api/queryClient";
import { useApi } from "@/hooks/useApi";
import { useMe } from "@/hooks/useMe";
import { useRefreshOnReturn } from "@/hooks/useRefreshOnReturn";
import ProfileCard from "@/profile/components/ProfileCard";
import ProfileMenu from "@/profile/components/ProfileMenu";
import Body from "@/ui/Body";
import Button from "@/ui/Button";
import Callout from "@/ui/Callout";
import { useAction } from "@/ui/useAction";
import { accountApi } from "@domain/account/api";
import { profileApi } from "@domain/profile/api";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

export default function OwnProfile() {
  const { t } = useTranslation("profile");
  const me = useMe();
  const profile = useApi(profileApi.profile, { params: { userId: me.id } });
  const resend = useAction(accountApi.resendConfirmation, { done: t("unconfirmed.sent") });
  useRefreshOnReturn(accountApi.me, profileApi.profile);

  return (
    <Body onRefresh={() => refresh(accountApi.me, profileApi.profile)}>
      <ProfileCard member={me} postCount={profile.data?.postCount} />
      <Button
        label={t("edit.title")}
        icon="edit"
        look="tinted"
        size="small"
        onPress={() => router.push("/profile/edit")}
      />
      <SuspensionBanner />
      {!me.emailConfirmed && (
        <Callout
          tone="caution"
          icon="mail"
          title={t("unconfirmed.title")}
          text={t("unconfirmed.text", { email: me.email })}
        >
          <Button
            label={t("unconfirmed.resend")}
            tone="caution"
            size="small"
            busy={resend.busy}
            onPress={() => resend.run({})}
          />
        </Callout>
      )}
      <ProfileMenu />
    </Body>
  );
}
