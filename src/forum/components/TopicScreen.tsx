import { failedWith } from "@/api/ApiError";
import ReplyBar from "@/forum/components/ReplyBar";
import Thread from "@/forum/components/Thread";
import TopicCrumb from "@/forum/components/TopicCrumb";
import { useTopicMenu } from "@/forum/hooks/useMenus";
import { useRichTextReader } from "@/forum/hooks/useRichTextReader";
import { useThread, type Opening } from "@/forum/hooks/useThread";
import { useRefreshOnReturn } from "@/hooks/useRefreshOnReturn";
import EmptyState from "@/ui/EmptyState";
import Footer from "@/ui/Footer";
import { goBack } from "@/ui/goBack";
import IconButton from "@/ui/IconButton";
import Loaded from "@/ui/Loaded";
import Page from "@/ui/Page";
import Skeleton from "@/ui/Skeleton";
import { forumApi } from "@domain/forum/api";
import { useState } from "react";
import { useTranslation } from "react-i18next";

export default function TopicScreen({ topicId, linked }: { topicId: string; linked: Opening }) {
  const { t } = useTranslation(["forum", "ui"]);
  const [jumps, setJumps] = useState<Opening[]>([]);
  const opening = jumps.at(-1) ?? linked;
  const query = useThread(topicId, opening);
  const canDrawPosts = useRichTextReader() !== undefined;
  const [titleGone, setTitleGone] = useState(false);
  const openMenu = useTopicMenu((position) => {
    setJumps([...jumps, { position }]);
    setTitleGone(false);
  });
  useRefreshOnReturn(forumApi.posts);

  const wasRemoved = failedWith(query.error, "topic_removed");
  const isGone = wasRemoved || failedWith(query.error, "not_found", "invalid");
  const topic = isGone ? undefined : query.data?.pages.at(-1)?.topic;

  return (
    <Page
      title={topic ? <TopicCrumb topic={topic} withTitle={titleGone} /> : t("topic.title")}
      actions={topic && <IconButton icon="more" label={t("topic.actions")} onPress={() => openMenu(topic)} />}
    >
      {isGone ? (
        <EmptyState
          icon={wasRemoved ? "hide" : "search"}
          text={t(wasRemoved ? "errors.topic_removed" : "ui:errors.not_found")}
          action={{ label: t("ui:goBack"), onPress: goBack }}
        />
      ) : (
        <Loaded query={query}>
          {({ pages }) =>
            topic && canDrawPosts ? (
              <>
                <Thread
                  key={jumps.length}
                  topic={topic}
                  posts={pages.flatMap((page) => page.items)}
                  query={query}
                  opening={opening}
                  onTitleGone={setTitleGone}
                />
                <Footer>
                  <ReplyBar topic={topic} />
                </Footer>
              </>
            ) : (
              <Skeleton />
            )
          }
        </Loaded>
      )}
    </Page>
  );
}
