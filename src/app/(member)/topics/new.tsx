import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import Page from "@/ui/Page";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

function NewTopicRoute({ NewTopicForm, ShareDive }: LaterParts) {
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

export default loadedLater(NewTopicRoute);
