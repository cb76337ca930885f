import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

function InvitationsRoute({ InvitationList }: LaterParts) {
  const { t } = useTranslation("invitations");
  return (
    <Page title={t("title")}>
      <InvitationList />
    </Page>
  );
}

export default loadedLater(InvitationsRoute);
