import MemberList from "@/friends/components/MemberList";
import { useApi } from "@/hooks/useApi";
import EmptyState from "@/ui/EmptyState";
import { friendsApi } from "@domain/friends/api";
import { useTranslation } from "react-i18next";

const GROUPS = ["received", "friend", "sent"] as const;

export default function FriendList({ onSearch }: { onSearch: () => void }) {
  const { t } = useTranslation("friends");
  const friends = useApi(friendsApi.list, {});
  return (
    <MemberList
      query={friends}
      groupsOf={(members) =>
        GROUPS.map((group) => ({
          title: t(`groups.${group}`),
          data: members.filter(({ relation }) => relation === group),
        }))
      }
      empty={<EmptyState icon="people" text={t("empty")} action={{ label: t("find"), onPress: onSearch }} />}
    />
  );
}
