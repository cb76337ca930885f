import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

function FriendsRoute({ FriendFinder }: LaterParts) {
  const { t } = useTranslation("friends");
  return (
    <Page title={t("title")}>
      <FriendFinder />
    </Page>
  );
}

export default loadedLater(FriendsRoute);
