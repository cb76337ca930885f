import { useLinks } from "@/forum/hooks/useLinks";
import { refreshAfterWriting } from "@/forum/refreshAfterWriting";
import { useMe } from "@/hooks/useMe";
import { useStaffActions } from "@/moderation/hooks/useStaffActions";
import { askFirst, offerActions, type MenuAction } from "@/ui/dialogs";
import { useAction } from "@/ui/useAction";
import { useLeave } from "@/ui/useLeave";
import { forumApi } from "@domain/forum/api";
import type { Post, Topic } from "@domain/forum/records";
import { FORUM_PAGE_SIZE } from "@domain/forum/schemas";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

function useReportAction() {
  const { t } = useTranslation("forum");
  const me = useMe();
  return (targetType: "topic" | "post", target: Topic | Post): MenuAction | false =>
    target.authorId !== me.id &&
    !target.hidden && {
      label: t("report"),
      icon: "flag",
      onPress: () => router.push({ pathname: "/report", params: { targetType, targetId: target.id } }),
    };
}

export function useTopicMenu(reopenAt: (position: number) => void): (topic: Topic) => void {
  const { t } = useTranslation("forum");
  const links = useLinks();
  const report = useReportAction();
  const staff = useStaffActions();
  const jumps = ({ lastPosition }: Topic): MenuAction[] => [
    { label: t("topic.toFirst"), icon: "up", onPress: () => reopenAt(0) },
    { label: t("topic.toLast"), icon: "down", onPress: () => reopenAt(lastPosition) },
  ];
  return (topic) =>
    offerActions(t("topic.title"), [
      ...(topic.lastPosition < FORUM_PAGE_SIZE ? [] : jumps(topic)),
      { label: t("links.copy"), icon: "link", onPress: () => void links.copy(topic.id) },
      report("topic", topic),
      ...staff.forTopic(topic),
    ]);
}

export function usePostMenu(post: Post, topic: Topic): () => void {
  const { t } = useTranslation(["forum", "ui"]);
  const me = useMe();
  const links = useLinks();
  const report = useReportAction();
  const staff = useStaffActions();
  const leave = useLeave();
  const deleting = useAction(forumApi.deletePost, {
    done: t("post.deleteDone"),
    onDone() {
      if (post.position === 0 && topic.replyCount === 0) leave();
      void refreshAfterWriting();
    },
  });

  async function askAndDelete() {
    const text = t(
      post.position === 0 && topic.replyCount > 0 ? "post.deleteOpeningText" : "post.deleteText",
    );
    const agreed = await askFirst({
      title: t("post.deleteTitle"),
      text,
      confirm: t("post.delete"),
      tone: "alarm",
    });
    if (agreed) deleting.run({ params: { id: post.id } });
  }

  const isChangeable = post.authorId === me.id && !post.hidden && !topic.hidden;
  return () =>
    offerActions(t("post.title"), [
      { label: t("links.copy"), icon: "link", onPress: () => void links.copy(topic.id, post.id) },
      isChangeable &&
        !topic.locked && {
          label: t("ui:edit"),
          icon: "edit",
          onPress: () => router.push(`/posts/${post.id}/edit`),
        },
      isChangeable && { label: t("ui:delete"), icon: "delete", tone: "alarm", onPress: askAndDelete },
      report("post", post),
      ...staff.forPost(post),
    ]);
}
