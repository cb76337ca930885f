import { useApi } from "@/hooks/useApi";
import TabTitle from "@/ui/TabTitle";
import Text from "@/ui/Text";
import { forumApi } from "@domain/forum/api";
import { useTranslation } from "react-i18next";

/** Says in the editor's top bar which topic the reply goes to. */
export default function ReplyTitle({ topicId }: { topicId: string }) {
  const { t } = useTranslation("forum");
  const title = useApi(forumApi.topic, { params: { id: topicId } }, { gcTime: 0 }).data?.title;
  return (
    <>
      <TabTitle screen={t("reply")} />
      <Text role="heading" variant="heading">
        {t("reply")}
      </Text>
      <Text variant="small" color="muted" numberOfLines={1}>
        {title ?? t("topic.title")}
      </Text>
    </>
  );
}
