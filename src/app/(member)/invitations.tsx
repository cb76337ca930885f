import InvitationList from "@/invitations/components/InvitationList";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

export default function InvitationsRoute() {
  const { t } = useTranslation("invitations");
  return (
    <Page title={t("title")}>
      <InvitationList />
    </Page>
  );
}
