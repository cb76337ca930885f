import { call } from "@/api/call";
import Composer from "@/forum/components/Composer";
import { BLANK } from "@/forum/drafts";
import { goBack } from "@/ui/goBack";
import Loaded from "@/ui/Loaded";
import { forumApi } from "@domain/forum/api";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

async function fetchEditable(id: string) {
  const post = await call(forumApi.post, { params: { id } });
  const topic = post.position === 0 ? await call(forumApi.topic, { params: { id: post.topicId } }) : null;
  return {
    withTitle: topic !== null,
    untouched: { ...BLANK, title: topic?.title ?? "", body: post.body ?? "", media: post.media },
  };
}

export default function EditPostForm({ postId }: { postId: string }) {
  const { t } = useTranslation();
  // Fetched once and never from a cache, so that an edit starts from what is posted now.
  const query = useQuery({
    queryKey: ["editable", postId],
    queryFn: () => fetchEditable(postId),
    staleTime: "static",
    gcTime: 0,
  });
  return (
    <Loaded query={query}>
      {({ withTitle, untouched }) => (
        <Composer
          draftName={`edit.${postId}`}
          untouched={untouched}
          withTitle={withTitle}
          sendLabel={t("save")}
          send={({ title, body, mediaIds }) =>
            call(forumApi.editPost, {
              params: { id: postId },
              body: { title: withTitle ? title : null, body, mediaIds },
            })
          }
          onSent={goBack}
        />
      )}
    </Loaded>
  );
}
