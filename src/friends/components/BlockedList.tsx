import MemberList from "@/friends/components/MemberList";
import { useApi } from "@/hooks/useApi";
import EmptyState from "@/ui/EmptyState";
import { friendsApi } from "@domain/friends/api";
import { useTranslation } from "react-i18next";

export default function BlockedList() {
  const { t } = useTranslation("friends");
  const blocked = useApi(friendsApi.blocked, {});
  return <MemberList query={blocked} empty={<EmptyState icon="block" text={t("blocked.empty")} />} />;
}
