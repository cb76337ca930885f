import FriendFinder from "@/friends/components/FriendFinder";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

export default function FriendsRoute() {
  const { t } = useTranslation("friends");
  return (
    <Page title={t("title")}>
      <FriendFinder />
    </Page>
  );
}
