import { call } from "@/api/call";
import Composer from "@/forum/components/Composer";
import { BLANK, type Writing } from "@/forum/drafts";
import { hrefOfTopic } from "@/forum/navigation";
import { forumApi } from "@domain/forum/api";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

type Props = { draftName?: string; filledIn?: Partial<Writing>; chosen?: Partial<Writing> };

export default function NewTopicForm({ draftName = "topic", filledIn, chosen }: Props) {
  const { t } = useTranslation("forum");
  return (
    <Composer
      draftName={draftName}
      untouched={{ ...BLANK, ...filledIn }}
      chosen={chosen}
      withCategory
      withTitle
      sendLabel={t("editor.postTopic")}
      send={({ id, categoryId, title, body, mediaIds }) =>
        call(forumApi.openTopic, { body: { id, categoryId, title, body, mediaIds } })
      }
      onSent={(topic) => router.replace(hrefOfTopic(topic))}
    />
  );
}
