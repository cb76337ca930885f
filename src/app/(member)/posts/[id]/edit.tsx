import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import Page from "@/ui/Page";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

function EditPostRoute({ EditPostForm }: LaterParts) {
  const { t } = useTranslation("forum");
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Page title={t("post.edit")}>
      <EditPostForm postId={id} />
    </Page>
  );
}

export default loadedLater(EditPostRoute);
