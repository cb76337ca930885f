import NewTopicForm from "@/forum/components/NewTopicForm";
import ShareDive from "@/forum/components/ShareDive";
import Page from "@/ui/Page";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

export default function NewTopicRoute() {
  const { t } = useTranslation("forum");
  const { categoryId, diveId } = useLocalSearchParams<{ categoryId?: string; diveId?: string }>();
  return (
    <Page title={t(diveId ? "share.title" : "newTopic")}>
      {diveId ? (
        <ShareDive diveId={diveId} />
      ) : (
        <NewTopicForm chosen={categoryId ? { categoryId: Number(categoryId) } : undefined} />
      )}
    </Page>
  );
}
