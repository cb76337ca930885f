import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

function NewTicketRoute({ TicketForm }: LaterParts) {
  const { t } = useTranslation("support");
  return (
    <Page title={t("write")}>
      <TicketForm />
    </Page>
  );
}

export default loadedLater(NewTicketRoute);
