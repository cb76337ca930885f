import ReplyForm from "@/forum/components/ReplyForm";
import Page from "@/ui/Page";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

export default function ReplyRoute() {
  const { t } = useTranslation("forum");
  const { id, quote } = useLocalSearchParams<{ id: string; quote?: string }>();
  return (
    <Page title={t("reply")}>
      <ReplyForm topicId={id} quote={quote} />
    </Page>
  );
}
