import EditPostForm from "@/forum/components/EditPostForm";
import Page from "@/ui/Page";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

export default function EditPostRoute() {
  const { t } = useTranslation("forum");
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Page title={t("post.edit")}>
      <EditPostForm postId={id} />
    </Page>
  );
}
