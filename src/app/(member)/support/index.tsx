import MyTickets from "@/support/components/MyTickets";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

export default function SupportRoute() {
  const { t } = useTranslation("support");
  return (
    <Page title={t("title")}>
      <MyTickets />
    </Page>
  );
}
