import { call } from "@/api/call";
import Composer from "@/forum/components/Composer";
import { BLANK } from "@/forum/drafts";
import { hrefOfPost } from "@/forum/navigation";
import { forumApi } from "@domain/forum/api";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

export default function ReplyForm({ topicId, quote }: { topicId: string; quote?: string }) {
  const { t } = useTranslation("forum");
  return (
    <Composer
      draftName={`reply.${topicId}`}
      untouched={BLANK}
      chosen={quote ? { quotedPostId: quote } : undefined}
      sendLabel={t("editor.postReply")}
      send={({ id, body, quotedPostId, mediaIds }) =>
        call(forumApi.reply, { params: { id: topicId }, body: { id, body, quotedPostId, mediaIds } })
      }
      onSent={(post) => router.dismissTo(hrefOfPost({ topicId, postId: post.id }))}
    />
  );
}
