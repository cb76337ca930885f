import { useSignOut } from "@/account/hooks/useSignOut";
import { useApi } from "@/hooks/useApi";
import { useMe } from "@/hooks/useMe";
import Badge from "@/ui/Badge";
import Row from "@/ui/Row";
import Section from "@/ui/Section";
import { hasRole } from "@domain/account/member";
import { friendsApi } from "@domain/friends/api";
import { router, type Href } from "expo-router";
import { useTranslation } from "react-i18next";

const opens = (screen: Href) => () => router.push(screen);

export default function ProfileMenu() {
  const { t } = useTranslation(["profile", "account"]);
  const { id, role } = useMe();
  const signOut = useSignOut("here");
  const requests =
    useApi(friendsApi.list, {}).data?.items.filter(({ relation }) => relation === "received").length ?? 0;

  return (
    <>
      {hasRole(role, "moderator") && (
        <Section title={t("groups.staff")}>
          <Row icon="flag" tone="caution" title={t("links.moderation")} onPress={opens("/moderation")} />
          {role === "admin" && (
            <Row icon="key" tone="caution" title={t("links.admin")} onPress={opens("/admin")} />
          )}
        </Section>
      )}
      <Section title={t("groups.community")}>
        <Row
          icon="people"
          title={t("links.friends")}
          value={requests > 0 && <Badge tone="action" filled label={t("newRequests", { count: requests })} />}
          onPress={opens("/friends")}
        />
        <Row icon="forum" title={t("links.topics")} onPress={opens(`/members/${id}`)} />
        <Row icon="invite" title={t("links.invitations")} onPress={opens("/invitations")} />
        <Row icon="points" title={t("links.points")} onPress={opens("/points")} />
      </Section>
      <Section title={t("groups.safety")}>
        <Row icon="lifebuoy" tone="safe" title={t("links.contacts")} onPress={opens("/contacts")} />
        <Row icon="note" tone="safe" title={t("links.rescue")} onPress={opens("/rescue-details")} />
      </Section>
      <Section title={t("groups.account")}>
        <Row
          icon="shield"
          title={t("links.privacy")}
          detail={t("links.privacyDetail")}
          onPress={opens("/privacy")}
        />
        <Row icon="help" title={t("links.support")} onPress={opens("/support")} />
        <Row icon="signOut" tone="alarm" title={t("account:signOut.here.action")} onPress={signOut} />
      </Section>
    </>
  );
}
