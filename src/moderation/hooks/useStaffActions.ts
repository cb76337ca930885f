import { call } from "@/api/call";
import { useApi } from "@/hooks/useApi";
import { useLanguage } from "@/hooks/useLanguage";
import { useMe } from "@/hooks/useMe";
import { useHideQuestion } from "@/moderation/hooks/useHideQuestion";
import { useStaffWrite } from "@/moderation/hooks/useStaffWrite";
import { STAFF_ICONS } from "@/moderation/staffIcons";
import { offerActions, type MenuAction } from "@/ui/dialogs";
import type { MemberCard } from "@domain/account/member";
import { forumApi } from "@domain/forum/api";
import { categoryName, type Post, type Topic } from "@domain/forum/records";
import { moderationApi } from "@domain/moderation/api";
import { mayModerate, outranks } from "@domain/moderation/powers";
import type { TopicChange } from "@domain/moderation/schemas";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

type TopicVerb = "lock" | "unlock" | "pin" | "unpin" | "move" | "hide" | "restore";

/** The menu entries for a topic, a post or a member. There are none where the viewer has no power. */
export function useStaffActions() {
  const { t } = useTranslation("moderation");
  const me = useMe();
  const language = useLanguage();
  const hideQuestion = useHideQuestion();
  const { write } = useStaffWrite();
  const onDuty = me.role !== "member" && !me.suspendedUntil;
  const categories =
    useApi(forumApi.categories, {}, { enabled: onDuty, staleTime: 60_000 }).data?.items ?? [];

  function forTopic(
    topic: Pick<Topic, "id" | "pinned" | "locked" | "hidden" | "categoryId" | "author">,
  ): MenuAction[] {
    if (!onDuty || !mayModerate(me, topic.author)) return [];
    const action = (verb: TopicVerb, body: TopicChange): MenuAction => ({
      label: t(`menu.topic.${verb}`),
      icon: STAFF_ICONS[`topic.${verb}`],
      tone: "caution",
      onPress: () =>
        write({
          question: verb === "hide" && hideQuestion("topic"),
          send: () => call(moderationApi.changeTopic, { params: { id: topic.id }, body }),
          done: t(`did.topic.${verb}`),
        }),
    });
    const destinations = categories
      .filter(({ id }) => id !== topic.categoryId)
      .map((category) => ({
        label: categoryName(category, language),
        icon: category.icon,
        onPress: action("move", { categoryId: category.id }).onPress,
      }));

    return [
      action(topic.locked ? "unlock" : "lock", { locked: !topic.locked }),
      action(topic.pinned ? "unpin" : "pin", { pinned: !topic.pinned }),
      { ...action("move", {}), onPress: () => offerActions(t("menu.topic.move"), destinations) },
      action(topic.hidden ? "restore" : "hide", { hidden: !topic.hidden }),
    ];
  }

  function forPost({ id, hidden, author }: Pick<Post, "id" | "hidden" | "author">): MenuAction[] {
    if (!onDuty || !mayModerate(me, author)) return [];
    const verb = hidden ? "restore" : "hide";
    const onPress = () =>
      write({
        question: !hidden && hideQuestion("post"),
        send: () => call(moderationApi.changePost, { params: { id }, body: { hidden: !hidden } }),
        done: t(`did.post.${verb}`),
      });
    return [{ label: t(`menu.post.${verb}`), icon: STAFF_ICONS[`post.${verb}`], tone: "caution", onPress }];
  }

  function forMember(member: MemberCard): MenuAction[] {
    if (!onDuty || !outranks(me, member)) return [];
    const onPress = () => router.push(`/moderation/members/${member.id}`);
    return [{ label: t("menu.member"), icon: "shield", tone: "caution", onPress }];
  }

  return { forTopic, forPost, forMember };
}
