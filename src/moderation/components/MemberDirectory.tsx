import { usePagedApi } from "@/hooks/useApi";
import StandingBadges from "@/moderation/components/StandingBadges";
import Avatar from "@/ui/Avatar";
import Chips from "@/ui/Chips";
import EmptyState from "@/ui/EmptyState";
import Input from "@/ui/Input";
import PagedList from "@/ui/PagedList";
import Row from "@/ui/Row";
import { MEMBER_GROUPS, moderationApi, type MemberGroup } from "@domain/moderation/api";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDebounce } from "use-debounce";

export default function MemberDirectory() {
  const { t } = useTranslation("moderation");
  const [typed, setTyped] = useState("");
  const [q] = useDebounce(typed.trim(), 250);
  const [group, setGroup] = useState<MemberGroup>("all");
  const members = usePagedApi(moderationApi.members, { query: { q, group } });
  return (
    <PagedList
      query={members}
      header={
        <>
          <Input
            icon="search"
            label={t("members.search")}
            placeholder={t("members.search")}
            value={typed}
            onChangeText={setTyped}
            maxLength={40}
            autoCapitalize="none"
            autoCorrect={false}
          />
          <Chips
            label={t("members.title")}
            choices={MEMBER_GROUPS.map((value) => ({ value, label: t(`members.groups.${value}`) }))}
            value={group}
            onChange={setGroup}
          />
        </>
      }
      empty={<EmptyState icon="people" text={t("members.empty")} />}
      renderItem={(member) => (
        <Row
          leading={<Avatar member={member} />}
          title={member.username}
          detail={<StandingBadges member={member} />}
          onPress={() => router.push(`/moderation/members/${member.id}`)}
        />
      )}
    />
  );
}
